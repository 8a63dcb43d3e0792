import { useMemo, useState } from "react";
import type { Post } from "@domain/feed/post";
import type { EntryListState } from "@/services/entries/entryListTypes";

/**
 * Keeps other users' new posts out of the list until `showNewPosts`, so that it never jumps under
 * the reader. Whatever a load or a refresh brings is shown at once.
 */
export function useHeldBackPosts(
  { items: posts, isCurrent }: EntryListState<Post>,
  userId: string,
) {
  const [newestShownTime, setNewestShownTime] = useState<number | null>(null);
  const newestTime = posts?.find((post) => post.authorId !== userId)?.createdAt ?? 0;

  const shownPosts = useMemo(
    () =>
      posts?.filter(
        (post) => post.authorId === userId || post.createdAt <= (newestShownTime ?? Infinity),
      ),
    [posts, userId, newestShownTime],
  );

  const canHoldBack = isCurrent && Boolean(shownPosts?.length);
  if (canHoldBack && newestShownTime === null) setNewestShownTime(newestTime);
  if (!canHoldBack && newestShownTime !== null) setNewestShownTime(null);

  return {
    shownPosts,
    hasNewPosts: shownPosts?.length !== posts?.length,
    showNewPosts: () => setNewestShownTime(newestTime),
  };
}
