import { doc, getDocFromServer, type DocumentSnapshot } from "firebase/firestore";
import {
  getMessageContext,
  getMessagePath,
  isEncryptedMessage,
  messageHeaderSchema,
  messageSchema,
  type Message,
} from "@domain/chats/message";
import { decodePayload } from "@domain/chats/payload";
import { parseDocument } from "@domain/documents";
import { encodeBase64 } from "@domain/encoding";
import { Failure } from "@domain/failure";
import { yieldToEventLoop } from "@/services/crypto/keyring";
import { openContentKey, openSealed } from "@/services/crypto/sealing";
import type { Session } from "@/services/session/session";
import type { ChatContent, ChatMessage } from "../chatMessage";
import { recordKeyObservations, type KeyObservation } from "../knownKeys";
import { catchDenial } from "@/services/firebase/catchDenial";

/** How long decryption may hold the JS thread before input and rendering get a turn. */
const SLICE_DURATION_MS = 12;

const INVALID_CONTENT: ChatContent = { kind: "unreadable", reason: "invalid" };

async function decryptMessage(session: Session, message: Message): Promise<ChatContent> {
  if (message.kind === "system") return { kind: "system", event: message.event };
  if (message.kind === "deleted") return { kind: "deleted", deletedBy: message.deletedBy };
  if (!(session.deviceId in message.wrappedKeys)) {
    return { kind: "unreadable", reason: "notForDevice" };
  }
  const plaintext = await openSealed(session, getMessageContext(message), message);
  const content = plaintext && decodePayload(plaintext);
  return content?.kind === message.kind ? content : INVALID_CONTENT;
}

function listKeyObservations(message: Message): KeyObservation[] {
  const observation = { userId: message.senderId, time: message.sentAt };
  if (isEncryptedMessage(message)) {
    return [{ ...observation, source: "message", publicKeys: [message.senderPublicKey] }];
  }
  if (message.kind === "system" && message.event.type === "keyChanged") {
    return [{ ...observation, source: "announcement", publicKeys: message.event.publicKeys }];
  }
  return [];
}

/** Decrypts stored messages. One that cannot be parsed or opened gets `unreadable` content. */
export async function readMessages(
  session: Session,
  snapshots: DocumentSnapshot[],
): Promise<ChatMessage[]> {
  const messages: ChatMessage[] = [];
  const observations: KeyObservation[] = [];
  let sliceStartTime = performance.now();

  for (const snapshot of snapshots) {
    const data = { ...snapshot.data(), id: snapshot.id };
    const message = messageSchema.safeParse(data).data;
    const header = message ?? messageHeaderSchema.safeParse(data).data;
    if (!header || header.sentAt < session.linkedAt) continue;

    const { id, conversationId, senderId, sentAt, updatedAt } = header;
    const content = message ? await decryptMessage(session, message) : INVALID_CONTENT;
    messages.push({ id, conversationId, senderId, sentAt, updatedAt, content });
    if (message) observations.push(...listKeyObservations(message));

    if (performance.now() - sliceStartTime > SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartTime = performance.now();
    }
  }
  await recordKeyObservations(session, observations);
  return messages;
}

function fetchSnapshot(session: Session, conversationId: string, messageId: string) {
  const reference = doc(session.firestore, getMessagePath(conversationId, messageId));
  return catchDenial(getDocFromServer(reference));
}

/** Resolves to null when the message does not exist or is not for this user and device. */
export async function fetchMessage(session: Session, conversationId: string, messageId: string) {
  const snapshot = await fetchSnapshot(session, conversationId, messageId);
  const [message] = await readMessages(session, snapshot ? [snapshot] : []);
  return message ?? null;
}

/** The base64 key of that one message, for a report. Rejects with `notFound` if it has none. */
export async function getMessageContentKey(
  session: Session,
  conversationId: string,
  messageId: string,
): Promise<string> {
  const snapshot = await fetchSnapshot(session, conversationId, messageId);
  const message = snapshot && parseDocument(messageSchema, snapshot);
  const contentKey =
    message &&
    isEncryptedMessage(message) &&
    (await openContentKey(session, getMessageContext(message), message));
  if (!contentKey) throw new Failure("notFound", `messageId ${messageId} has no readable content`);
  return encodeBase64(contentKey);
}
