import { collection, query, Timestamp, where } from "firebase/firestore";
import { postSchema, STORY_LIFETIME_MS } from "@domain/feed/post";
import { createEntryList } from "@/services/entries/entryList";
import { queryEntries } from "@/services/entries/queryEntries";
import { createRemoteQuery } from "@/services/session/remoteValue";
import { defineSessionSingleton, type Session } from "@/services/session/session";

export function getOldestStoryTime(): Timestamp {
  return Timestamp.fromMillis(Date.now() - STORY_LIFETIME_MS);
}

/** Newest first, and paged: a large university posts thousands a day. */
export const getCampusStories = defineSessionSingleton((session) =>
  createEntryList(session, {
    cacheKey: "stories",
    createQuery: () =>
      queryEntries(
        session,
        "feedEntries",
        where("isStory", "==", true),
        where("sortAt", ">", getOldestStoryTime()),
      ),
    order: "desc",
    targetPath: "posts",
    schema: postSchema,
    getOwnerId: (story) => story.authorId,
  }),
);

/** Apart from the campus list, so that they are all there however many pages down they would be. */
export const getOwnStories = defineSessionSingleton((session) =>
  createRemoteQuery(
    session,
    "ownStories",
    query(
      collection(session.firestore, "posts"),
      where("authorId", "==", session.userId),
      where("isStory", "==", true),
    ),
    postSchema,
  ),
);

export function refreshStories(session: Session): void {
  getCampusStories(session).reload();
  getOwnStories(session).reload();
}
