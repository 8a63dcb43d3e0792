import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { Comment } from "@domain/feed/comment";
import { IconButton } from "@/components/ui/IconButton";
import { useSession } from "@/hooks/contexts";
import type { QueueItem } from "@/services/queue/queueTypes";
import { CommentLayout } from "./CommentLayout";
import { getCommentChannel, type PendingComment } from "./commentStore";

/** The user's queued comments on a post, without those already in `comments`. */
export function usePendingComments(postId: string, comments: Comment[] = []) {
  return useStore(getCommentChannel(useSession()).store, (state) => state.items).filter(
    (item) => item.payload.postId === postId && !comments.some(({ id }) => id === item.id),
  );
}

export function PendingCommentRow({ item }: { item: QueueItem<PendingComment> }) {
  const { t } = useTranslation(["feed", "common"]);
  const session = useSession();
  const channel = getCommentChannel(session);
  const hasFailed = item.status === "failed";
  return (
    <CommentLayout
      authorId={session.userId}
      text={item.payload.text}
      caption={t(hasFailed ? "comments.failed" : "comments.sending")}
      hasFailed={hasFailed}
    >
      {hasFailed && (
        <>
          <IconButton
            icon="retry"
            variant="plain"
            label={t("common:actions.retry")}
            onPress={() => channel.retry(item.id)}
          />
          <IconButton
            icon="delete"
            variant="plain"
            label={t("comments.delete")}
            onPress={() => void channel.remove(item.id)}
          />
        </>
      )}
    </CommentLayout>
  );
}
