import { firestore } from "../core/firebase";

/** Those of `userIds` who have not muted the conversation. */
export async function listUnmutedUserIds(
  conversationId: string,
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const settings = await firestore.getAll(
    ...userIds.map((userId) => firestore.doc(`accounts/${userId}/chatSettings/${conversationId}`)),
  );
  return userIds.filter((_, index) => settings[index]?.get("isMuted") !== true);
}
