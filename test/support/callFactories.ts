import { Timestamp } from "firebase-admin/firestore";
import { callSchema, RING_TIMEOUT_MS, type Call, type Participant } from "@domain/calls/call";
import type { Conversation } from "@domain/chats/conversation";
import { parseDocument } from "@domain/documents";
import type { Identity } from "@/services/session/identity";
import { calls, toCallDocument } from "../../functions/src/calls/callDocuments";
import { firestore } from "../../functions/src/core/firebase";
import { listStoredMessages } from "./chatFactories";
import { createTestId } from "./factories";

function createTestParticipant({ userId, deviceId, publicKey }: Identity): Participant {
  return { userId, deviceId, publicKey, joinId: `join-${deviceId}`, lastSeenAt: Date.now() };
}

/** Stores a call that the first of `devices` started. It is live when there are several. */
export async function createTestCall(
  conversation: Conversation,
  devices: [Identity, ...Identity[]],
  overrides: Partial<Call> = {},
): Promise<Call> {
  const now = Date.now();
  const isLive = devices.length > 1;
  const call: Call = {
    id: createTestId(),
    universityId: conversation.universityId,
    conversationId: conversation.id,
    title: conversation.title,
    kind: "audio",
    callerId: devices[0].userId,
    memberIds: conversation.memberIds,
    ringingIds: conversation.memberIds.filter((id) => !devices.some(({ userId }) => userId === id)),
    participants: devices.map(createTestParticipant),
    state: isLive ? "live" : "ringing",
    outcome: null,
    startedAt: now,
    ringDeadline: now + RING_TIMEOUT_MS,
    answeredAt: isLive ? now : null,
    endedAt: null,
    ...overrides,
  };
  await firestore
    .batch()
    .set(calls.doc(call.id), toCallDocument(call))
    .set(firestore.doc(`latestCalls/${conversation.id}`), { callId: call.id })
    .commit();
  return call;
}

/** The conversation's latest call. Rejects if it has none. */
export async function readLatestCall(conversationId: string): Promise<Call> {
  const pointer = await firestore.doc(`latestCalls/${conversationId}`).get();
  return parseDocument(callSchema, await calls.doc(pointer.get("callId")).get());
}

/** Has the effect of waiting until the call's ring deadline. */
export async function moveRingDeadlineToNow(callId: string): Promise<void> {
  await calls.doc(callId).update({ ringDeadline: Timestamp.now() });
}

export async function listCallEvents(conversationId: string) {
  const messages = await listStoredMessages(conversationId);
  return messages.flatMap((message) =>
    message.kind === "system" && message.event.type === "call" ? [message.event] : [],
  );
}
