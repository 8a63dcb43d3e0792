import { Timestamp } from "firebase-admin/firestore";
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
  const writer = firestore.bulkWriter({ throttling: false });
  const startTime = Date.now() - messageCount * intervalMs;
  for (let index = 0; index < messageCount; index += 1) {
    const id = `m${String(index).padStart(6, "0")}`;
    const time = Timestamp.fromMillis(startTime + index * intervalMs);
    const fields = createMessageFields(conversation, sender, id, {
      kind: "text",
      text: `Message ${index}`,
    });
    void writer.set(firestore.doc(getMessagePath(conversation.id, id)), {
      ...fields,
      sentAt: time,
      updatedAt: time,
    });
  }
  await writer.close();
}

/** The user on a device that was linked before any backdated message. */
export function withEarlyLink<User extends Identity>(user: User): User {
  return { ...user, linkedAt: 0 };
}
