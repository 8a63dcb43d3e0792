import { Timestamp } from "firebase-admin/firestore";
import { conversationSchema, type Conversation } from "@domain/chats/conversation";
import { getMessageContext, getMessagePath } from "@domain/chats/message";
import { encodePayload, type MessageContent } from "@domain/chats/payload";
import type { SystemEvent } from "@domain/chats/systemEvent";
import { parseDocument } from "@domain/documents";
import { getPairId } from "@domain/friends/relationship";
import { createId } from "@/services/crypto/createId";
import { createEnvelope } from "@/services/crypto/envelope";
import { createKeyring, type Keyring } from "@/services/crypto/keyring";
import type { Identity } from "@/services/session/identity";
import { firestore } from "../../functions/src/core/firebase";

const keyrings = new Map<string, Keyring>();

export function getKeyring(identity: Identity): Keyring {
  const keyring = keyrings.get(identity.deviceId) ?? createKeyring(identity);
  keyrings.set(identity.deviceId, keyring);
  return keyring;
}

export type ConversationFields = Partial<Omit<Conversation, "memberIds" | "deviceKeys">>;

/** Direct by default. List a user once for each device. The first one is a group's or plan's admin. */
export async function writeConversation(
  devices: [Identity, ...Identity[]],
  overrides: ConversationFields = {},
): Promise<Conversation> {
  const [{ userId: creatorId, universityId }] = devices;
  const memberIds = [...new Set(devices.map(({ userId }) => userId))];
  const { type = "direct" } = overrides;
  const conversation: Conversation = {
    id: type === "direct" ? getPairId(creatorId, memberIds[1] ?? "") : createId(),
    universityId,
    type,
    title: null,
    memberIds,
    adminIds: type === "direct" ? [] : [creatorId],
    planId: null,
    deviceKeys: Object.fromEntries(
      devices.map(({ deviceId, userId, publicKey }) => [deviceId, { userId, publicKey }]),
    ),
    isLocked: false,
    createdAt: Date.now(),
    ...overrides,
  };
  const { id, createdAt, ...fields } = conversation;
  await firestore
    .doc(`conversations/${id}`)
    .set({ ...fields, createdAt: Timestamp.fromMillis(createdAt) });
  return conversation;
}

export async function readConversation(conversationId: string): Promise<Conversation> {
  const snapshot = await firestore.doc(`conversations/${conversationId}`).get();
  return parseDocument(conversationSchema, snapshot);
}

/** The fields of a message that the app would write, without its two times. */
export function createMessageFields(
  conversation: Conversation,
  sender: Identity,
  id: string,
  content: MessageContent,
  plaintext = encodePayload(content),
) {
  const header = { conversationId: conversation.id, senderId: sender.userId };
  const context = getMessageContext({ ...header, id });
  return {
    ...header,
    ...createEnvelope(getKeyring(sender), context, plaintext, conversation.deviceKeys),
    kind: content.kind,
    recipientIds: conversation.memberIds,
  };
}

interface MessageOptions {
  id?: string;
  sentAt?: number;
}

export async function writeMessageFields(
  fields: { conversationId: string },
  { id = createId(), sentAt = Date.now() }: MessageOptions,
): Promise<string> {
  const time = Timestamp.fromMillis(sentAt);
  await firestore
    .doc(getMessagePath(fields.conversationId, id))
    .set({ ...fields, sentAt: time, updatedAt: time });
  return id;
}

/** Encrypts `content`, or a plain text, as `sender`'s device would. Resolves to the message id. */
export function writeMessage(
  conversation: Conversation,
  sender: Identity,
  content: MessageContent | string,
  { id = createId(), sentAt }: MessageOptions = {},
): Promise<string> {
  const fullContent: MessageContent =
    typeof content === "string" ? { kind: "text", text: content } : content;
  const fields = createMessageFields(conversation, sender, id, fullContent);
  return writeMessageFields(fields, { id, sentAt });
}

export function writeSystemMessage(
  { id: conversationId, memberIds: recipientIds }: Conversation,
  senderId: string,
  event: SystemEvent,
  options: MessageOptions = {},
): Promise<string> {
  const fields = { conversationId, recipientIds, senderId, event, kind: "system" };
  return writeMessageFields(fields, options);
}

/** Marks the messages up to `readAt` as read by `userId`, and those up to `deliveredAt` as delivered. */
export async function writeReceipt(
  conversationId: string,
  userId: string,
  readAt: number,
  deliveredAt = readAt,
): Promise<void> {
  await firestore.doc(`conversations/${conversationId}/receipts/${userId}`).set({
    conversationId,
    userId,
    deliveredAt: Timestamp.fromMillis(deliveredAt),
    readAt: Timestamp.fromMillis(readAt),
  });
}
