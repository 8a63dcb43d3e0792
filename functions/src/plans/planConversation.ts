import type { Transaction } from "firebase-admin/firestore";
import type { Conversation } from "@domain/chats/conversation";
import { getPlanConversationId, listChatMemberIds, type Plan } from "@domain/plans/plan";
import {
  changeMembers,
  createConversation,
  findConversation,
  getConversationReference,
} from "../chats/conversations";
import { postSystemMessage } from "../chats/messages";

async function createPlanConversation(transaction: Transaction, plan: Plan): Promise<Conversation> {
  const conversation = await createConversation(transaction, {
    id: getPlanConversationId(plan.id),
    universityId: plan.universityId,
    type: "plan",
    title: plan.title,
    planId: plan.id,
    memberIds: listChatMemberIds(plan),
    adminIds: [plan.hostId],
  });
  postSystemMessage(transaction, conversation, {
    id: "0-created",
    senderId: plan.hostId,
    event: { type: "planCreated" },
  });
  return conversation;
}

async function syncMembers(transaction: Transaction, stored: Conversation, plan: Plan) {
  const memberIds = listChatMemberIds(plan);
  const addedIds = memberIds.filter((userId) => !stored.memberIds.includes(userId));
  const removedIds = stored.memberIds.filter((userId) => !memberIds.includes(userId));
  if (addedIds.length === 0 && removedIds.length === 0) return stored;

  const conversation = await changeMembers(transaction, stored, { addedIds, removedIds });
  // A removal reads as leaving, so that the chat does not disclose a block.
  for (const senderId of removedIds) {
    postSystemMessage(transaction, stored, { senderId, event: { type: "memberLeft" } });
  }
  for (const senderId of addedIds) {
    postSystemMessage(transaction, conversation, { senderId, event: { type: "memberJoined" } });
  }
  return conversation;
}

/**
 * Makes the members, title and lock of the plan's chat follow `plan`, creating the chat if needed.
 * It reads and then writes, so call it before the transaction's other writes.
 */
export async function syncPlanConversation(
  transaction: Transaction,
  plan: Plan,
): Promise<Conversation> {
  const stored = await findConversation(transaction, getPlanConversationId(plan.id));
  const conversation = stored
    ? await syncMembers(transaction, stored, plan)
    : await createPlanConversation(transaction, plan);
  const isLocked = plan.state === "cancelled" || plan.hidden;
  if (conversation.title !== plan.title || conversation.isLocked !== isLocked) {
    transaction.update(getConversationReference(conversation.id), { title: plan.title, isLocked });
  }
  return conversation;
}
