import { Timestamp } from "firebase-admin/firestore";
import { getPairId } from "@domain/friends/relationship";
import { DAY_MS, HOUR_MS } from "@domain/time";
import { firestore } from "../../functions/src/core/firebase";

/** The handles that each student asked. */
const ACCEPTED_REQUESTS: Record<string, string[]> = {
  maya: ["tomas", "priya", "jonas", "amara", "liwei", "sofia", "omar", "chloe", "kwame", "hana"],
  tomas: ["priya", "noah", "ines", "dev"],
  priya: ["sofia", "amara", "felix"],
  jonas: ["liwei", "omar"],
  amara: ["zara", "hana"],
  kwame: ["chloe", "noah"],
};

const PENDING_REQUESTS: Record<string, string[]> = { zara: ["maya"], felix: ["maya"] };

function listFriendships(requests: Record<string, string[]>, state: string, createdAt: number) {
  return Object.entries(requests).flatMap(([requesterId, handles]) =>
    handles.map((handle) => ({ requesterId, handle, state, createdAt })),
  );
}

export async function seedFriendships(now: number): Promise<void> {
  const batch = firestore.batch();
  const accepted = listFriendships(ACCEPTED_REQUESTS, "accepted", now - 40 * DAY_MS);
  for (const { requesterId, handle, state, createdAt } of [
    ...accepted,
    ...listFriendships(PENDING_REQUESTS, "pending", now - 3 * HOUR_MS),
  ]) {
    const userIds = [requesterId, handle].sort();
    batch.set(firestore.doc(`friendships/${getPairId(requesterId, handle)}`), {
      userA: userIds[0],
      userB: userIds[1],
      userIds,
      requesterId,
      state,
      createdAt: Timestamp.fromMillis(createdAt),
    });
  }
  // With the counts already right, the concurrent `countFriends` triggers write nothing. Their writes
  // would contend for locks, and the emulator does not retry a failed trigger.
  const friendIds = accepted.flatMap(({ requesterId, handle }) => [requesterId, handle]);
  for (const userId of new Set(friendIds)) {
    const friendCount = friendIds.filter((friendId) => friendId === userId).length;
    batch.update(firestore.doc(`profiles/${userId}`), { friendCount });
  }
  await batch.commit();
}
