import { Timestamp, type Query, type Transaction } from "firebase-admin/firestore";
import { callSchema, getCallDurationSec, type Call, type CallOutcome } from "@domain/calls/call";
import { applyTimeouts } from "@domain/calls/transitions";
import { parseDocument, parseOptionalDocument } from "@domain/documents";
import { DAY_MS } from "@domain/time";
import { findConversation } from "../chats/conversations";
import { postSystemMessage } from "../chats/messages";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";

const CALL_RETENTION_MS = 7 * DAY_MS;

const CHAT_OUTCOMES = {
  completed: "ended",
  missed: "missed",
  busy: "missed",
  declined: "declined",
} as const satisfies Record<CallOutcome, string>;

export const calls = firestore.collection("calls");
/** `latestCalls/{conversationId}` holds the `callId` of the conversation's latest call. */
export const latestCalls = firestore.collection("latestCalls");

export function getCallExpiry(call: Call): Timestamp {
  return Timestamp.fromMillis(call.startedAt + CALL_RETENTION_MS);
}

export function toCallDocument(call: Call) {
  const { id, participants, startedAt, ringDeadline, answeredAt, endedAt, ...fields } = call;
  return {
    ...fields,
    participants: participants.map((participant) => ({
      ...participant,
      lastSeenAt: Timestamp.fromMillis(participant.lastSeenAt),
    })),
    // The rule for signals needs this, since rules cannot search a list of maps.
    deviceIds: Object.fromEntries(participants.map(({ userId, deviceId }) => [userId, deviceId])),
    startedAt: Timestamp.fromMillis(startedAt),
    ringDeadline: Timestamp.fromMillis(ringDeadline),
    answeredAt: answeredAt === null ? null : Timestamp.fromMillis(answeredAt),
    endedAt: endedAt === null ? null : Timestamp.fromMillis(endedAt),
    expiresAt: getCallExpiry(call),
  };
}

export async function findCall(transaction: Transaction, callId: string): Promise<Call | null> {
  return parseOptionalDocument(callSchema, await transaction.get(calls.doc(callId)));
}

/** Writes a changed call, and its outcome to the chat if it is over. It reads and then writes. */
export async function saveCall(transaction: Transaction, call: Call): Promise<void> {
  if (call.outcome !== null) {
    const conversation = await findConversation(transaction, call.conversationId);
    const event = {
      type: "call",
      callKind: call.kind,
      outcome: CHAT_OUTCOMES[call.outcome],
      durationSec: call.outcome === "completed" ? getCallDurationSec(call) : null,
    } as const;
    const message = { id: `call-${call.id}`, senderId: call.callerId, event };
    if (conversation) postSystemMessage(transaction, conversation, message);
  }
  transaction.set(calls.doc(call.id), toCallDocument(call));
}

/** Applies the timeouts and then `transition` in one transaction, and resolves to the result. */
export function updateCall(
  callId: string,
  now: number,
  transition: (call: Call) => Call = (call) => call,
): Promise<Call> {
  return firestore.runTransaction(async (transaction) => {
    const storedCall = await findCall(transaction, callId);
    if (!storedCall) throw createRefusal("notFound", `callId ${callId} was not found`);
    const call = transition(applyTimeouts(storedCall, now));
    if (call !== storedCall) await saveCall(transaction, call);
    return call;
  });
}

/** The calls of `query` that are stored as ringing or live. Some may have timed out. */
export async function listActiveCalls(query: Query): Promise<Call[]> {
  const snapshot = await query.where("state", "in", ["ringing", "live"]).get();
  return snapshot.docs.map((document) => parseDocument(callSchema, document));
}

export function queryCallsOf(userId: string): Query {
  return calls.where("memberIds", "array-contains", userId);
}
