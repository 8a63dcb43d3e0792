import { assertFails } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { getPlanConversationId } from "@domain/plans/plan";
import { DAY_MS, HOUR_MS } from "@domain/time";
import { firestore } from "../../functions/src/core/firebase";
import { assertOutcome } from "../support/assertOutcome";
import { connectAs } from "../support/clients";
import {
  createTestBlock,
  createTestFriendship,
  createTestId,
  createTestUniversity,
  createTestUser,
  revokeTestDevice,
  suspendTestUser,
} from "../support/factories";
import { buildTestPlan, createTestPlan } from "../support/planFactories";

const users = { signedOut: null };

beforeAll(async () => {
  const university = await createTestUniversity();
  const names = ["host", "friend", "classmate", "blocked", "blocker", "suspended", "revoked"];
  for (const name of names) users[name] = await createTestUser(university);
  users.outsider = await createTestUser(await createTestUniversity());
  await createTestFriendship(users.host, users.friend);
  await createTestBlock(users.host, users.blocked);
  await createTestBlock(users.blocker, users.host);
  await suspendTestUser(users.suspended);
  await revokeTestDevice(users.revoked);
});

function getDateIn(offsetMs) {
  return new Date(Date.now() + offsetMs);
}

describe("reading a plan", () => {
  const plans = {};

  beforeAll(async () => {
    plans.university = await createTestPlan(users.host);
    plans.friends = await createTestPlan(users.host, { visibility: "friends" });
    plans.hidden = await createTestPlan(users.host, { hidden: true });
  });

  it.each([
    ["allows", "classmate", "university"],
    ["allows", "suspended", "university"],
    ["denies", "blocked", "university"],
    ["denies", "blocker", "university"],
    ["denies", "outsider", "university"],
    ["denies", "revoked", "university"],
    ["denies", "signedOut", "university"],
    ["allows", "host", "friends"],
    ["allows", "friend", "friends"],
    ["denies", "classmate", "friends"],
    ["allows", "host", "hidden"],
    ["denies", "friend", "hidden"],
  ])("%s the %s user a %s plan", async (outcome, name, kind) => {
    await assertOutcome(outcome, getDoc(doc(connectAs(users[name]), "plans", plans[kind].id)));
  });
});

describe("listing", () => {
  const isHostedBy = (name) => where("hostId", "==", users[name].userId);
  const isJoinedBy = (name) => where("attendeeIds", "array-contains", users[name].userId);
  const isShown = where("hidden", "==", false);
  const isActive = where("state", "in", ["open", "full"]);

  it.each([
    ["allows", "their own plans", () => [isHostedBy("friend")]],
    ["allows", "the active plans they joined", () => [isJoinedBy("friend"), isShown, isActive]],
    ["denies", "joined plans that may be hidden", () => [isJoinedBy("friend"), isActive]],
    ["denies", "joined plans that may be past", () => [isJoinedBy("friend"), isShown]],
    ["denies", "another user's joined plans", () => [isJoinedBy("host"), isShown, isActive]],
    ["denies", "another user's plans", () => [isHostedBy("host")]],
    [
      "denies",
      "the university's plans",
      () => [where("universityId", "==", users.host.universityId)],
    ],
  ])("%s a user %s", async (outcome, _name, createFilters) => {
    const plans = collection(connectAs(users.friend), "plans");

    await assertOutcome(outcome, getDocs(query(plans, ...createFilters())));
  });

  it.each([
    ["allows", "classmate", "universityId"],
    ["allows", "host", "userId"],
    ["denies", "classmate", "userId"],
    ["denies", "outsider", "universityId"],
  ])("%s the %s user the entries for the host's %s", async (outcome, name, key) => {
    const entries = collection(connectAs(users[name]), "planEntries");

    await assertOutcome(
      outcome,
      getDocs(query(entries, where("audienceKey", "==", users.host[key]))),
    );
  });

  it.each([
    ["allows", "classmate"],
    ["denies", "outsider"],
  ])("%s the %s user a get of a university's entry", async (outcome, name) => {
    const path = `planEntries/${createTestId()}`;
    await firestore.doc(path).set({ audienceKey: users.host.universityId });

    await assertOutcome(outcome, getDoc(doc(connectAs(users[name]), path)));
  });

  it("denies writing an entry", async () => {
    const entry = doc(connectAs(users.host), "planEntries", createTestId());

    await assertFails(setDoc(entry, { audienceKey: users.host.universityId }));
  });
});

describe("creating a plan", () => {
  function createPlanAs(user, overrides = {}, planId = createTestId()) {
    const { id, startsAt, endsAt, ...fields } = buildTestPlan(user);
    return setDoc(doc(connectAs(user), "plans", planId), {
      ...fields,
      startsAt: new Date(startsAt),
      endsAt: new Date(endsAt),
      createdAt: serverTimestamp(),
      ...overrides,
    });
  }

  it.each([
    ["allows", "the minimum", {}],
    ["allows", "every option", { lat: -33.9, lng: 151, capacity: 2000, visibility: "friends" }],
    ["allows", "a title of 80 family emoji", { title: "👨‍👩‍👧‍👦".repeat(80) }],
    ["denies", "a blank title", { title: " " }],
    ["denies", "a line break in the place", { placeName: "a\nb" }],
    ["denies", "an oversized description", { description: "a".repeat(8001) }],
    ["denies", "an unknown category", { category: "rave" }],
    ["denies", "an unknown visibility", { visibility: "public" }],
    ["denies", "a start in the past", { startsAt: getDateIn(-HOUR_MS) }],
    ["denies", "an end before the start", { endsAt: getDateIn(HOUR_MS) }],
    ["denies", "a duration of 15 days", { endsAt: getDateIn(16 * DAY_MS) }],
    ["denies", "half a pin", { lat: 52 }],
    ["denies", "a latitude of 91", { lat: 91, lng: 0 }],
    ["denies", "a capacity of 0", { capacity: 0 }],
    ["denies", "a capacity of 2001", { capacity: 2001 }],
    ["denies", "attendees", { attendeeIds: ["someone"] }],
    ["denies", "the state past", { state: "past" }],
    ["denies", "the phone's creation time", { createdAt: new Date() }],
    ["denies", "another host", { hostId: "someone" }],
    ["denies", "another university", { universityId: "elsewhere" }],
    ["denies", "an extra field", { isFeatured: true }],
  ])("%s a plan with %s", async (outcome, _name, overrides) => {
    await assertOutcome(outcome, createPlanAs(users.host, overrides));
  });

  it.each(["suspended", "revoked"])("denies the %s user", async (name) => {
    await assertFails(createPlanAs(users[name]));
  });

  it("denies the id of a deleted plan whose chat remains", async () => {
    const planId = createTestId();
    await firestore.doc(`conversations/${getPlanConversationId(planId)}`).set({});

    await assertFails(createPlanAs(users.host, {}, planId));
  });
});

describe("changing a plan with two attendees", () => {
  async function createPlanReference(userName, overrides = {}, host = users.host) {
    const attendeeIds = [users.friend.userId, users.classmate.userId];
    const plan = await createTestPlan(host, { attendeeIds, ...overrides });
    return doc(connectAs(users[userName]), "plans", plan.id);
  }

  it.each([
    ["allows", "the title and the place", { title: "Stats, part 2", placeName: "Library 3A" }],
    ["allows", "the capacity to 2", { capacity: 2 }],
    ["denies", "the capacity to 1", { capacity: 1 }],
    ["denies", "the start to the past", { startsAt: getDateIn(-HOUR_MS) }],
    ["denies", "the visibility to friends", { visibility: "friends" }],
    ["denies", "the state", { state: "cancelled" }],
    ["denies", "the attendees", { attendeeIds: [] }],
    ["denies", "hidden", { hidden: true }],
    ["denies", "the host", { hostId: "someone" }],
  ])("%s the host to set %s", async (outcome, _name, changes) => {
    await assertOutcome(outcome, updateDoc(await createPlanReference("host"), changes));
  });

  it.each([
    ["allows", "running", { startsAt: Date.now() - HOUR_MS }],
    ["denies", "cancelled", { state: "cancelled" }],
    ["denies", "ended", { startsAt: Date.now() - DAY_MS }],
    ["denies", "hidden", { hidden: true }],
  ])("%s the host to edit a %s plan", async (outcome, _name, overrides) => {
    const plan = await createPlanReference("host", overrides);

    await assertOutcome(outcome, updateDoc(plan, { title: "Stats, part 2" }));
  });

  it.each([
    ["the title", { title: "Mine now" }],
    ["the attendees", { attendeeIds: [] }],
    ["the state", { state: "full" }],
  ])("denies an attendee to set %s", async (_name, changes) => {
    await assertFails(updateDoc(await createPlanReference("friend"), changes));
  });

  it("denies a suspended host", async () => {
    const plan = await createPlanReference("suspended", {}, users.suspended);

    await assertFails(updateDoc(plan, { title: "Stats, part 2" }));
  });

  it("denies the host to delete it", async () => {
    await assertFails(deleteDoc(await createPlanReference("host")));
  });
});

it("denies a removed attendee to delete the record of the removal", async () => {
  const removal = doc(connectAs(users.friend), `accounts/${users.friend.userId}/planRemovals/plan`);

  await assertFails(deleteDoc(removal));
});
