import { isSuspended } from "@domain/accounts/account";
import type { Call } from "@domain/calls/call";
import { isEncryptedMessage, type Message } from "@domain/chats/message";
import { getConversationReference } from "../chats/conversations";
import { findAccount } from "../core/accounts";
import { firestore } from "../core/firebase";
import { filterRecipientIds, notifyUsers } from "./notifyUsers";
import type { PushSender } from "./PushSender";
import { listDeviceTokens } from "./pushTokens";
import { sendPushes } from "./sendPushes";

async function findConversationTitle(conversationId: string): Promise<string | null> {
  const reference = getConversationReference(conversationId);
  const [conversation] = await firestore.getAll(reference, { fieldMask: ["title"] });
  return conversation?.get("title") ?? null;
}

function describeMessage({ id, conversationId, senderId, recipientIds }: Message) {
  return {
    id,
    targetId: conversationId,
    actorId: senderId,
    recipientIds: recipientIds.filter((userId) => userId !== senderId),
  };
}

/** This runs for every message, so it reads the tokens first and nothing for users without one. */
async function pushMessage(sender: PushSender, message: Message): Promise<void> {
  const event = { ...describeMessage(message), type: "message" } as const;
  const deviceTokens = await listDeviceTokens(event.recipientIds);
  if (deviceTokens.length === 0) return;
  const [userIds, subject] = await Promise.all([
    filterRecipientIds(event, [...new Set(deviceTokens.map(({ userId }) => userId))]),
    findConversationTitle(message.conversationId),
  ]);
  const allowedTokens = deviceTokens.filter(({ userId }) => userIds.includes(userId));
  await sendPushes(sender, { ...event, subject }, allowedTokens);
}

function isMissedCall(message: Message): boolean {
  return (
    message.kind === "system" && message.event.type === "call" && message.event.outcome === "missed"
  );
}

export async function notifyOfMessage(sender: PushSender | null, message: Message): Promise<void> {
  if (isMissedCall(message)) {
    const subject = await findConversationTitle(message.conversationId);
    await notifyUsers(sender, { ...describeMessage(message), type: "missedCall", subject });
  } else if (sender && isEncryptedMessage(message) && message.kind !== "reaction") {
    await pushMessage(sender, message);
  }
}

/** A suspended user cannot answer, so their phone does not ring. */
export async function notifyOfCall(sender: PushSender | null, call: Call, now: number) {
  if (!sender || now >= call.ringDeadline) return;
  const accounts = await Promise.all(call.ringingIds.map(findAccount));
  await notifyUsers(sender, {
    id: call.id,
    type: "call",
    targetId: call.conversationId,
    actorId: call.callerId,
    subject: call.title,
    recipientIds: accounts.flatMap((account) =>
      account && !isSuspended(account, now) ? [account.id] : [],
    ),
  });
}
