import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";
import type { Comment } from "@domain/feed/comment";
import type { Post } from "@domain/feed/post";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { FailureNotice, Notice, OfflineNotice } from "@/components/ui/Notice";
import { KeyboardScreen } from "@/components/ui/Screen";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/hooks/contexts";
import { useEntryList } from "@/hooks/useEntryList";
import type { ScreenProps } from "@/navigation/routes";
import { spacing } from "@/styles/metrics";
import { PostCard } from "./card/PostCard";
import { CommentInput } from "./comments/CommentInput";
import { CommentRow } from "./comments/CommentRow";
import { getCommentList } from "./comments/commentStore";
import { PendingCommentRow, usePendingComments } from "./comments/PendingCommentRow";
import { ListPlaceholder } from "./ListPlaceholder";
import { PostLoader } from "./PostLoader";

/** Earlier comments appear below their button, and must not scroll it away. */
const FREE_SCROLL_POSITION = { disabled: true };

export function PostDetailScreen({ route }: ScreenProps<"PostDetail">) {
  return (
    <PostLoader postId={route.params.postId}>
      {(post) => <PostWithComments key={post.id} post={post} />}
    </PostLoader>
  );
}

function PostWithComments({ post }: { post: Post }) {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  const comments = useEntryList(getCommentList(useSession(), post.id));
  const pendingComments = usePendingComments(post.id, comments.items);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const inputRef = useRef<TextInput>(null);
  const oldestFirst = useMemo(() => [...(comments.items ?? [])].reverse(), [comments.items]);

  const listHeader = (
    <>
      <PostCard
        post={post}
        isExpanded
        isVideoPlaying
        onPressComments={() => inputRef.current?.focus()}
        onDeleted={navigation.goBack}
      />
      <Text role="heading" variant="heading" style={styles.section}>
        {t("comments.title")}
      </Text>
      <FailureNotice reason={comments.failureReason} onRetry={comments.refresh} hasGutter />
      {comments.hasMore && (
        <Button
          size="small"
          variant="muted"
          label={t("comments.showEarlier")}
          onPress={comments.loadMore}
          style={styles.earlierButton}
        />
      )}
    </>
  );
  const placeholder = (
    <ListPlaceholder state={comments} skeleton={<RowsSkeleton rowCount={2} />}>
      <Text tone="onSurfaceCaption" style={styles.section}>
        {t(post.hidden ? "comments.closed" : "comments.empty")}
      </Text>
    </ListPlaceholder>
  );

  return (
    <KeyboardScreen>
      <Header title={t("post.title")} />
      <OfflineNotice />
      {post.hidden && <Notice icon="hide" message={t("post.hidden")} hasGutter />}
      <FlashList
        ref={listRef}
        data={oldestFirst}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentRow comment={item} postAuthorId={post.authorId} />}
        refreshing={comments.isRefreshing}
        onRefresh={comments.refresh}
        maintainVisibleContentPosition={FREE_SCROLL_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={listHeader}
        ListEmptyComponent={pendingComments.length === 0 ? placeholder : null}
        ListFooterComponent={
          <>
            {pendingComments.map((item) => (
              <PendingCommentRow key={item.id} item={item} />
            ))}
          </>
        }
      />
      {!post.hidden && (
        <CommentInput
          postId={post.id}
          inputRef={inputRef}
          onQueued={() => listRef.current?.scrollToEnd({ animated: true })}
        />
      )}
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  earlierButton: { alignSelf: "center", marginBottom: spacing.sm },
});
