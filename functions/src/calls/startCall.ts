import {
  findParticipant,
  isCallActive,
  RING_TIMEOUT_MS,
  type Call,
  type CallKind,
  type Participant,
} from "@domain/calls/call";
import { applyTimeouts, endCall } from "@domain/calls/transitions";
import { getPartnerId } from "@domain/chats/conversation";
import { listUnmutedUserIds } from "../chats/mutes";
import type { CallerContext } from "../core/callables";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";
import { getReachableUser } from "../core/relationships";
import { admitParticipant, createParticipant, getCallAccess, type CallAccess } from "./callAccess";
import {
  calls,
  findCall,
  getCallExpiry,
  latestCalls,
  listActiveCalls,
  queryCallsOf,
  saveCall,
  updateCall,
} from "./callDocuments";
import { leaveOtherCalls, type Join } from "./participation";

async function isBusy(userId: string, conversationId: string, now: number): Promise<boolean> {
  const activeCalls = await listActiveCalls(queryCallsOf(userId));
  return activeCalls.some(
    (call) =>
      call.conversationId !== conversationId && findParticipant(applyTimeouts(call, now), userId),
  );
}

/** The call to store if the conversation has none. It is already over when the callee is busy. */
async function createCall(
  { conversation, blockedIds }: CallAccess,
  kind: CallKind,
  caller: Participant,
  now: number,
): Promise<Call> {
  const partnerId = getPartnerId(conversation, caller.userId);
  const calleeIds = conversation.memberIds.filter(
    (userId) => userId !== caller.userId && !blockedIds.has(userId),
  );
  if (calleeIds.length === 0) {
    throw createRefusal("nobodyToCall", `conversation ${conversation.id} has no other member`);
  }
  const call: Call = {
    id: calls.doc().id,
    universityId: conversation.universityId,
    conversationId: conversation.id,
    title: conversation.title,
    kind,
    callerId: caller.userId,
    memberIds: [caller.userId, ...calleeIds],
    // Someone who muted a group is not rung, and can still join.
    ringingIds: partnerId ? calleeIds : await listUnmutedUserIds(conversation.id, calleeIds),
    participants: [caller],
    state: "ringing",
    outcome: null,
    startedAt: now,
    ringDeadline: now + RING_TIMEOUT_MS,
    answeredAt: null,
    endedAt: null,
  };
  const isPartnerBusy = partnerId !== null && (await isBusy(partnerId, conversation.id, now));
  return isPartnerBusy ? endCall(call, "busy", now) : call;
}

export async function startCall(
  { conversationId, kind }: { conversationId: string; kind: CallKind },
  context: CallerContext,
): Promise<Join> {
  const { account, now } = context;
  const access = await getCallAccess(account.id, conversationId);
  const partnerId = getPartnerId(access.conversation, account.id);
  if (partnerId) await getReachableUser(account, partnerId);
  const caller = createParticipant(access, context);
  const newCall = await createCall(access, kind, caller, now);

  // Simultaneous callers conflict on this document, so the later one finds the earlier one's call.
  const latestCallPointer = latestCalls.doc(conversationId);
  const { callId, previousCallId } = await firestore.runTransaction(async (transaction) => {
    const latestCallId: string | undefined = (await transaction.get(latestCallPointer)).get(
      "callId",
    );
    const storedCall = latestCallId ? await findCall(transaction, latestCallId) : null;
    const latestCall = storedCall && applyTimeouts(storedCall, now);
    if (latestCall && isCallActive(latestCall)) {
      await saveCall(transaction, admitParticipant(latestCall, access, caller, now));
      return { callId: latestCall.id };
    }
    await saveCall(transaction, newCall);
    transaction.set(latestCallPointer, { callId: newCall.id, expiresAt: getCallExpiry(newCall) });
    return { callId: newCall.id, previousCallId: latestCall === storedCall ? null : latestCallId };
  });

  if (previousCallId) await updateCall(previousCallId, now);
  await leaveOtherCalls(account.id, callId, now);
  return { callId, joinId: caller.joinId };
}
