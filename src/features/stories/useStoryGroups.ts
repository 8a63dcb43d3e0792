import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { groupStories, type StoryGroup } from "@domain/stories/storyGroups";
import { SECOND_MS } from "@domain/time";
import { useSession } from "@/hooks/contexts";
import { useEntryList } from "@/hooks/useEntryList";
import { useNow } from "@/hooks/useNow";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { getCampusStories, getOwnStories } from "./stories";
import { getOwnViews, getRecentlySeenStore } from "./storyViews";

/** The server tells no listener when a story expires, so the screen checks the time itself. */
const EXPIRY_CHECK_INTERVAL_MS = 15 * SECOND_MS;
/** Enough to find friends' unseen stories. Scrolling to the end of the bar loads the rest. */
const EAGER_STORY_COUNT = 60;

interface StoryGroups {
  /** Undefined while loading, and null when the user has no current story. */
  ownGroup: StoryGroup | null | undefined;
  /** Everyone else's. Undefined while loading. */
  groups: StoryGroup[] | undefined;
  failureReason: string | null;
  loadMore(): void;
}

export function useStoryGroups(): StoryGroups {
  const session = useSession();
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const { items, hasMore, isCurrent, failureReason, loadMore } = useEntryList(
    getCampusStories(session),
  );
  const ownStories = useRemoteValue(getOwnStories(session));
  const ownViews = useRemoteValue(getOwnViews(session)).value;
  const { storyIds: recentlySeenIds } = useStore(getRecentlySeenStore(session));
  const itemCount = items?.length ?? 0;

  useEffect(() => {
    if (isCurrent && hasMore && itemCount < EAGER_STORY_COUNT) loadMore();
  }, [isCurrent, hasMore, itemCount, loadMore]);

  const groups = useMemo(() => {
    const seenIds = new Set([...recentlySeenIds, ...(ownViews ?? []).map((view) => view.storyId)]);
    const stories = items?.filter((story) => story.authorId !== session.userId);
    return stories && groupStories(stories, seenIds, now);
  }, [items, ownViews, recentlySeenIds, now, session]);

  return {
    ownGroup: ownStories.value && (groupStories(ownStories.value, new Set(), now)[0] ?? null),
    groups,
    failureReason: failureReason ?? ownStories.failureReason,
    loadMore,
  };
}
