import { GrpcStatus, Timestamp } from "firebase-admin/firestore";
import type { Conversation } from "@domain/chats/conversation";
import { getMessagePath, messageSchema, type Message } from "@domain/chats/message";
import { parseDocument } from "@domain/documents";
import { SECOND_MS } from "@domain/time";
import type { Identity } from "@/services/session/identity";
import {
  createMessageFields,
  writeConversation,
  type ConversationFields,
} from "../../dev/seed/chatWriters";
import { firestore } from "../../functions/src/core/firebase";
import { createTestCampus } from "./factories";

export {
  readConversation,
  writeConversation as createTestConversation,
  writeMessage as createTestMessage,
} from "../../dev/seed/chatWriters";

const BATCH_SIZE = 500;

/** A group whose admin is the first of `members`. */
export function createTestGroup(
  members: [Identity, ...Identity[]],
  overrides: ConversationFields = {},
): Promise<Conversation> {
  return writeConversation(members, { type: "group", title: "Flat 12", ...overrides });
}

/** A new campus in which `maya` and `tomas` have an empty direct conversation. */
export async function createTestDirectChat() {
  const campus = await createTestCampus();
  return { ...campus, conversation: await writeConversation([campus.maya, campus.tomas]) };
}

/** The documents as the server holds them, oldest first. */
export async function listStoredMessages(conversationId: string): Promise<Message[]> {
  const messages = firestore.collection(`conversations/${conversationId}/messages`);
  const snapshot = await messages.orderBy("sentAt").get();
  return snapshot.docs.map((document) => parseDocument(messageSchema, document));
}

/** Stores the texts "Message 0", "Message 1" and so on, `intervalMs` apart and ending now. */
export async function createTestHistory(
  conversation: Conversation,
  sender: Identity,
  messageCount: number,
  intervalMs = SECOND_MS,
): Promise<void> {
  const startTime = Date.now() - messageCount * intervalMs;
  for (let batchStart = 0; batchStart < messageCount; batchStart += BATCH_SIZE) {
    const batch = firestore.batch();
    for (
      let index = batchStart;
      index < Math.min(batchStart + BATCH_SIZE, messageCount);
      index += 1
    ) {
      const id = `m${String(index).padStart(6, "0")}`;
      const time = Timestamp.fromMillis(startTime + index * intervalMs);
      batch.set(firestore.doc(getMessagePath(conversation.id, id)), {
        ...createMessageFields(conversation, sender, id, {
          kind: "text",
          text: `Message ${index}`,
        }),
        sentAt: time,
        updatedAt: time,
      });
    }
    await batch.commit();
  }
}

/** The user on a device that was linked before any backdated message. */
export function withEarlyLink<User extends Identity>(user: User): User {
  return { ...user, linkedAt: 0 };
}

/**
 * The emulator scans every stored message for each listener on each write, so whatever stores many
 * removes them again. Resolves to how many there were.
 */
export async function deleteStoredMessages(conversationId: string): Promise<number> {
  const messages = await firestore
    .collection(`conversations/${conversationId}/messages`)
    .select()
    .get();
  const batch = firestore.batch();
  for (const message of messages.docs) batch.delete(message.ref);
  // The emulator applies a write and then fails it if it notifies a listener whose link was cut.
  await batch.commit().catch((error: { code?: number }) => {
    if (error.code !== GrpcStatus.CANCELLED) throw error;
  });
  return messages.size;
}
