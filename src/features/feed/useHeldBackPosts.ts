import { useMemo, useState } from "react";
import type { Post } from "@domain/feed/post";

/**
 * Keeps other users' new posts out of the list until `showNewPosts`, so that it never jumps under
 * the reader. That includes the posts that are newer than the cached ones at launch. A refresh, or a
 * list that would otherwise be empty, shows them at once.
 */
export function useHeldBackPosts(
  { items: posts, isRefreshing }: { items: Post[] | undefined; isRefreshing: boolean },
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

  const canHoldBack = !isRefreshing && Boolean(shownPosts?.length);
  if (canHoldBack && newestShownTime === null) setNewestShownTime(newestTime);
  if (!canHoldBack && newestShownTime !== null) setNewestShownTime(null);

  return {
    shownPosts,
    hasNewPosts: shownPosts?.length !== posts?.length,
    showNewPosts: () => setNewestShownTime(newestTime),
  };
}
