import { deleteMatchingDocuments } from "../core/deleteMatchingDocuments";
import { firestore } from "../core/firebase";

/**
 * Deletes the user's posts, stories and comments, so the rules deny them at once. Their triggers
 * then remove entries, media and other users' reactions, and correct the counts.
 */
export async function withdrawFeedData(userId: string): Promise<void> {
  await deleteMatchingDocuments(firestore.collection("posts").where("authorId", "==", userId));
  await deleteMatchingDocuments(
    firestore.collectionGroup("comments").where("authorId", "==", userId),
  );
}

/** Also deletes the user's likes. Saved posts go with `accounts/{userId}`. */
export async function purgeFeedData(userId: string): Promise<void> {
  await withdrawFeedData(userId);
  await deleteMatchingDocuments(firestore.collectionGroup("likes").where("userId", "==", userId));
}
