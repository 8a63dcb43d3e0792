import { Failure } from "../failure";
import {
  findParticipant,
  HEARTBEAT_TIMEOUT_MS,
  isCallActive,
  MAX_PARTICIPANT_COUNT,
  type Call,
  type CallOutcome,
  type Participant,
} from "./call";

// Each function returns its `call` argument itself when nothing changes.

export function endCall(call: Call, outcome: CallOutcome, endedAt: number): Call {
  const state = outcome === "missed" || outcome === "busy" ? "missed" : "ended";
  return { ...call, state, outcome, endedAt, participants: [], ringingIds: [] };
}

function removeParticipants(call: Call, removed: Participant[], leftAt: number): Call {
  if (removed.length === 0) return call;
  if (call.state === "ringing") return endCall(call, "missed", leftAt);
  const participants = call.participants.filter((participant) => !removed.includes(participant));
  return participants.length < 2 ? endCall(call, "completed", leftAt) : { ...call, participants };
}

/** Applies the ring deadline and the heartbeat timeout. */
export function applyTimeouts(call: Call, now: number): Call {
  if (!isCallActive(call)) return call;
  if (now < call.ringDeadline) return call;
  if (call.state === "ringing") return endCall(call, "missed", call.ringDeadline);

  const timedOut = call.participants.filter(
    ({ lastSeenAt }) => now - lastSeenAt >= HEARTBEAT_TIMEOUT_MS,
  );
  const leftAt = Math.max(call.answeredAt ?? 0, ...timedOut.map(({ lastSeenAt }) => lastSeenAt));
  const remainingCall = removeParticipants(call, timedOut, leftAt);
  return remainingCall.ringingIds.length > 0 ? { ...remainingCall, ringingIds: [] } : remainingCall;
}

/** Throws a `Failure` when the call is over or full, or the user takes part on another device. */
export function addParticipant(call: Call, participant: Participant, now: number): Call {
  const { userId, deviceId } = participant;
  if (!isCallActive(call)) throw new Failure("callOver", `call ${call.id} is ${call.state}`);
  const previous = findParticipant(call, userId);
  if (previous && previous.deviceId !== deviceId) {
    throw new Failure("answeredElsewhere", `userId ${userId} takes part on another device`);
  }
  const participants = [...call.participants.filter((other) => other !== previous), participant];
  if (participants.length > MAX_PARTICIPANT_COUNT) {
    throw new Failure("callFull", `a call has at most ${MAX_PARTICIPANT_COUNT} participants`);
  }
  const isFull = participants.length === MAX_PARTICIPANT_COUNT;
  return {
    ...call,
    ...(participants.length > 1 && { state: "live", answeredAt: call.answeredAt ?? now }),
    participants,
    memberIds: [...new Set([...call.memberIds, userId])],
    ringingIds: isFull ? [] : call.ringingIds.filter((ringingId) => ringingId !== userId),
  };
}

export function removeParticipant(call: Call, participant: Participant | undefined, now: number) {
  return removeParticipants(call, participant ? [participant] : [], now);
}

/** Changes nothing once another of the user's devices has answered. */
export function applyDecline(call: Call, userId: string, now: number): Call {
  if (!call.ringingIds.includes(userId)) return call;
  const ringingIds = call.ringingIds.filter((ringingId) => ringingId !== userId);
  if (call.state === "ringing" && ringingIds.length === 0) return endCall(call, "declined", now);
  return { ...call, ringingIds };
}

export function recordHeartbeat(call: Call, participant: Participant | undefined, now: number) {
  if (!participant) return call;
  const participants = call.participants.map((other) =>
    other === participant ? { ...participant, lastSeenAt: now } : other,
  );
  return { ...call, participants };
}
