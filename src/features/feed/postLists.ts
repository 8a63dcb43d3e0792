import { collection, query, where } from "firebase/firestore";
import { postSchema, type Post } from "@domain/feed/post";
import { createEntryList } from "@/services/entries/entryList";
import type { EntryList, EntryListOptions } from "@/services/entries/entryListTypes";
import { queryEntries } from "@/services/entries/queryEntries";
import { defineSessionSingleton, type Session } from "@/services/session/session";

const POST_LIST_OPTIONS = {
  order: "desc",
  targetPath: "posts",
  schema: postSchema,
  getOwnerId: (post) => post.authorId,
} satisfies Partial<EntryListOptions<Post>>;

export const getFeedList = defineSessionSingleton((session) =>
  createEntryList(session, {
    ...POST_LIST_OPTIONS,
    cacheKey: "feed",
    createQuery: () => queryEntries(session, "feedEntries", where("isStory", "==", false)),
  }),
);

export const getSavedList = defineSessionSingleton((session) =>
  createEntryList(session, {
    ...POST_LIST_OPTIONS,
    cacheKey: "savedPosts",
    createQuery: () => collection(session.firestore, "accounts", session.userId, "savedPosts"),
  }),
);

const getAuthorLists = defineSessionSingleton(() => new Map<string, EntryList<Post>>());

/** One author's posts. The rules deny the whole query if it asks for more than the user may read. */
export function getAuthorList(
  session: Session,
  authorId: string,
  includesFriendsOnly: boolean,
): EntryList<Post> {
  const cacheKey = `postsBy/${authorId}/${includesFriendsOnly ? "friends" : "university"}`;
  const lists = getAuthorLists(session);
  const list =
    lists.get(cacheKey) ??
    createEntryList(session, {
      ...POST_LIST_OPTIONS,
      cacheKey,
      sortField: "createdAt",
      createQuery: () =>
        query(
          collection(session.firestore, "posts"),
          where("authorId", "==", authorId),
          where("universityId", "==", session.universityId),
          where("isStory", "==", false),
          where("hidden", "==", false),
          where("audience", "in", includesFriendsOnly ? ["university", "friends"] : ["university"]),
        ),
    });
  lists.set(cacheKey, list);
  return list;
}

/** Every list of this session that can hold a post. */
export function listPostLists(session: Session): EntryList<Post>[] {
  return [getFeedList(session), getSavedList(session), ...getAuthorLists(session).values()];
}
