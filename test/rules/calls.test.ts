import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from "firebase/firestore";
import { DAY_MS } from "@domain/time";
import { createTestCall } from "../support/callFactories";
import { createTestGroup } from "../support/chatFactories";
import { connectAs } from "../support/clients";
import {
  createTestBlock,
  createTestCampus,
  createTestDevice,
  createTestUser,
  revokeTestDevice,
  suspendTestUser,
} from "../support/factories";

/** The caller and the callee are on a group call that still rings a third member. */
async function createCallAndViewers() {
  const {
    university,
    maya: caller,
    tomas: callee,
    priya: ringingMember,
  } = await createTestCampus();
  const group = await createTestGroup([caller, callee, ringingMember]);
  const [call, moderator, otherDevice, revokedDevice] = await Promise.all([
    createTestCall(group, [caller, callee]),
    createTestUser(university, { account: { role: "moderator" } }),
    createTestDevice(caller),
    createTestDevice(callee),
  ]);
  await revokeTestDevice(revokedDevice);
  const viewers = { caller, callee, ringingMember, moderator, otherDevice, revokedDevice };
  return { ...viewers, signedOut: null, call, callPath: `calls/${call.id}` };
}

function addSignal({ caller, callee, callPath }, writer = caller, overrides = {}) {
  return addDoc(collection(connectAs(writer), callPath, "signals"), {
    senderId: (writer ?? caller).userId,
    recipientId: callee.userId,
    linkId: "a_b",
    sequence: 1,
    ciphertext: "AAAA",
    wrappedKey: "A".repeat(64),
    expiresAt: Timestamp.fromMillis(Date.now() + DAY_MS),
    ...overrides,
  });
}

let fixture;
beforeAll(async () => {
  fixture = await createCallAndViewers();
});

describe("calls", () => {
  const getCall = (name) => getDoc(doc(connectAs(fixture[name]), fixture.callPath));
  const listCalls = (name, field) =>
    getDocs(
      query(
        collection(connectAs(fixture[name]), "calls"),
        where(field, "array-contains", fixture.ringingMember.userId),
      ),
    );

  it.each(["caller", "callee", "ringingMember"])("lets the %s get one", (name) =>
    assertSucceeds(getCall(name)),
  );

  it.each(["moderator", "revokedDevice", "signedOut"])("denies a get by %s", (name) =>
    assertFails(getCall(name)),
  );

  it.each(["ringingIds", "memberIds"])("lets a user list their own by %s", (field) =>
    assertSucceeds(listCalls("ringingMember", field)),
  );

  it.each(["ringingIds", "memberIds"])("denies listing another user's by %s", (field) =>
    assertFails(listCalls("caller", field)),
  );

  it.each([
    ["create", (call) => setDoc(doc(call.parent), { memberIds: [fixture.caller.userId] })],
    ["update", (call) => updateDoc(call, { state: "ended" })],
    ["delete", deleteDoc],
  ])("denies the caller's %s", (_, writeCall) =>
    assertFails(writeCall(doc(connectAs(fixture.caller), fixture.callPath))),
  );

  it("denies reading latestCalls", () =>
    assertFails(
      getDoc(doc(connectAs(fixture.caller), "latestCalls", fixture.call.conversationId)),
    ));
});

describe("signals", () => {
  it("lets a participant write to another", () => assertSucceeds(addSignal(fixture)));

  it.each(["ringingMember", "moderator", "otherDevice", "revokedDevice", "signedOut"])(
    "denies a write by %s",
    (name) => assertFails(addSignal(fixture, fixture[name])),
  );

  it.each([
    ["another sender", () => ({ senderId: fixture.callee.userId })],
    ["a recipient who has not joined", () => ({ recipientId: fixture.ringingMember.userId })],
    ["an extra field", () => ({ sdp: "v=0" })],
    ["an oversized ciphertext", () => ({ ciphertext: "A".repeat(65_537) })],
    ["a malformed key", () => ({ wrappedKey: "A" })],
    ["a sequence that is no integer", () => ({ sequence: "1" })],
    ["a late expiry", () => ({ expiresAt: Timestamp.fromMillis(Date.now() + 3 * DAY_MS) })],
  ])("denies %s", (_, createOverrides) =>
    assertFails(addSignal(fixture, fixture.caller, createOverrides())),
  );

  it.each([
    ["is suspended", ({ caller }) => suspendTestUser(caller)],
    ["is blocked", ({ caller, callee }) => createTestBlock(callee, caller)],
  ])("denies a sender who %s", async (_, arrange) => {
    const ownFixture = await createCallAndViewers();
    await arrange(ownFixture);
    await assertFails(addSignal(ownFixture));
  });

  it.each([
    ["update", (signal) => updateDoc(signal, { sequence: 2 })],
    ["delete", deleteDoc],
  ])("denies the sender's %s", async (_, writeSignal) =>
    assertFails(writeSignal(await addSignal(fixture))),
  );

  describe.each([
    ["get", (firestore, signal) => getDoc(doc(firestore, signal.path))],
    [
      "list",
      (firestore, signal) =>
        getDocs(
          query(
            collection(firestore, signal.parent.path),
            where("recipientId", "==", fixture.callee.userId),
          ),
        ),
    ],
  ])("%s", (_, readSignal) => {
    it("is allowed for the recipient", async () =>
      assertSucceeds(readSignal(connectAs(fixture.callee), await addSignal(fixture))));

    it.each(["ringingMember", "revokedDevice"])("is denied for %s", async (name) =>
      assertFails(readSignal(connectAs(fixture[name]), await addSignal(fixture))),
    );
  });
});
