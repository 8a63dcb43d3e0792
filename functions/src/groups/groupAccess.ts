import type { Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import type { Account } from "@domain/accounts/account";
import type { Conversation } from "@domain/chats/conversation";
import { findConversation } from "../chats/conversations";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";
import { getReachableUser } from "../core/relationships";

type GroupUpdate<Result> = (transaction: Transaction, group: Conversation) => Promise<Result>;

/** Runs `update` in a transaction. Direct and plan conversations are refused: they are not groups. */
export function updateGroupAsMember<Result>(
  account: Account,
  conversationId: string,
  update: GroupUpdate<Result>,
): Promise<Result> {
  return firestore.runTransaction(async (transaction) => {
    const conversation = await findConversation(transaction, conversationId);
    if (!conversation?.memberIds.includes(account.id)) {
      throw createRefusal("notFound", `conversationId ${conversationId} was not found`);
    }
    if (conversation.type !== "group") {
      throw createRefusal("forbidden", `conversationId ${conversationId} is not a group`);
    }
    return update(transaction, conversation);
  });
}

/** Like `updateGroupAsMember`, for admins only. */
export function updateGroupAsAdmin(
  account: Account,
  conversationId: string,
  update: GroupUpdate<void>,
): Promise<null> {
  return updateGroupAsMember(account, conversationId, async (transaction, group) => {
    if (!group.adminIds.includes(account.id)) {
      throw createRefusal("notAdmin", `userId ${account.id} is not an admin of ${group.id}`);
    }
    await update(transaction, group);
    return null;
  });
}

async function isReachable(account: Account, userId: string): Promise<boolean> {
  try {
    await getReachableUser(account, userId);
    return true;
  } catch (error) {
    if (error instanceof HttpsError) return false;
    throw error;
  }
}

/** A block and a `messagePolicy` give the same refusal, so that it reveals neither. */
export async function assertReachable(account: Account, userIds: string[]): Promise<void> {
  const results = await Promise.all(userIds.map((userId) => isReachable(account, userId)));
  const unreachableIds = userIds.filter((_, index) => !results[index]);
  if (unreachableIds.length > 0) {
    const message = `userIds ${unreachableIds.join(", ")} cannot be added by ${account.id}`;
    throw createRefusal("membersUnreachable", message, { userIds: unreachableIds });
  }
}

export function listNewMemberIds(userIds: string[], memberIds: string[]): string[] {
  return [...new Set(userIds)].filter((userId) => !memberIds.includes(userId));
}
