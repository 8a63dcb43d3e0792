import { FieldValue, type Transaction } from "firebase-admin/firestore";
import type { Conversation } from "@domain/chats/conversation";
import {
  ENVELOPE_FIELD_NAMES,
  getMessagePath,
  isEncryptedMessage,
  messageSchema,
} from "@domain/chats/message";
import type { SystemEvent } from "@domain/chats/systemEvent";
import { parseOptionalDocument } from "@domain/documents";
import { firestore } from "../core/firebase";
import { getConversationReference } from "./conversations";

interface SystemMessage {
  /** The user who caused the event. */
  senderId: string;
  event: SystemEvent;
  /** Random by default. Messages of one transaction share a time and are ordered by id. */
  id?: string;
}

/** Writes to `conversation.memberIds`. To tell a removed member, pass the conversation as it was. */
export function postSystemMessage(
  transaction: Transaction,
  conversation: Pick<Conversation, "id" | "memberIds">,
  { id, senderId, event }: SystemMessage,
): void {
  const messages = getConversationReference(conversation.id).collection("messages");
  transaction.set(id ? messages.doc(id) : messages.doc(), {
    conversationId: conversation.id,
    kind: "system",
    senderId,
    event,
    recipientIds: conversation.memberIds,
    sentAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Erases a message's content on a moderator's decision. Does nothing if it has none. */
export async function tombstoneMessage(conversationId: string, messageId: string): Promise<void> {
  const reference = firestore.doc(getMessagePath(conversationId, messageId));
  await firestore.runTransaction(async (transaction) => {
    const message = parseOptionalDocument(messageSchema, await transaction.get(reference));
    if (!message || !isEncryptedMessage(message)) return;
    transaction.update(reference, {
      ...Object.fromEntries(ENVELOPE_FIELD_NAMES.map((name) => [name, FieldValue.delete()])),
      kind: "deleted",
      deletedBy: "moderator",
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}
