import { findParticipant, type Call } from "@domain/calls/call";
import { applyDecline, recordHeartbeat, removeParticipant } from "@domain/calls/transitions";
import type { CallerContext } from "../core/callables";
import { createRefusal } from "../core/refusal";
import {
  admitParticipant,
  createParticipant,
  findCallAccess,
  getCallAccess,
  hasBlockedParticipant,
} from "./callAccess";
import { listActiveCalls, queryCallsOf, updateCall } from "./callDocuments";

export interface Join {
  callId: string;
  joinId: string;
}

/** Like `updateCall`, and refuses a caller who is not in the call's `memberIds`. */
function updateOwnCall(
  callId: string,
  { account, now }: CallerContext,
  transition: (call: Call) => Call = (call) => call,
): Promise<Call> {
  return updateCall(callId, now, (call) => {
    if (call.memberIds.includes(account.id)) return transition(call);
    throw createRefusal("notFound", `callId ${callId} was not found`);
  });
}

/** A user takes part in one call at a time. Null leaves them all. */
export async function leaveOtherCalls(userId: string, keptCallId: string | null, now: number) {
  const activeCalls = await listActiveCalls(queryCallsOf(userId));
  const otherCalls = activeCalls.filter(
    (call) => call.id !== keptCallId && findParticipant(call, userId),
  );
  for (const { id } of otherCalls) {
    await updateCall(id, now, (call) =>
      removeParticipant(call, findParticipant(call, userId), now),
    );
  }
}

export async function answerCall(callId: string, context: CallerContext): Promise<Join> {
  const { account, now } = context;
  // A transaction of its own, so that a passed deadline is stored even if the answer is refused.
  const { conversationId } = await updateOwnCall(callId, context);
  const access = await getCallAccess(account.id, conversationId);
  const participant = createParticipant(access, context);
  await updateCall(callId, now, (call) => admitParticipant(call, access, participant, now));
  await leaveOtherCalls(account.id, callId, now);
  return { callId, joinId: participant.joinId };
}

export async function declineCall(callId: string, context: CallerContext): Promise<void> {
  const { account, now } = context;
  await updateOwnCall(callId, context, (call) => applyDecline(call, account.id, now));
}

export async function leaveCall({ callId, joinId }: Join, context: CallerContext): Promise<void> {
  await updateOwnCall(callId, context, (call) => {
    const participant = findParticipant(call, context.account.id);
    if (participant?.joinId !== joinId) return call;
    return removeParticipant(call, participant, context.now);
  });
}

/** Also removes a participant whom a block, a lock or a change of members now excludes. */
export async function refreshCall(callId: string, context: CallerContext): Promise<Call> {
  const { account, deviceId, now } = context;
  const call = await updateOwnCall(callId, context, (currentCall) => {
    const participant = findParticipant(currentCall, account.id);
    if (participant?.deviceId !== deviceId) return currentCall;
    return recordHeartbeat(currentCall, participant, now);
  });
  if (!findParticipant(call, account.id)) return call;

  const access = await findCallAccess(account.id, call.conversationId);
  if (access && !hasBlockedParticipant(call, access)) return call;
  return updateCall(callId, now, (currentCall) =>
    removeParticipant(currentCall, findParticipant(currentCall, account.id), now),
  );
}
