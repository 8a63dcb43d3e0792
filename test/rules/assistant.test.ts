import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from "firebase/firestore";
import { connectAs } from "../support/clients";
import { createTestCampus, createTestUniversity, createTestUser } from "../support/factories";

const listTurns = (firestore, userId) =>
  getDocs(collection(firestore, "accounts", userId, "assistantTurns"));
const getQuota = (firestore, userId) => getDoc(doc(firestore, "assistantQuotas", userId));

let maya;
let requesters;

beforeAll(async () => {
  const campus = await createTestCampus();
  maya = campus.maya;
  requesters = {
    "a classmate": campus.tomas,
    "a moderator": await createTestUser(campus.university, { account: { role: "moderator" } }),
    "another university": await createTestUser(await createTestUniversity()),
    "a revoked device": { ...maya, deviceId: "revoked" },
    "a signed-out client": null,
  };
});

describe.each([
  ["history", listTurns],
  ["quota", getQuota],
])("the assistant %s", (_name, readData) => {
  it("allows the owner to read it", async () => {
    await assertSucceeds(readData(connectAs(maya), maya.userId));
  });

  it.each([
    "a classmate",
    "a moderator",
    "another university",
    "a revoked device",
    "a signed-out client",
  ])("denies %s", async (requester) => {
    await assertFails(readData(connectAs(requesters[requester]), maya.userId));
  });
});

it("denies the owner a write to the history", async () => {
  await assertFails(
    setDoc(doc(connectAs(maya), "accounts", maya.userId, "assistantTurns", "a"), { text: "Hi" }),
  );
});

it("denies the owner a reset of the quota", async () => {
  await assertFails(deleteDoc(doc(connectAs(maya), "assistantQuotas", maya.userId)));
});
