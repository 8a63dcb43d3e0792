import { HEARTBEAT_TIMEOUT_MS } from "@domain/calls/call";
import { createCallsFunctions } from "../../functions/src/calls";
import { closeTimedOutCalls } from "../../functions/src/calls/closeTimedOutCalls";
import { purgeCallsData } from "../../functions/src/calls/purge";
import { createTurnIceServerProvider } from "../../functions/src/calls/turnIceServerProvider";
import { firestore } from "../../functions/src/core/firebase";
import {
  createTestCall,
  listCallEvents,
  moveRingDeadlineToNow,
  readLatestCall,
} from "../support/callFactories";
import {
  createTestConversation,
  createTestDirectChat,
  createTestGroup,
} from "../support/chatFactories";
import { matchRefusal, runCallable } from "../support/clients";
import {
  createTestBlock,
  createTestCampus,
  createTestDevice,
  createTestFriendship,
  createTestUser,
  suspendTestUser,
} from "../support/factories";

const urls = ["turn:turn.northfield.example"];
const functions = createCallsFunctions({
  iceServerProvider: createTurnIceServerProvider({ urls, sharedSecret: "secret" }),
});

const startCall = (user, { id }) =>
  runCallable(functions.startCall, user, { conversationId: id, kind: "audio" });
const answerCall = (user, { id }) => runCallable(functions.answerCall, user, { callId: id });
const declineCall = (user, { id }) => runCallable(functions.declineCall, user, { callId: id });
const refreshCall = (user, { id }) => runCallable(functions.refreshCall, user, { callId: id });
const leaveCall = (user, { id }, joinId = `join-${user.deviceId}`) =>
  runCallable(functions.leaveCall, user, { callId: id, joinId });

const expectRefusal = (request, reason) =>
  expect(request).rejects.toMatchObject(matchRefusal(reason));

async function createRingingCall() {
  const chat = await createTestDirectChat();
  return { ...chat, call: await createTestCall(chat.conversation, [chat.maya]) };
}

async function createLiveCall() {
  const chat = await createTestDirectChat();
  return { ...chat, call: await createTestCall(chat.conversation, [chat.maya, chat.tomas]) };
}

async function createGroupChat() {
  const campus = await createTestCampus();
  return { ...campus, group: await createTestGroup([campus.maya, campus.tomas, campus.priya]) };
}

describe("startCall", () => {
  it("rings the other member for 45 s", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    await startCall(maya, conversation);
    const call = await readLatestCall(conversation.id);
    expect(call).toMatchObject({
      state: "ringing",
      ringingIds: [tomas.userId],
      ringDeadline: call.startedAt + 45_000,
    });
  });

  it("returns ICE servers with the caller's credentials", async () => {
    const { maya, conversation } = await createTestDirectChat();
    const { iceServers } = await startCall(maya, conversation);
    expect(iceServers).toMatchObject([{ urls, username: expect.stringContaining(maya.userId) }]);
  });

  it("connects two people who call each other at once", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    const [first, second] = await Promise.all([
      startCall(maya, conversation),
      startCall(tomas, conversation),
    ]);
    expect(second.callId).toBe(first.callId);
    expect((await readLatestCall(conversation.id)).state).toBe("live");
  });

  it("ends as busy when the callee is on another call", async () => {
    const { tomas, priya } = await createLiveCall();
    const conversation = await createTestConversation([priya, tomas]);
    await startCall(priya, conversation);
    expect(await readLatestCall(conversation.id)).toMatchObject({
      outcome: "busy",
      ringingIds: [],
    });
  });

  it("takes the caller out of their other call", async () => {
    const { maya, priya, conversation } = await createLiveCall();
    await startCall(maya, await createTestConversation([maya, priya]));
    expect((await readLatestCall(conversation.id)).state).toBe("ended");
  });

  it("records a timed-out call as missed and starts a new one", async () => {
    const { tomas, conversation, call } = await createRingingCall();
    await moveRingDeadlineToNow(call.id);
    const { callId } = await startCall(tomas, conversation);
    expect(callId).not.toBe(call.id);
    expect(await listCallEvents(conversation.id)).toMatchObject([{ outcome: "missed" }]);
  });

  const acceptOnlyFriends = ({ tomas }) =>
    firestore.doc(`users/${tomas.userId}`).update({ messagePolicy: "friends" });
  const lockChat = ({ conversation }) =>
    firestore.doc(`conversations/${conversation.id}`).update({ isLocked: true });

  it.each([
    ["a caller who is blocked", "notFound", ({ maya, tomas }) => createTestBlock(tomas, maya)],
    ["a caller who blocked", "notFound", ({ maya, tomas }) => createTestBlock(maya, tomas)],
    ["a suspended caller", "suspended", ({ maya }) => suspendTestUser(maya)],
    ["a caller whom messagePolicy excludes", "friendsOnly", acceptOnlyFriends],
    ["a locked chat", "notFound", lockChat],
  ])("refuses %s", async (_, reason, arrange) => {
    const chat = await createTestDirectChat();
    await arrange(chat);
    await expectRefusal(startCall(chat.maya, chat.conversation), reason);
  });

  it("lets a friend call someone who accepts only friends", async () => {
    const chat = await createTestDirectChat();
    await Promise.all([acceptOnlyFriends(chat), createTestFriendship(chat.maya, chat.tomas)]);
    await startCall(chat.maya, chat.conversation);
    expect((await readLatestCall(chat.conversation.id)).state).toBe("ringing");
  });

  it("refuses someone outside the conversation", async () => {
    const { priya, conversation } = await createTestDirectChat();
    await expectRefusal(startCall(priya, conversation), "notFound");
  });
});

describe("answering", () => {
  it("stays live when the callee's other device declines just after", async () => {
    const { maya, tomas } = await createTestCampus();
    const tablet = await createTestDevice(tomas);
    const conversation = await createTestConversation([maya, tomas, tablet]);
    const call = await createTestCall(conversation, [maya]);
    await answerCall(tomas, call);
    await declineCall(tablet, call);
    expect(await readLatestCall(conversation.id)).toMatchObject({ state: "live", ringingIds: [] });
  });

  it("refuses a second device of the same callee", async () => {
    const { maya, tomas } = await createTestCampus();
    const tablet = await createTestDevice(tomas);
    const conversation = await createTestConversation([maya, tomas, tablet]);
    const call = await createTestCall(conversation, [maya, tomas]);
    await expectRefusal(answerCall(tablet, call), "answeredElsewhere");
  });

  it("refuses an answer after the deadline", async () => {
    const { tomas, call } = await createRingingCall();
    await moveRingDeadlineToNow(call.id);
    await expectRefusal(answerCall(tomas, call), "callOver");
  });

  it("refuses a suspended callee", async () => {
    const { tomas, call } = await createRingingCall();
    await suspendTestUser(tomas);
    await expectRefusal(answerCall(tomas, call), "suspended");
  });

  it.each([
    ["answerCall", answerCall],
    ["declineCall", declineCall],
    ["leaveCall", leaveCall],
    ["refreshCall", refreshCall],
  ])("%s refuses someone outside the call", async (_, sendRequest) => {
    const { priya, call } = await createRingingCall();
    await expectRefusal(sendRequest(priya, call), "notFound");
  });
});

describe("ending", () => {
  it("tells the chat of a declined call", async () => {
    const { tomas, conversation, call } = await createRingingCall();
    await declineCall(tomas, call);
    expect(await listCallEvents(conversation.id)).toMatchObject([{ outcome: "declined" }]);
  });

  it("is missed when the caller hangs up first", async () => {
    const { maya, conversation, call } = await createRingingCall();
    await leaveCall(maya, call);
    expect(await listCallEvents(conversation.id)).toMatchObject([{ outcome: "missed" }]);
  });

  it("tells the chat the duration once when both hang up", async () => {
    const { maya, tomas, conversation, call } = await createLiveCall();
    await leaveCall(maya, call);
    await leaveCall(tomas, call);
    expect(await listCallEvents(conversation.id)).toMatchObject([
      { outcome: "ended", durationSec: expect.any(Number) },
    ]);
  });

  it("ignores a hang-up of an earlier join", async () => {
    const { maya, conversation, call } = await createLiveCall();
    await leaveCall(maya, call, "earlier-join");
    expect((await readLatestCall(conversation.id)).state).toBe("live");
  });

  it("ends at the next heartbeat after a block", async () => {
    const { maya, tomas, conversation, call } = await createLiveCall();
    await createTestBlock(tomas, maya);
    await refreshCall(maya, call);
    expect((await readLatestCall(conversation.id)).state).toBe("ended");
  });

  it("is closed as missed by the job when the caller's app died", async () => {
    const { university, conversation, call } = await createRingingCall();
    await closeTimedOutCalls(university.id, call.ringDeadline);
    expect(await listCallEvents(conversation.id)).toMatchObject([{ outcome: "missed" }]);
  });

  it("is closed by the job when every participant vanished", async () => {
    const { university, conversation } = await createLiveCall();
    await closeTimedOutCalls(university.id, Date.now() + HEARTBEAT_TIMEOUT_MS);
    expect((await readLatestCall(conversation.id)).state).toBe("ended");
  });

  it("is kept by the job while heartbeats arrive", async () => {
    const { university, maya, tomas, conversation, call } = await createLiveCall();
    const timeoutAt = Date.now() + HEARTBEAT_TIMEOUT_MS - 1;
    await refreshCall(maya, call);
    await refreshCall(tomas, call);
    await closeTimedOutCalls(university.id, timeoutAt);
    expect((await readLatestCall(conversation.id)).state).toBe("live");
  });
});

describe("in a group", () => {
  it("does not ring a member who blocked the caller", async () => {
    const { maya, tomas, priya, group } = await createGroupChat();
    await createTestBlock(priya, maya);
    await startCall(maya, group);
    expect((await readLatestCall(group.id)).ringingIds).toEqual([tomas.userId]);
  });

  it("does not ring a member who muted it", async () => {
    const { maya, tomas, priya, group } = await createGroupChat();
    await firestore.doc(`accounts/${priya.userId}/chatSettings/${group.id}`).set({ isMuted: true });
    await startCall(maya, group);
    expect((await readLatestCall(group.id)).ringingIds).toEqual([tomas.userId]);
  });

  it("keeps out a member whom a participant blocked", async () => {
    const { maya, tomas, priya, group } = await createGroupChat();
    const call = await createTestCall(group, [maya, tomas]);
    await createTestBlock(tomas, priya);
    await expectRefusal(answerCall(priya, call), "notFound");
  });

  it("refuses a seventh participant", async () => {
    const { university, maya } = await createTestCampus();
    const others = await Promise.all(Array.from({ length: 6 }, () => createTestUser(university)));
    const group = await createTestGroup([maya, ...others]);
    await createTestCall(group, others);
    await expectRefusal(startCall(maya, group), "callFull");
  });
});

it("purges a deleted user's calls", async () => {
  const { maya, call } = await createLiveCall();
  await purgeCallsData(maya.userId);
  expect((await firestore.doc(`calls/${call.id}`).get()).exists).toBe(false);
});
