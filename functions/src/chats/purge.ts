import type { Transaction } from "firebase-admin/firestore";
import { getPartnerId } from "@domain/chats/conversation";
import { deleteMatchingDocuments } from "../core/deleteMatchingDocuments";
import { firestore } from "../core/firebase";
import {
  changeMembers,
  findConversation,
  getConversationReference,
  listConversationIds,
  omitDeviceKeys,
} from "./conversations";
import { postSystemMessage } from "./messages";

/** Resolves to whether the conversation has no other member, in which case it is left unchanged. */
async function leaveConversation(transaction: Transaction, conversationId: string, userId: string) {
  const conversation = await findConversation(transaction, conversationId);
  if (!conversation?.memberIds.includes(userId)) return false;

  const partnerId = getPartnerId(conversation, userId);
  if (partnerId) {
    const partner = await transaction.get(firestore.doc(`users/${partnerId}`));
    const deviceKeys = omitDeviceKeys(conversation.deviceKeys, [userId]);
    transaction.update(getConversationReference(conversationId), { deviceKeys });
    return !partner.exists;
  }

  if (conversation.memberIds.length === 1) return true;
  const remaining = await changeMembers(transaction, conversation, { removedIds: [userId] });
  postSystemMessage(transaction, remaining, { senderId: userId, event: { type: "memberLeft" } });
  return false;
}

/** The messages that the user sent stay with their recipients, who see them from "Deleted user". */
export async function purgeChatsData(userId: string): Promise<void> {
  for (const conversationId of await listConversationIds(userId)) {
    const conversation = getConversationReference(conversationId);
    await conversation.collection("typing").doc(userId).delete();
    const isAbandoned = await firestore.runTransaction((transaction) =>
      leaveConversation(transaction, conversationId, userId),
    );
    if (isAbandoned) await firestore.recursiveDelete(conversation);
  }
  await deleteMatchingDocuments(
    firestore.collectionGroup("receipts").where("userId", "==", userId),
  );
  await firestore.recursiveDelete(firestore.collection(`accounts/${userId}/chatSettings`));
}
