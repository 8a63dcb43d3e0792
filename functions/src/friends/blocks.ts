import { onDocumentWritten } from "firebase-functions/firestore";
import { blockSchema, type Block } from "@domain/friends/block";
import { parseOptionalDocument } from "@domain/documents";
import { firestore } from "../core/firebase";
import { getFriendshipReference, listBlockReferences } from "../core/relationships";

export function getHiddenUserReference(userId: string, otherUserId: string) {
  return firestore.doc(`accounts/${userId}/hiddenUsers/${otherUserId}`);
}

/** Ends the friendship that `block` followed, and makes `hiddenUsers` match the present blocks. */
function applyBlock({ blockerId, blockedId, createdAt }: Block): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [friendship, blocks, accounts] = await Promise.all([
      transaction.get(getFriendshipReference(blockerId, blockedId)),
      transaction.getAll(...listBlockReferences(blockerId, blockedId)),
      transaction.getAll(
        firestore.doc(`accounts/${blockerId}`),
        firestore.doc(`accounts/${blockedId}`),
      ),
    ]);
    const isBlocked =
      blocks.some((block) => block.exists) && accounts.every((account) => account.exists);
    // A late trigger must not end a friendship that was made after the unblock.
    if (friendship.exists && (isBlocked || friendship.get("createdAt").toMillis() <= createdAt)) {
      transaction.delete(friendship.ref);
    }
    for (const hiddenUser of [
      getHiddenUserReference(blockerId, blockedId),
      getHiddenUserReference(blockedId, blockerId),
    ]) {
      if (isBlocked) transaction.set(hiddenUser, {});
      else transaction.delete(hiddenUser);
    }
  });
}

export const syncBlock = onDocumentWritten(
  { document: "blocks/{blockId}", retry: true },
  async ({ data }) => {
    const block =
      data && parseOptionalDocument(blockSchema, data.after.exists ? data.after : data.before);
    if (block) await applyBlock(block);
  },
);
