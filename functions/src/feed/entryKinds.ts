import { firestore } from "../core/firebase";
import type { EntryKind } from "../entries/entryKind";

export const postEntryKind: EntryKind = {
  getEntryCollection: () => firestore.collection("feedEntries"),
  describeListing: (post) =>
    post.get("hidden")
      ? null
      : {
          ownerId: post.get("authorId"),
          universityId: post.get("universityId"),
          audience: post.get("audience"),
          sortAt: post.get("createdAt"),
          filters: { isStory: post.get("isStory") },
        },
};

/** The rules also require the reader of a comment entry to be in the audience of its post. */
export const commentEntryKind: EntryKind = {
  getEntryCollection: (comment) =>
    firestore.collection(`posts/${comment.parent.parent?.id}/commentEntries`),
  describeListing: (comment) =>
    comment.get("hidden")
      ? null
      : {
          ownerId: comment.get("authorId"),
          universityId: comment.get("universityId"),
          audience: "university",
          sortAt: comment.get("createdAt"),
        },
};
