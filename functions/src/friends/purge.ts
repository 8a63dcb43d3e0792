import { deleteMatchingDocuments } from "../core/deleteMatchingDocuments";
import { firestore } from "../core/firebase";
import { listBlockedEitherWay } from "../core/relationships";
import { getHiddenUserReference } from "./blocks";

/** Removes the user from search and ends their friendships and requests. */
export async function withdrawFriendsData(userId: string): Promise<void> {
  await firestore.doc(`userSearchEntries/${userId}`).delete();
  await deleteMatchingDocuments(
    firestore.collection("friendships").where("userIds", "array-contains", userId),
  );
}

export async function purgeFriendsData(userId: string): Promise<void> {
  await withdrawFriendsData(userId);
  const otherUserIds = [...(await listBlockedEitherWay(userId))];
  for (const field of ["blockerId", "blockedId"]) {
    await deleteMatchingDocuments(firestore.collection("blocks").where(field, "==", userId));
  }
  // `syncBlock` would do this too, but only after the purge has finished.
  await Promise.all(
    otherUserIds.flatMap((otherUserId) => [
      getHiddenUserReference(userId, otherUserId).delete(),
      getHiddenUserReference(otherUserId, userId).delete(),
    ]),
  );
}
