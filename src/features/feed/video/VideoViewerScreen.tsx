import { FlashList } from "@shopify/flash-list";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Post } from "@domain/feed/post";
import { MediaScreen } from "@/components/media/MediaScreen";
import { SoundButton } from "@/components/media/PlaybackButtons";
import { BackButton } from "@/components/ui/Header";
import { useSession } from "@/hooks/contexts";
import { useEntryList } from "@/hooks/useEntryList";
import type { ScreenProps } from "@/navigation/routes";
import { spacing } from "@/styles/metrics";
import { getFeedList } from "../postLists";
import { PostLoader } from "../PostLoader";
import { useVideoAutoplay } from "./useVideoAutoplay";
import { VideoPage } from "./VideoPage";

/** How far down the feed the viewer looks for further videos without being scrolled. */
const MAX_SEARCHED_POST_COUNT = 100;

export function VideoViewerScreen({ route }: ScreenProps<"VideoViewer">) {
  return (
    <PostLoader postId={route.params.postId}>
      {(post) => (
        <MediaScreen>
          <VideoPager firstPost={post} />
        </MediaScreen>
      )}
    </PostLoader>
  );
}

/** The opened video, then the feed's older videos. */
function VideoPager({ firstPost }: { firstPost: Post }) {
  const { top } = useSafeAreaInsets();
  const { items = [], loadMore } = useEntryList(getFeedList(useSession()));
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [isMuted, setIsMuted] = useState(false);
  const videoPosts = useMemo(
    () => [
      firstPost,
      ...items.filter((post) => post.mediaType === "video" && post.createdAt < firstPost.createdAt),
    ],
    [firstPost, items],
  );
  const { playingIndex = 0, listProps } = useVideoAutoplay(videoPosts);
  const isOnLastVideo = playingIndex === videoPosts.length - 1;

  useEffect(() => {
    if (isOnLastVideo && items.length < MAX_SEARCHED_POST_COUNT) loadMore();
  }, [isOnLastVideo, items.length, loadMore]);

  return (
    <View style={styles.pager} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <FlashList
        {...listProps}
        data={videoPosts}
        keyExtractor={(post) => post.id}
        renderItem={({ item, index }) => (
          <VideoPage
            key={item.id}
            post={item}
            height={height}
            isVisible={index === playingIndex}
            isMuted={isMuted}
          />
        )}
        pagingEnabled
        onEndReached={loadMore}
        showsVerticalScrollIndicator={false}
      />
      <View style={[styles.controls, { top: top + spacing.sm }]}>
        <BackButton icon="close" variant="media" />
        <SoundButton isMuted={isMuted} onMutedChange={setIsMuted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  controls: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
});
