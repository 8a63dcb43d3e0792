import { getStoryExpiry, type Post } from "../feed/post";

/** One author's current stories. */
export interface StoryGroup {
  authorId: string;
  /** Oldest first, and never empty. */
  stories: Post[];
  /** The oldest story that the user has not seen. */
  firstUnseen: Post | undefined;
}

function getLatestTime({ stories }: StoryGroup): number {
  return stories.at(-1)?.createdAt ?? 0;
}

/** Drops expired and hidden stories. Authors with something unseen come first, then the most recent. */
export function groupStories(
  stories: Post[],
  seenIds: ReadonlySet<string>,
  now: number,
): StoryGroup[] {
  const storiesByAuthor = new Map<string, Post[]>();
  const currentStories = stories
    .filter((story) => !story.hidden && getStoryExpiry(story) > now)
    .sort((first, second) => first.createdAt - second.createdAt);
  for (const story of currentStories) {
    storiesByAuthor.set(story.authorId, [...(storiesByAuthor.get(story.authorId) ?? []), story]);
  }
  return [...storiesByAuthor]
    .map(([authorId, authorStories]) => ({
      authorId,
      stories: authorStories,
      firstUnseen: authorStories.find((story) => !seenIds.has(story.id)),
    }))
    .sort(
      (first, second) =>
        Number(!first.firstUnseen) - Number(!second.firstUnseen) ||
        getLatestTime(second) - getLatestTime(first),
    );
}
