import type { Post } from "../feed/post";
import { SECOND_MS } from "../time";
import type { StoryGroup } from "./storyGroups";

const PHOTO_DURATION_MS = 5 * SECOND_MS;
const MAX_TEXT_DURATION_MS = 15 * SECOND_MS;
/** About 200 words a minute. */
const READING_MS_PER_CHARACTER = 50;

/** Null for a video, which plays until it ends. */
export function getStoryDurationMs({ mediaType, text }: Post): number | null {
  if (mediaType === "video") return null;
  if (mediaType === "photo") return PHOTO_DURATION_MS;
  const readingMs = text.length * READING_MS_PER_CHARACTER;
  return Math.min(Math.max(readingMs, PHOTO_DURATION_MS), MAX_TEXT_DURATION_MS);
}

/** The story that was last chosen. It may since have expired or been deleted. */
export type StoryCursor = Pick<Post, "id" | "authorId" | "createdAt">;

export interface PlaybackPosition {
  story: Post;
  /** The index of `story` among its author's `storyCount` stories. */
  index: number;
  storyCount: number;
  previous: Post | undefined;
  next: Post | undefined;
}

/** A group resumes at its first unseen story. */
export function getOpeningStory(group: StoryGroup | undefined): Post | undefined {
  return group?.firstUnseen ?? group?.stories[0];
}

/**
 * Finds the story at `cursor`, or the one that follows it if it is gone. `authorIds` is the order
 * of play, which stays fixed while watching reorders `groups`. Returns null after the last story.
 */
export function findPlaybackPosition(
  groups: StoryGroup[],
  authorIds: string[],
  cursor: StoryCursor,
): PlaybackPosition | null {
  const groupsByAuthor = new Map(groups.map((group) => [group.authorId, group]));
  const listGroups = (ids: string[]) => ids.flatMap((id) => groupsByAuthor.get(id) ?? []);
  const authorIndex = authorIds.indexOf(cursor.authorId);
  const previousGroup = listGroups(authorIds.slice(0, authorIndex)).at(-1);
  const nextOpeningStory = getOpeningStory(listGroups(authorIds.slice(authorIndex + 1))[0]);

  const stories = groupsByAuthor.get(cursor.authorId)?.stories ?? [];
  const story =
    stories.find(({ id }) => id === cursor.id) ??
    stories.find(({ createdAt }) => createdAt >= cursor.createdAt);
  if (!story) {
    return nextOpeningStory ? findPlaybackPosition(groups, authorIds, nextOpeningStory) : null;
  }

  const index = stories.indexOf(story);
  return {
    story,
    index,
    storyCount: stories.length,
    previous: stories[index - 1] ?? previousGroup?.stories.at(-1),
    next: stories[index + 1] ?? nextOpeningStory,
  };
}
