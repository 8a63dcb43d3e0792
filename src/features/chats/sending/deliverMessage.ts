import {
  deleteField,
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import { shallow } from "zustand/vanilla/shallow";
import { isSuspended } from "@domain/accounts/account";
import {
  getPartnerId,
  listPublicKeys,
  selectMemberDevices,
  type Conversation,
} from "@domain/chats/conversation";
import { ENVELOPE_FIELD_NAMES, getMessageContext, getMessagePath } from "@domain/chats/message";
import { encodePayload, type MessageContent } from "@domain/chats/payload";
import { Failure } from "@domain/failure";
import { sealForDevices } from "@/services/crypto/sealing";
import { DeferredFailure, PermanentFailure } from "@/services/queue/queueTypes";
import type { Session } from "@/services/session/session";
import { getRemoteAccount } from "@/services/session/sharedDocuments";
import { PROVISIONAL_UPDATED_AT } from "../chatMessage";
import { fetchConversation, getConversationList } from "../conversations";
import { fetchMessage } from "../receiving/messageReader";
import { getMessageSync } from "../receiving/messageSync";
import { catchDenial } from "@/services/firebase/catchDenial";
import { receiveMessages } from "../receiving/receiveMessages";
import { getThread } from "../threads";

/** The server's times have microsecond precision. */
const TIME_STEP_MS = 0.001;

interface NewMessage {
  id: string;
  conversationId: string;
  content: MessageContent;
}

/** Resolves to false when the rules deny the write. */
async function isAccepted(write: Promise<void>): Promise<boolean> {
  return (await catchDenial(write)) !== null;
}

function hasRecipientDevice(conversation: Conversation, userId: string): boolean {
  const partnerId = getPartnerId(conversation, userId);
  return !partnerId || listPublicKeys(conversation.deviceKeys, partnerId).length > 0;
}

function hasSameRecipients(a: Conversation, b: Conversation): boolean {
  const getDeviceIds = ({ deviceKeys }: Conversation) => new Set(Object.keys(deviceKeys));
  return shallow(a.memberIds, b.memberIds) && shallow(getDeviceIds(a), getDeviceIds(b));
}

async function writeMessage(session: Session, conversation: Conversation, message: NewMessage) {
  const deviceKeys = selectMemberDevices(conversation, session.userId);
  if (!(session.deviceId in deviceKeys) || !hasRecipientDevice(conversation, session.userId)) {
    return false;
  }
  const { id, conversationId, content } = message;
  const context = getMessageContext({ id, conversationId, senderId: session.userId });
  const envelope = await sealForDevices(session, context, encodePayload(content), deviceKeys);
  return isAccepted(
    setDoc(doc(session.firestore, getMessagePath(conversationId, id)), {
      ...envelope,
      conversationId,
      senderId: session.userId,
      recipientIds: conversation.memberIds,
      kind: content.kind,
      sentAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    }),
  );
}

/** The reason that the sender may know. A block looks the same as a deleted account. */
async function explainRefusal(session: Session, conversation: Conversation): Promise<Failure> {
  const message = `conversationId ${conversation.id} refused the message`;
  const account = getRemoteAccount(session, session.userId).store.getState().value;
  if (account && isSuspended(account, Date.now())) return new Failure("suspended", message);
  if (conversation.isLocked) return new Failure("locked", message);

  const partnerId = getPartnerId(conversation, session.userId);
  if (!partnerId) return new Failure("forbidden", message);
  const partner = await catchDenial(getDocFromServer(doc(session.firestore, "users", partnerId)));
  if (!partner?.exists()) return new Failure("unreachable", message);
  if (!hasRecipientDevice(conversation, session.userId)) {
    return new DeferredFailure("noDevice", `userId ${partnerId} has no active device`);
  }
  const isFriendsOnly = partner.get("messagePolicy") === "friends";
  return new Failure(isFriendsOnly ? "friendsOnly" : "forbidden", message);
}

/** Shows an acknowledged message as sent until the listener brings the server's version. */
async function addProvisionalMessage(session: Session, message: NewMessage): Promise<void> {
  const thread = getThread(session, message.conversationId);
  await thread.loaded;
  const lastSentAt = thread.store.getState().messages.at(-1)?.sentAt ?? 0;
  const sentAt = Math.max(Date.now(), lastSentAt + TIME_STEP_MS);
  await receiveMessages(session, [
    { ...message, senderId: session.userId, sentAt, updatedAt: PROVISIONAL_UPDATED_AT },
  ]);
}

/** The rules also deny the repetition of a write whose acknowledgement was lost. */
async function isAlreadyStored(session: Session, { conversationId, id }: NewMessage) {
  const stored = await fetchMessage(session, conversationId, id);
  const { cursor } = getMessageSync(session).cursorStore.getState();
  if (stored && stored.updatedAt > cursor) await receiveMessages(session, [stored]);
  return stored !== null;
}

/** Encrypts and writes a message, again whenever its recipients turn out to have changed. Idempotent. */
export async function deliverMessage(session: Session, message: NewMessage): Promise<void> {
  const { conversationId } = message;
  let conversation =
    getConversationList(session).findById(conversationId) ??
    (await fetchConversation(session, conversationId));

  while (!conversation || !(await writeMessage(session, conversation, message))) {
    if (await isAlreadyStored(session, message)) return;
    const current = await fetchConversation(session, conversationId);
    if (!current) {
      throw new PermanentFailure(
        "notMember",
        `the user is not in conversationId ${conversationId}`,
      );
    }
    if (conversation && hasSameRecipients(conversation, current)) {
      throw await explainRefusal(session, current);
    }
    conversation = current;
  }
  await addProvisionalMessage(session, message);
}

/** Replaces one of the user's messages with a tombstone. Does nothing if it was never stored. */
export async function deliverTombstone(session: Session, conversationId: string, id: string) {
  const isWritten = await isAccepted(
    updateDoc(doc(session.firestore, getMessagePath(conversationId, id)), {
      ...Object.fromEntries(ENVELOPE_FIELD_NAMES.map((name) => [name, deleteField()])),
      kind: "deleted",
      deletedBy: "sender",
      updatedAt: serverTimestamp(),
    }),
  );
  if (!isWritten) {
    const stored = await fetchMessage(session, conversationId, id);
    if (stored && stored.content.kind !== "deleted") {
      throw new Failure("forbidden", `messageId ${id} cannot be deleted by this user`);
    }
  }

  // Hides the content until the listener brings the server's tombstone.
  const { messages } = getThread(session, conversationId).store.getState();
  const message = messages.find((item) => item.id === id && item.content.kind !== "deleted");
  if (!message) return;
  const content = { kind: "deleted", deletedBy: "sender" } as const;
  await receiveMessages(session, [
    { ...message, content, updatedAt: message.updatedAt + TIME_STEP_MS },
  ]);
}
