import { randomUUID } from "node:crypto";
import type { Transaction } from "firebase-admin/firestore";
import type { Conversation } from "@domain/chats/conversation";
import { leaveGroupContract } from "@domain/groups/callables";
import { changeMembers, getConversationReference } from "../chats/conversations";
import { postSystemMessage } from "../chats/messages";
import { createAccountCallable } from "../core/callables";
import { firestore } from "../core/firebase";
import { updateGroupAsMember } from "./groupAccess";

async function removeLeavingMember(transaction: Transaction, group: Conversation, userId: string) {
  const updatedGroup = await changeMembers(transaction, group, { removedIds: [userId] });
  // The two messages share a time, so their ids give their order.
  const idPrefix = randomUUID();
  postSystemMessage(transaction, group, {
    id: `${idPrefix}-1`,
    senderId: userId,
    event: { type: "memberLeft" },
  });
  const successorId = updatedGroup.adminIds.find((adminId) => !group.adminIds.includes(adminId));
  if (successorId) {
    postSystemMessage(transaction, updatedGroup, {
      id: `${idPrefix}-2`,
      senderId: successorId,
      event: { type: "adminPromoted", userId: successorId },
    });
  }
  return updatedGroup;
}

export const leaveGroup = createAccountCallable(
  leaveGroupContract,
  async ({ conversationId }, { account }) => {
    const { memberIds } = await updateGroupAsMember(account, conversationId, (transaction, group) =>
      removeLeavingMember(transaction, group, account.id),
    );
    if (memberIds.length === 0) {
      await firestore.recursiveDelete(getConversationReference(conversationId));
    }
    return null;
  },
  { allowsSuspended: true },
);
