import { isDeepStrictEqual } from "node:util";
import type { Transaction } from "firebase-admin/firestore";
import { listPublicKeys } from "@domain/chats/conversation";
import { firestore } from "../core/firebase";
import {
  findConversation,
  getConversationReference,
  listConversationIds,
  omitDeviceKeys,
  readDeviceKeys,
} from "./conversations";
import { postSystemMessage } from "./messages";

async function syncConversation(transaction: Transaction, conversationId: string, userId: string) {
  const conversation = await findConversation(transaction, conversationId);
  if (!conversation?.memberIds.includes(userId)) return;
  const deviceKeys = {
    ...omitDeviceKeys(conversation.deviceKeys, [userId]),
    ...(await readDeviceKeys(transaction, [userId])),
  };
  if (isDeepStrictEqual(deviceKeys, conversation.deviceKeys)) return;
  transaction.update(getConversationReference(conversationId), { deviceKeys });

  const previousKeys = listPublicKeys(conversation.deviceKeys, userId);
  const publicKeys = listPublicKeys(deviceKeys, userId).filter(
    (key) => !previousKeys.includes(key),
  );
  if (publicKeys.length > 0) {
    const event = { type: "keyChanged", publicKeys } as const;
    postSystemMessage(transaction, conversation, { senderId: userId, event });
  }
}

/**
 * Copies the user's unrevoked `devices` into each of their conversations, and announces new keys.
 * Call it after the change to `devices` has committed. It is idempotent.
 */
export async function syncDeviceKeys(userId: string): Promise<void> {
  const conversationIds = await listConversationIds(userId);
  await Promise.all(
    conversationIds.map((conversationId) =>
      firestore.runTransaction((transaction) =>
        syncConversation(transaction, conversationId, userId),
      ),
    ),
  );
}
