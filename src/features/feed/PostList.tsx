import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { memo, type Ref } from "react";
import type { Post } from "@domain/feed/post";
import { useLiveItem } from "@/hooks/useEntryList";
import type { EntryList } from "@/services/entries/entryListTypes";
import { PostCard } from "./card/PostCard";
import { useVideoAutoplay } from "./video/useVideoAutoplay";

interface PostRowProps {
  list: EntryList<Post>;
  post: Post;
  isVideoPlaying: boolean;
}

const PostRow = memo(function PostRow({ list, post, isVideoPlaying }: PostRowProps) {
  const navigation = useNavigation();
  useLiveItem(list, post.id);
  return (
    <PostCard
      post={post}
      isVideoPlaying={isVideoPlaying}
      onPressComments={() => navigation.navigate("PostDetail", { postId: post.id })}
    />
  );
});

interface PostListProps extends Omit<FlashListProps<Post>, "data" | "renderItem"> {
  list: EntryList<Post>;
  posts: Post[] | undefined;
  ref?: Ref<FlashListRef<Post>>;
}

/** Post cards that stay live while they are near the screen. The first visible video plays. */
export function PostList({ list, posts = [], ...listProps }: PostListProps) {
  const autoplay = useVideoAutoplay(posts);
  return (
    <FlashList
      {...listProps}
      {...autoplay.listProps}
      data={posts}
      keyExtractor={(post) => post.id}
      getItemType={(post) => post.mediaType}
      renderItem={({ item, index }) => (
        <PostRow list={list} post={item} isVideoPlaying={index === autoplay.playingIndex} />
      )}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      showsVerticalScrollIndicator={false}
    />
  );
}
