import type { DocumentReference } from "firebase-admin/firestore";
import { removeCommentContract } from "@domain/feed/callables";
import { createAccountCallable } from "../core/callables";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";
import { syncEntries } from "../entries/syncEntries";
import { updatePostCount } from "./counts";
import { commentEntryKind } from "./entryKinds";

/** Brings the comment's entry and its post's `commentCount` in line with its current state. */
export async function syncComment(postId: string, comment: DocumentReference): Promise<void> {
  await syncEntries(commentEntryKind, comment);
  await updatePostCount(postId, "comments");
}

export const removeComment = createAccountCallable(
  removeCommentContract,
  async ({ postId, commentId }, { account }) => {
    const post = await firestore.doc(`posts/${postId}`).get();
    if (post.get("authorId") !== account.id) {
      throw createRefusal("forbidden", `postId ${postId} is not a post of the caller`);
    }
    await post.ref.collection("comments").doc(commentId).delete();
    return null;
  },
  { allowsSuspended: true },
);
