import { onDocumentWritten } from "firebase-functions/firestore";
import { firestore } from "../core/firebase";
import { createFriendshipTrigger } from "../entries/friendshipTrigger";
import { hasListingChanged, syncEntries } from "../entries/syncEntries";
import type { FunctionServices } from "../FunctionServices";
import { removeComment, syncComment } from "./comments";
import { updatePostCount } from "./counts";
import { postEntryKind } from "./entryKinds";
import { removePostDependents, setStoryExpiry } from "./posts";

export function createFeedFunctions(services: FunctionServices) {
  return {
    removeComment,

    handlePostWrite: onDocumentWritten(
      { document: "posts/{postId}", retry: true },
      async ({ data }) => {
        if (!data) return;
        const { before, after } = data;
        if (hasListingChanged(postEntryKind, data)) await syncEntries(postEntryKind, after.ref);
        if (after.get("isStory") && !after.get("expiresAt")) await setStoryExpiry(after.ref);
        if (before.exists && !after.exists) await removePostDependents(before, services);
      },
    ),

    handleCommentWrite: onDocumentWritten(
      { document: "posts/{postId}/comments/{commentId}", retry: true },
      ({ data, params }) => data && syncComment(params.postId, data.after.ref),
    ),

    countPostLikes: onDocumentWritten(
      { document: "posts/{postId}/likes/{userId}", retry: true },
      ({ params }) => updatePostCount(params.postId, "likes"),
    ),

    syncFriendFeedEntries: createFriendshipTrigger(postEntryKind, (authorId) =>
      firestore
        .collection("posts")
        .where("authorId", "==", authorId)
        .where("audience", "==", "friends"),
    ),
  };
}
