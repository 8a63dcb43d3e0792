import { Timestamp } from "firebase-admin/firestore";
import { getPairId } from "@domain/friends/relationship";
import { getPlanConversationId } from "@domain/plans/plan";
import { HOUR_MS } from "@domain/time";
import { findAccount } from "../../functions/src/core/accounts";
import { firestore } from "../../functions/src/core/firebase";
import { dropExcludedAttendees } from "../../functions/src/plans/audienceChanges";
import { endPlans } from "../../functions/src/plans/endPlans";
import { handlePlanWrite } from "../../functions/src/plans/handlePlanWrite";
import { withdrawPlansData } from "../../functions/src/plans/purge";
import { listVisiblePlans } from "../../functions/src/plans/visiblePlans";
import { listStoredMessages, readConversation } from "../support/chatFactories";
import { createTestBlock, createTestCampus, createTestFriendship } from "../support/factories";
import { createTestPlan, readTestPlan, waitForPlanChat } from "../support/planFactories";
import { waitUntil } from "../support/waitUntil";

/** Maya hosts, her friend Tomás has joined, and the trigger has run. */
async function createListedPlan(overrides = {}) {
  const campus = await createTestCampus();
  await createTestFriendship(campus.maya, campus.tomas);
  const attendeeIds = [campus.tomas.userId];
  const plan = await createTestPlan(campus.maya, { attendeeIds, ...overrides });
  const conversation = await waitForPlanChat(plan.id);
  return { ...campus, plan, conversation, reference: firestore.doc(`plans/${plan.id}`) };
}

function waitForAudience(plan, expectedKeys) {
  return waitUntil(async () => {
    const entries = await firestore
      .collection("planEntries")
      .where("targetId", "==", plan.id)
      .get();
    expect(entries.docs.map((entry) => entry.get("audienceKey")).sort()).toEqual(
      expectedKeys.sort(),
    );
  });
}

function waitForPlan(plan, expectedFields) {
  return waitUntil(async () => expect(await readTestPlan(plan.id)).toMatchObject(expectedFields));
}

async function listEvents(plan) {
  const messages = await listStoredMessages(getPlanConversationId(plan.id));
  return messages.map((message) => message.event);
}

describe("a new plan", () => {
  it("gets a chat whose admin is the host", async () => {
    const { plan, conversation, maya } = await createListedPlan();

    expect(conversation).toMatchObject({ type: "plan", planId: plan.id, adminIds: [maya.userId] });
  });

  it("is listed for the university", async () => {
    const { plan, university } = await createListedPlan();

    await waitForAudience(plan, [university.id]);
  });

  it("for friends is listed for the host and for old and new friends", async () => {
    const { plan, maya, tomas, priya } = await createListedPlan({ visibility: "friends" });

    await createTestFriendship(maya, priya);

    await waitForAudience(plan, [maya.userId, tomas.userId, priya.userId]);
  });
});

describe("an edit", () => {
  const startsAt = Timestamp.fromMillis(Date.now() + 23 * HOUR_MS);

  it.each([
    ["time", { startsAt }],
    ["place", { placeName: "Library 3A" }],
    ["details", { startsAt, lat: 1, lng: 1 }],
  ])("posts a message about the new %s", async (change, fields) => {
    const { plan, reference } = await createListedPlan();

    await reference.update(fields);

    await waitUntil(async () => {
      expect(await listEvents(plan)).toContainEqual({ type: "planChanged", change });
    });
  });

  it("posts one message when its trigger is repeated", async () => {
    const { plan, reference } = await createListedPlan();
    const before = await reference.get();
    await reference.update({ placeName: "Library 3A" });
    await waitUntil(async () => expect(await listEvents(plan)).toHaveLength(2));

    await handlePlanWrite({ before, after: await reference.get() }, Date.now());

    expect(await listEvents(plan)).toHaveLength(2);
  });

  it("renames the chat", async () => {
    const { conversation, reference } = await createListedPlan();

    await reference.update({ title: "Stats, part 2" });

    await waitUntil(async () => {
      expect((await readConversation(conversation.id)).title).toBe("Stats, part 2");
    });
  });

  it("makes the plan full when the capacity drops to the attendees", async () => {
    const { plan, reference } = await createListedPlan();

    await reference.update({ capacity: 1 });

    await waitForPlan(plan, { state: "full" });
  });
});

it.each([{ hidden: true }, { state: "cancelled" }, { state: "past" }])(
  "unlists a plan with %j",
  async (fields) => {
    const { plan, reference } = await createListedPlan();

    await reference.update(fields);

    await waitForAudience(plan, []);
  },
);

it.each([
  ["at its end", {}, 0, "open"],
  ["after its end", {}, 1, "past"],
  ["after its end, if it was cancelled", { state: "cancelled" }, 1, "cancelled"],
])("endPlans leaves the right state %s", async (_name, overrides, offsetMs, expectedState) => {
  const { plan, university } = await createListedPlan(overrides);

  await endPlans(university.id, plan.endsAt + offsetMs);

  expect((await readTestPlan(plan.id)).state).toBe(expectedState);
});

describe("an attendee", () => {
  it("loses the spot after blocking the host", async () => {
    const { plan, maya, tomas } = await createListedPlan();

    await createTestBlock(tomas, maya);

    await waitForPlan(plan, { attendeeIds: [] });
  });

  it("loses the spot in a friends-only plan after unfriending", async () => {
    const { plan, maya, tomas } = await createListedPlan({ visibility: "friends" });

    await firestore.doc(`friendships/${getPairId(maya.userId, tomas.userId)}`).delete();

    await waitForPlan(plan, { attendeeIds: [] });
  });

  it("keeps the spot in a university plan after unfriending", async () => {
    const { plan, maya, tomas } = await createListedPlan();
    await firestore.doc(`friendships/${getPairId(maya.userId, tomas.userId)}`).delete();

    await dropExcludedAttendees(maya.userId, tomas.userId, Date.now());

    expect((await readTestPlan(plan.id)).attendeeIds).toEqual([tomas.userId]);
  });
});

describe("deleting an account", () => {
  it("deletes the hosted plan and tells its chat", async () => {
    const { plan, reference, maya } = await createListedPlan();

    await withdrawPlansData(maya.userId);

    expect((await reference.get()).exists).toBe(false);
    expect(await listEvents(plan)).toContainEqual({ type: "planCancelled" });
  });

  it("frees the spot in a joined plan", async () => {
    const { plan, tomas } = await createListedPlan({ capacity: 1, state: "full" });

    await withdrawPlansData(tomas.userId);

    expect(await readTestPlan(plan.id)).toMatchObject({ state: "open", attendeeIds: [] });
  });
});

it("listVisiblePlans returns only the active plans that the account may see", async () => {
  const { maya, tomas, priya } = await createTestCampus();
  await createTestBlock(priya, maya);
  await Promise.all([
    createTestPlan(tomas, { title: "Visible" }),
    createTestPlan(tomas, { visibility: "friends" }),
    createTestPlan(tomas, { hidden: true }),
    createTestPlan(tomas, { state: "cancelled" }),
    createTestPlan(priya),
  ]);

  const plans = await listVisiblePlans(await findAccount(maya.userId), Date.now(), 10);

  expect(plans.map((plan) => plan.title)).toEqual(["Visible"]);
});
