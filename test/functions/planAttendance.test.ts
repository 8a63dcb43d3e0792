import { getPlanConversationId } from "@domain/plans/plan";
import { DAY_MS } from "@domain/time";
import { createPlansFunctions } from "../../functions/src/plans";
import { listStoredMessages, readConversation } from "../support/chatFactories";
import { matchRefusal, runCallable } from "../support/clients";
import {
  createTestBlock,
  createTestCampus,
  createTestUniversity,
  createTestUser,
  suspendTestUser,
} from "../support/factories";
import { createTestPlan, readTestPlan, waitForPlanChat } from "../support/planFactories";

const { joinPlan, leavePlan, removeAttendee, cancelPlan } = createPlansFunctions();

/** Maya hosts and Tomás has joined. */
async function createJoinedPlan(overrides = {}) {
  const campus = await createTestCampus();
  const plan = await createTestPlan(campus.maya, {
    attendeeIds: [campus.tomas.userId],
    ...overrides,
  });
  await waitForPlanChat(plan.id);
  return { ...campus, planId: plan.id, conversationId: getPlanConversationId(plan.id) };
}

function expectRefusal(call, reason) {
  return expect(call).rejects.toMatchObject(matchRefusal(reason));
}

async function listEventTypes(conversationId) {
  return (await listStoredMessages(conversationId)).map((message) => message.event.type);
}

describe("joinPlan", () => {
  it("adds the caller and the caller's device to the chat", async () => {
    const { planId, conversationId, priya } = await createJoinedPlan();

    await runCallable(joinPlan, priya, { planId });

    const { memberIds, deviceKeys } = await readConversation(conversationId);
    expect(memberIds).toContain(priya.userId);
    expect(deviceKeys[priya.deviceId].publicKey).toBe(priya.publicKey);
  });

  it.each(["maya", "tomas"])("changes nothing for %s, who is already in", async (name) => {
    const joined = await createJoinedPlan();

    await runCallable(joinPlan, joined[name], { planId: joined.planId });

    expect((await readTestPlan(joined.planId)).attendeeIds).toEqual([joined.tomas.userId]);
  });

  it("gives the last spot to one of 20 parallel callers and tells the others it is full", async () => {
    const { university, planId } = await createJoinedPlan({ capacity: 2 });
    const users = await Promise.all(Array.from({ length: 20 }, () => createTestUser(university)));

    const results = await Promise.allSettled(
      users.map((user) => runCallable(joinPlan, user, { planId })),
    );

    const outcomes = results.map(({ reason }) => (reason ? reason.details?.reason : "joined"));
    expect(outcomes.sort()).toEqual(["joined", ...Array(19).fill("planFull")]);
    expect((await readTestPlan(planId)).attendeeIds).toHaveLength(2);
  });

  it.each([
    ["a cancelled plan", { state: "cancelled" }, "planClosed"],
    ["an ended plan", { startsAt: Date.now() - DAY_MS }, "planClosed"],
    ["a hidden plan", { hidden: true }, "notFound"],
    ["a stranger's friends-only plan", { visibility: "friends" }, "notFound"],
  ])("refuses %s", async (_name, overrides, reason) => {
    const { planId, priya } = await createJoinedPlan(overrides);

    await expectRefusal(runCallable(joinPlan, priya, { planId }), reason);
  });

  it.each([
    ["blocked by the host", ({ maya, priya }) => createTestBlock(maya, priya), "notFound"],
    ["who blocked the host", ({ maya, priya }) => createTestBlock(priya, maya), "notFound"],
    ["who is suspended", ({ priya }) => suspendTestUser(priya), "suspended"],
  ])("refuses a caller %s", async (_name, arrange, reason) => {
    const joined = await createJoinedPlan();
    await arrange(joined);

    await expectRefusal(runCallable(joinPlan, joined.priya, { planId: joined.planId }), reason);
  });

  it("refuses a caller from another university", async () => {
    const { planId } = await createJoinedPlan();
    const outsider = await createTestUser(await createTestUniversity());

    await expectRefusal(runCallable(joinPlan, outsider, { planId }), "notFound");
  });

  it("refuses a planId that is a path", async () => {
    const { priya } = await createTestCampus();

    await expectRefusal(runCallable(joinPlan, priya, { planId: "a/b/c" }), "invalidInput");
  });
});

describe("leavePlan", () => {
  it("takes the caller and the caller's device out of the chat", async () => {
    const { planId, conversationId, maya, tomas } = await createJoinedPlan();

    await runCallable(leavePlan, tomas, { planId });

    const { memberIds, deviceKeys } = await readConversation(conversationId);
    expect([memberIds, Object.keys(deviceKeys)]).toEqual([[maya.userId], [maya.deviceId]]);
  });

  it("refuses the host", async () => {
    const { planId, maya } = await createJoinedPlan();

    await expectRefusal(runCallable(leavePlan, maya, { planId }), "hostCannotLeave");
  });

  it("moves the 256th attendee into the chat", async () => {
    const { maya, tomas, priya } = await createTestCampus();
    const otherIds = Array.from({ length: 254 }, (_, index) => `${maya.userId}-${index}`);
    const plan = await createTestPlan(maya, {
      attendeeIds: [tomas.userId, ...otherIds, priya.userId],
    });
    const { id, memberIds } = await waitForPlanChat(plan.id);

    await runCallable(leavePlan, tomas, { planId: plan.id });

    expect(memberIds).not.toContain(priya.userId);
    expect((await readConversation(id)).memberIds).toContain(priya.userId);
  });
});

describe("removeAttendee", () => {
  it("reopens a full plan", async () => {
    const { planId, maya, tomas } = await createJoinedPlan({ capacity: 1, state: "full" });

    await runCallable(removeAttendee, maya, { planId, userId: tomas.userId });

    expect(await readTestPlan(planId)).toMatchObject({ state: "open", attendeeIds: [] });
  });

  it("stops the attendee from joining again", async () => {
    const { planId, maya, tomas } = await createJoinedPlan();

    await runCallable(removeAttendee, maya, { planId, userId: tomas.userId });

    await expectRefusal(runCallable(joinPlan, tomas, { planId }), "removedFromPlan");
  });

  it("refuses anyone but the host", async () => {
    const { planId, tomas, priya } = await createJoinedPlan();

    const call = runCallable(removeAttendee, priya, { planId, userId: tomas.userId });

    await expectRefusal(call, "notFound");
  });
});

describe("cancelPlan", () => {
  it("cancels the plan and locks its chat", async () => {
    const { planId, conversationId, maya } = await createJoinedPlan();

    await runCallable(cancelPlan, maya, { planId });

    expect((await readTestPlan(planId)).state).toBe("cancelled");
    expect((await readConversation(conversationId)).isLocked).toBe(true);
  });

  it("tells the chat once when it is called twice", async () => {
    const { planId, conversationId, maya } = await createJoinedPlan();

    await runCallable(cancelPlan, maya, { planId });
    await runCallable(cancelPlan, maya, { planId });

    expect(await listEventTypes(conversationId)).toEqual(["planCreated", "planCancelled"]);
  });

  it("refuses an attendee", async () => {
    const { planId, tomas } = await createJoinedPlan();

    await expectRefusal(runCallable(cancelPlan, tomas, { planId }), "notFound");
  });

  it("refuses a plan that has ended", async () => {
    const { planId, maya } = await createJoinedPlan({ startsAt: Date.now() - DAY_MS });

    await expectRefusal(runCallable(cancelPlan, maya, { planId }), "planClosed");
  });
});
