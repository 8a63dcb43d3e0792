import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from "firebase/firestore";
import { connectAs } from "../support/clients";
import {
  createTestCampus,
  createTestDevice,
  createTestUser,
  revokeTestDevice,
} from "../support/factories";
import { createTestNotification, createTestPushToken } from "../support/notificationFactories";

let viewers;
let notificationPath;
let settingsPath;

beforeAll(async () => {
  const { university, maya: owner, tomas: actor } = await createTestCampus();
  const moderator = await createTestUser(university, { account: { role: "moderator" } });
  const revokedDevice = await createTestDevice(owner);
  await Promise.all([revokeTestDevice(revokedDevice), createTestPushToken(owner)]);
  viewers = { owner, actor, moderator, revokedDevice, signedOut: null };
  notificationPath = `notifications/${await createTestNotification(owner, actor)}`;
  settingsPath = `notificationSettings/${owner.userId}`;
});

describe.each([
  ["getting a notification", (firestore) => getDoc(doc(firestore, notificationPath))],
  [
    "listing notifications",
    (firestore) =>
      getDocs(
        query(collection(firestore, "notifications"), where("userId", "==", viewers.owner.userId)),
      ),
  ],
  ["getting settings", (firestore) => getDoc(doc(firestore, settingsPath))],
  [
    "writing settings",
    (firestore) => setDoc(doc(firestore, settingsPath), { likes: false, calls: true }),
  ],
])("%s", (_, sendRequest) => {
  it("is allowed for the owner", () => assertSucceeds(sendRequest(connectAs(viewers.owner))));

  it.each(["actor", "moderator", "revokedDevice", "signedOut"])("is denied for %s", (name) =>
    assertFails(sendRequest(connectAs(viewers[name]))),
  );
});

it.each([
  ["creating a notification", (db) => setDoc(doc(db, "notifications/new"), { isRead: false })],
  ["updating a notification", (db) => setDoc(doc(db, notificationPath), { isRead: true })],
  ["deleting a notification", (db) => deleteDoc(doc(db, notificationPath))],
  ["an unknown setting", (db) => setDoc(doc(db, settingsPath), { stories: true })],
  ["a setting that is no boolean", (db) => setDoc(doc(db, settingsPath), { likes: "no" })],
  ["listing settings", (db) => getDocs(collection(db, "notificationSettings"))],
  ["deleting settings", (db) => deleteDoc(doc(db, settingsPath))],
  ["reading a push token", (db) => getDoc(doc(db, "pushTokens", viewers.owner.deviceId))],
  ["writing a push token", (db) => setDoc(doc(db, "pushTokens", viewers.owner.deviceId), {})],
  ["writing a reminder marker", (db) => setDoc(doc(db, "planReminders/plan"), {})],
])("denies the owner %s", (_, sendRequest) => assertFails(sendRequest(connectAs(viewers.owner))));
