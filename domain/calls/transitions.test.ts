import fc from "fast-check";
import { Failure } from "../failure";
import {
  findParticipant,
  getCallDurationSec,
  HEARTBEAT_TIMEOUT_MS,
  isCallActive,
  MAX_PARTICIPANT_COUNT,
  RING_TIMEOUT_MS,
  type Call,
} from "./call";
import {
  addParticipant,
  applyDecline,
  applyTimeouts,
  recordHeartbeat,
  removeParticipant,
} from "./transitions";

const USER_IDS = ["a", "b", "c", "d", "e", "f", "g", "h"];

function createParticipant(userId, lastSeenAt = 0) {
  return { userId, deviceId: `${userId}-phone`, publicKey: "", joinId: userId, lastSeenAt };
}

function createRingingCall(memberIds = USER_IDS): Call {
  return {
    id: "call",
    universityId: "northfield",
    conversationId: "flat",
    title: null,
    kind: "audio",
    callerId: "a",
    memberIds,
    ringingIds: memberIds.slice(1),
    participants: [createParticipant("a")],
    state: "ringing",
    outcome: null,
    startedAt: 0,
    ringDeadline: RING_TIMEOUT_MS,
    answeredAt: null,
    endedAt: null,
  };
}

function createLiveCall(joinedIds) {
  return joinedIds.reduce(
    (call, userId) => addParticipant(call, createParticipant(userId), 0),
    createRingingCall(),
  );
}

it("keeps ringing until the deadline", () => {
  expect(applyTimeouts(createRingingCall(), 44_999).state).toBe("ringing");
});

it("is missed after 45 s unanswered", () => {
  expect(applyTimeouts(createRingingCall(), 45_000).state).toBe("missed");
});

it("stops ringing the others of a live call at the deadline", () => {
  const call = applyTimeouts(createLiveCall(["b"]), RING_TIMEOUT_MS);
  expect(call).toMatchObject({ state: "live", ringingIds: [] });
});

it("stops ringing the others once the call is full", () => {
  expect(createLiveCall(["b", "c", "d", "e", "f"]).ringingIds).toEqual([]);
});

it("keeps a group call ringing after one member declines", () => {
  expect(applyDecline(createRingingCall(), "b", 0).state).toBe("ringing");
});

it("keeps a group call live when one of three leaves", () => {
  const call = createLiveCall(["b", "c"]);
  expect(removeParticipant(call, findParticipant(call, "a"), 1).state).toBe("live");
});

it("drops only the participant whose heartbeat stopped", () => {
  const call = ["a", "b"].reduce(
    (current, userId) => recordHeartbeat(current, findParticipant(current, userId), 50_000),
    createLiveCall(["b", "c"]),
  );
  const { participants } = applyTimeouts(call, HEARTBEAT_TIMEOUT_MS);
  expect(participants.map(({ userId }) => userId)).toEqual(["a", "b"]);
});

it("does not count the time after the last heartbeat as duration", () => {
  const liveCall = createLiveCall(["b"]);
  const call = recordHeartbeat(liveCall, findParticipant(liveCall, "a"), 30_000);
  expect(getCallDurationSec(applyTimeouts(call, 600_000))).toBe(30);
});

describe("any sequence of actions", () => {
  const actions = {
    join: (call, userId, now) => addParticipant(call, createParticipant(userId, now), now),
    leave: (call, userId, now) => removeParticipant(call, findParticipant(call, userId), now),
    heartbeat: (call, userId, now) => recordHeartbeat(call, findParticipant(call, userId), now),
    decline: applyDecline,
  };
  const stepArbitrary = fc.record({
    action: fc.constantFrom("join", "join", "join", "leave", "heartbeat", "decline"),
    userId: fc.constantFrom(...USER_IDS),
    delayMs: fc.nat(8000),
  });

  function assertForEachStep(assertStep) {
    const property = fc.property(fc.array(stepArbitrary, { size: "medium" }), (steps) => {
      let call = createRingingCall();
      let now = 0;
      for (const { action, userId, delayMs } of steps) {
        const previous = call;
        now += delayMs;
        try {
          call = actions[action](applyTimeouts(call, now), userId, now);
        } catch (error) {
          if (!(error instanceof Failure)) throw error;
        }
        assertStep(call, previous);
      }
    });
    fc.assert(property, { seed: 7 });
  }

  it("leaves a participant count that fits the state", () => {
    const countRanges = {
      ringing: [1, 1],
      live: [2, MAX_PARTICIPANT_COUNT],
      ended: [0, 0],
      missed: [0, 0],
    };
    assertForEachStep(({ state, participants }) => {
      expect(participants.length).toBeGreaterThanOrEqual(countRanges[state][0]);
      expect(participants.length).toBeLessThanOrEqual(countRanges[state][1]);
    });
  });

  it("never changes a call that is over", () => {
    assertForEachStep((call, previous) => {
      if (!isCallActive(previous)) expect(call).toBe(previous);
    });
  });
});
