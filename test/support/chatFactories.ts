import type { Conversation } from "@domain/chats/conversation";
import { messageSchema, type Message } from "@domain/chats/message";
import { parseDocument } from "@domain/documents";
import type { Identity } from "@/services/session/identity";
import { writeConversation, type ConversationFields } from "../../dev/seed/chatWriters";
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
