import type { ViewToken } from "@shopify/flash-list";
import { useCallback, useEffect, useState } from "react";
import type { Post } from "@domain/feed/post";
import { useSession } from "@/hooks/contexts";
import { prefetchMedia } from "@/services/media/downloadMedia";

/** A video further than this below the screen may never be reached, so it costs no data yet. */
const PREFETCH_POST_COUNT = 5;

const VIEWABILITY = { itemVisiblePercentThreshold: 60, minimumViewTime: 150 };

/** Picks the first visible video to play, and downloads the next one. Spread `listProps` on the list. */
export function useVideoAutoplay(posts: Post[]) {
  const session = useSession();
  // Indexes, not ids: the list reports nothing when another post takes a visible position.
  const [visibleIndexes, setVisibleIndexes] = useState<number[]>([]);
  const handleViewableItems = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Post>[] }) =>
      setVisibleIndexes(viewableItems.flatMap(({ index }) => index ?? [])),
    [],
  );

  const isVideo = (post: Post | undefined) => post?.mediaType === "video";
  const playingIndex = visibleIndexes.find((index) => isVideo(posts[index]));
  const nextIndex = (playingIndex ?? visibleIndexes.at(-1) ?? posts.length) + 1;
  const nextVideo = posts.slice(nextIndex, nextIndex + PREFETCH_POST_COUNT).find(isVideo)?.media[0];

  useEffect(() => {
    if (nextVideo) prefetchMedia(session, nextVideo);
  }, [session, nextVideo]);

  return {
    playingIndex,
    listProps: { viewabilityConfig: VIEWABILITY, onViewableItemsChanged: handleViewableItems },
  };
}
