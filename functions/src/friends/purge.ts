import { getBlockId } from "@domain/friends/relationship";
import { firestore } from "../core/firebase";
import { listBlockedEitherWay } from "../core/relationships";
import { getHiddenUserReference } from "./blocks";

/** Removes the user from search and ends their friendships and requests. */
export async function withdrawFriendsData(userId: string): Promise<void> {
  const friendships = await firestore
    .collection("friendships")
    .where("userIds", "array-contains", userId)
    .get();
  const batch = firestore.batch().delete(firestore.doc(`userSearchEntries/${userId}`));
  friendships.docs.forEach((friendship) => batch.delete(friendship.ref));
  await batch.commit();
}

export async function purgeFriendsData(userId: string): Promise<void> {
  await withdrawFriendsData(userId);
  const batch = firestore.batch();
  for (const otherUserId of await listBlockedEitherWay(userId)) {
    batch
      .delete(firestore.doc(`blocks/${getBlockId(userId, otherUserId)}`))
      .delete(firestore.doc(`blocks/${getBlockId(otherUserId, userId)}`))
      .delete(getHiddenUserReference(userId, otherUserId))
      .delete(getHiddenUserReference(otherUserId, userId));
  }
  await batch.commit();
}
