import { useEffect } from "react";
import { useStore } from "zustand";
import type { Post } from "@domain/feed/post";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import { describeFailure } from "@/locales/describeFailure";
import { getFailureReason } from "@/services/firebase/failureReason";
import { playImpactHaptic } from "@/services/haptics";
import {
  getReactionChannel,
  getReactionStore,
  NO_REACTIONS,
  queueReaction,
  watchReactions,
  type ReactionChange,
} from "./reactions";

function useQueuedChange(postId: string, field: ReactionChange["field"]) {
  return useStore(
    getReactionChannel(useSession()).store,
    ({ items }) =>
      items.findLast(
        ({ status, payload }) =>
          status === "pending" && payload.postId === postId && payload.field === field,
      )?.payload,
  );
}

/** The user's like and save of `post`. A change shows at once, and is undone if it fails. */
export function useReactions(post: Post) {
  const session = useSession();
  const showToast = useToast();
  const isSuspended = useIsSuspended();
  const postId = post.id;
  useEffect(() => watchReactions(session, postId), [session, postId]);

  const stored = useStore(
    getReactionStore(session),
    ({ byPostId }) => byPostId.get(postId) ?? NO_REACTIONS,
  );
  const queuedLike = useQueuedChange(postId, "isLiked");
  const queuedSave = useQueuedChange(postId, "isSaved");
  const isLiked = queuedLike?.value ?? stored.isLiked;
  const isSaved = queuedSave?.value ?? stored.isSaved;
  const expectedLikes = queuedLike?.expectedLikes ?? stored.expectedLikes;
  const likeCount =
    expectedLikes && expectedLikes.countedAt >= post.likesCountedAt
      ? expectedLikes.count
      : post.likeCount;

  function submitChange(change: ReactionChange) {
    queueReaction(session, change).catch((error: unknown) =>
      showToast(describeFailure(getFailureReason(error))),
    );
  }

  function toggleLike() {
    if (isSuspended && !isLiked) return showToast(describeFailure("suspended"));
    playImpactHaptic();
    const count = Math.max(0, likeCount + (isLiked ? -1 : 1));
    submitChange({
      postId,
      field: "isLiked",
      value: !isLiked,
      expectedLikes: { count, countedAt: post.likesCountedAt },
    });
  }

  const toggleSave = () => submitChange({ postId, field: "isSaved", value: !isSaved });

  return { isLiked, isSaved, likeCount, toggleLike, toggleSave };
}
