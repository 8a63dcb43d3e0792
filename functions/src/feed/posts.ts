import { Timestamp, type DocumentReference, type DocumentSnapshot } from "firebase-admin/firestore";
import { getStoryExpiry } from "@domain/feed/post";
import { timestampSchema } from "@domain/schemas";
import { deleteMatchingDocuments } from "../core/deleteMatchingDocuments";
import { firestore } from "../core/firebase";
import type { FunctionServices } from "../FunctionServices";
import { removeMedia } from "../media/removeMedia";

/** Sets the `expiresAt` that a client cannot compute, since the server assigns `createdAt`. */
export async function setStoryExpiry(story: DocumentReference): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(story);
    if (!snapshot.exists) return;
    const createdAt = timestampSchema.parse(snapshot.get("createdAt"));
    transaction.update(story, { expiresAt: Timestamp.fromMillis(getStoryExpiry({ createdAt })) });
  });
}

/** Removes what belongs to a deleted post: its subcollections, other users' saves and its media. */
export async function removePostDependents(
  post: DocumentSnapshot,
  services: FunctionServices,
): Promise<void> {
  const subcollections = await post.ref.listCollections();
  await Promise.all(subcollections.map((collection) => firestore.recursiveDelete(collection)));
  await deleteMatchingDocuments(
    firestore.collectionGroup("savedPosts").where("targetId", "==", post.id),
  );
  await removeMedia(services, post.get("authorId"), post.get("media"));
}
