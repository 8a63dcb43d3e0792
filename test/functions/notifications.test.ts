import { Timestamp } from "firebase-admin/firestore";
import { getPairId } from "@domain/friends/relationship";
import { HOUR_MS, MINUTE_MS } from "@domain/time";
import { firestore } from "../../functions/src/core/firebase";
import { createNotificationsFunctions } from "../../functions/src/notifications";
import {
  notifyOfPlanUpdate,
  sendPlanReminders,
} from "../../functions/src/notifications/planEvents";
import { purgeNotificationsData } from "../../functions/src/notifications/purge";
import { notifyPostAuthor } from "../../functions/src/notifications/socialEvents";
import { writeSystemMessage } from "../../dev/seed/chatWriters";
import { createTestDirectChat } from "../support/chatFactories";
import { runCallable } from "../support/clients";
import { createTestBlock, createTestCampus } from "../support/factories";
import { createTestComment, createTestLike, createTestPost } from "../support/feedFactories";
import {
  createRecordingPushSender,
  createTestNotification,
  createTestPushToken,
  hasPushToken,
  listNotifications,
} from "../support/notificationFactories";
import { buildTestPlan, createTestPlan } from "../support/planFactories";
import { waitUntil } from "../support/waitUntil";

const functions = createNotificationsFunctions({ pushSender: null });

function waitForNotification(user, expectedFields) {
  return waitUntil(async () =>
    expect(await listNotifications(user)).toContainEqual(expect.objectContaining(expectedFields)),
  );
}

describe("triggers", () => {
  it("notifies the author of a like", async () => {
    const { maya, tomas } = await createTestCampus();
    const post = await createTestPost(maya);
    await createTestLike(tomas, post.id);
    await waitForNotification(maya, { type: "like", actorId: tomas.userId, targetId: post.id });
  });

  it("ignores a like's creation event that carries no document", async () => {
    const { maya, tomas } = await createTestCampus();
    const post = await createTestPost(maya);
    const data = await firestore.doc(`posts/${post.id}/likes/${tomas.userId}`).get();

    await functions.notifyOfLike.run({ data, params: { postId: post.id, userId: tomas.userId } });

    expect(await listNotifications(maya)).toEqual([]);
  });

  it("notifies the author of a comment", async () => {
    const { maya, tomas } = await createTestCampus();
    const post = await createTestPost(maya);
    await createTestComment(tomas, post.id);
    await waitForNotification(maya, { type: "comment", actorId: tomas.userId, targetId: post.id });
  });

  it("notifies the callee of a missed call", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    const event = { type: "call", callKind: "audio", outcome: "missed", durationSec: null };
    await writeSystemMessage(conversation, maya.userId, event);
    await waitForNotification(tomas, { type: "missedCall", targetId: conversation.id });
  });

  async function createFriendRequest() {
    const { maya, tomas } = await createTestCampus();
    const userIds = [maya.userId, tomas.userId].sort();
    const friendship = firestore.doc(`friendships/${getPairId(maya.userId, tomas.userId)}`);
    await friendship.set({
      userA: userIds[0],
      userB: userIds[1],
      userIds,
      requesterId: maya.userId,
      state: "pending",
      createdAt: Timestamp.now(),
    });
    return { maya, tomas, friendship };
  }

  it("notifies the addressee of a friend request", async () => {
    const { maya, tomas } = await createFriendRequest();
    await waitForNotification(tomas, { type: "friendRequest", targetId: maya.userId });
  });

  it("notifies the requester of an acceptance", async () => {
    const { maya, tomas, friendship } = await createFriendRequest();
    await friendship.update({ state: "accepted" });
    await waitForNotification(maya, { type: "friendAccepted", targetId: tomas.userId });
  });

  it.each([
    ["planChanged", { placeName: "Library 3A" }],
    ["planCancelled", { state: "cancelled" }],
  ])("notifies attendees with %s", async (type, changes) => {
    const { maya, tomas } = await createTestCampus();
    const plan = await createTestPlan(maya, { attendeeIds: [tomas.userId] });
    await firestore.doc(`plans/${plan.id}`).update(changes);
    await waitForNotification(tomas, { type, targetId: plan.id, subject: plan.title });
  });

  it("deletes the push token of a revoked device", async () => {
    const { maya } = await createTestCampus();
    await createTestPushToken(maya);
    await firestore.doc(`devices/${maya.deviceId}`).update({ revoked: true });
    await waitUntil(async () => expect(await hasPushToken(maya)).toBe(false));
  });
});

describe("a like", () => {
  async function createLikeEvent() {
    const campus = await createTestCampus();
    const post = await createTestPost(campus.maya);
    await createTestPushToken(campus.maya);
    const event = { id: post.id, type: "like", targetId: post.id, actorId: campus.tomas.userId };
    return { ...campus, event, sender: createRecordingPushSender() };
  }

  it("is pushed once when its trigger repeats", async () => {
    const { event, sender } = await createLikeEvent();
    await Promise.all([notifyPostAuthor(sender, event), notifyPostAuthor(sender, event)]);
    expect(sender.pushes).toHaveLength(1);
  });

  it("reaches only the notification centre when likes are switched off", async () => {
    const { maya, event, sender } = await createLikeEvent();
    await firestore.doc(`notificationSettings/${maya.userId}`).set({ likes: false });
    await notifyPostAuthor(sender, event);
    expect(sender.pushes).toEqual([]);
    expect(await listNotifications(maya)).toHaveLength(1);
  });

  it.each([
    ["by the author", async ({ maya, event }) => (event.actorId = maya.userId)],
    ["by a blocked user", ({ maya, tomas }) => createTestBlock(maya, tomas)],
    ["for a deleted author", ({ maya }) => firestore.doc(`users/${maya.userId}`).delete()],
  ])("%s notifies nobody", async (_, arrange) => {
    const like = await createLikeEvent();
    await arrange(like);
    await notifyPostAuthor(like.sender, like.event);
    expect(await listNotifications(like.maya)).toEqual([]);
  });
});

describe("plans", () => {
  async function createUpcomingPlan(overrides = {}) {
    const campus = await createTestCampus();
    const attendeeIds = [campus.tomas.userId];
    const plan = await createTestPlan(campus.maya, { attendeeIds, ...overrides });
    return { ...campus, plan };
  }

  it("does not notify attendees when someone joins", async () => {
    const { maya, tomas, priya } = await createTestCampus();
    const before = buildTestPlan(maya, { attendeeIds: [tomas.userId] });
    const after = { ...before, attendeeIds: [tomas.userId, priya.userId] };
    await notifyOfPlanUpdate(null, { before, after, updateId: "1" });
    expect(await listNotifications(tomas)).toEqual([]);
  });

  it("reminds the host and the attendees once, an hour before", async () => {
    const { university, maya, tomas, plan } = await createUpcomingPlan();
    const tokens = [await createTestPushToken(maya), await createTestPushToken(tomas)];
    const sender = createRecordingPushSender();
    await sendPlanReminders(sender, university.id, plan.startsAt - HOUR_MS);
    await sendPlanReminders(sender, university.id, plan.startsAt - 55 * MINUTE_MS);
    expect(sender.pushes.map(({ token }) => token).sort()).toEqual(tokens.sort());
  });

  it.each([
    ["61 minutes before", {}, 61],
    ["of a cancelled plan", { state: "cancelled" }, 30],
    ["of a hidden plan", { hidden: true }, 30],
  ])("sends no reminder %s", async (_, overrides, minutesBefore) => {
    const { university, tomas, plan } = await createUpcomingPlan(overrides);
    await sendPlanReminders(null, university.id, plan.startsAt - minutesBefore * MINUTE_MS);
    expect(await listNotifications(tomas)).toEqual([]);
  });
});

it("moves a token to the device that registered it last", async () => {
  const { maya, tomas } = await createTestCampus();
  const token = await createTestPushToken(maya);
  await runCallable(functions.registerPushToken, tomas, { platform: "ios", token });
  expect([await hasPushToken(maya), await hasPushToken(tomas)]).toEqual([false, true]);
});

it("leaves a notification unread that arrived after the marked time", async () => {
  const { maya, tomas } = await createTestCampus();
  await createTestNotification(maya, tomas, { createdAt: 1000 });
  const laterId = await createTestNotification(maya, tomas, { createdAt: 2000 });
  await runCallable(functions.markNotificationsRead, maya, { upTo: 1000 });
  const notifications = await listNotifications(maya);
  expect(notifications.filter(({ isRead }) => !isRead)).toMatchObject([{ id: laterId }]);
});

it("purges what a deleted user received and caused", async () => {
  const { maya, tomas } = await createTestCampus();
  await createTestNotification(maya, tomas);
  await createTestNotification(tomas, maya);
  await createTestPushToken(maya);
  await purgeNotificationsData(maya.userId);
  expect([...(await listNotifications(maya)), ...(await listNotifications(tomas))]).toEqual([]);
  expect(await hasPushToken(maya)).toBe(false);
});
