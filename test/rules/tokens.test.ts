import { assertFails } from "@firebase/rules-unit-testing";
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
import { getAwardEventIds } from "@domain/tokens/award";
import { ALL_TIME_PERIOD, getRankingPath } from "@domain/tokens/ranking";
import { assertOutcome } from "../support/assertOutcome";
import { connectAs } from "../support/clients";
import { createTestUniversity, createTestUser, revokeTestDevice } from "../support/factories";
import { awardTestTokens } from "../support/tokenFactories";

const users = { signedOut: null };
const paths = {};

beforeAll(async () => {
  const university = await createTestUniversity();
  for (const name of ["owner", "classmate", "revoked"]) {
    users[name] = await createTestUser(university);
  }
  users.outsider = await createTestUser(await createTestUniversity());
  await revokeTestDevice(users.revoked);
  const award = await awardTestTokens(university, users.owner);
  paths.event = `tokenEvents/${getAwardEventIds(award, university.timeZone)[0]}`;
  paths.ranking = getRankingPath(university.id, ALL_TIME_PERIOD);
  paths.score = `${paths.ranking}/scores/${users.owner.userId}`;
  paths.account = `accounts/${users.owner.userId}`;
  paths.profile = `profiles/${users.owner.userId}`;
});

it.each([
  ["allows", "owner", "event"],
  ["denies", "classmate", "event"],
  ["allows", "classmate", "ranking"],
  ["denies", "outsider", "ranking"],
  ["denies", "revoked", "ranking"],
  ["allows", "classmate", "score"],
  ["denies", "outsider", "score"],
  ["denies", "signedOut", "score"],
])("%s the %s user to get the %s", async (outcome, name, target) => {
  await assertOutcome(outcome, getDoc(doc(connectAs(users[name]), paths[target])));
});

it.each([
  ["allows", "owner"],
  ["denies", "classmate"],
])("%s the %s user to list the owner's events", async (outcome, name) => {
  const events = collection(connectAs(users[name]), "tokenEvents");

  await assertOutcome(outcome, getDocs(query(events, where("userId", "==", users.owner.userId))));
});

it.each([
  ["allows", "classmate"],
  ["denies", "outsider"],
])("%s the %s user to list the scores", async (outcome, name) => {
  const scores = collection(connectAs(users[name]), `${paths.ranking}/scores`);

  await assertOutcome(outcome, getDocs(scores));
});

it.each([
  ["event", { amount: 1000 }],
  ["ranking", { leaders: [] }],
  ["score", { points: 1000 }],
  ["account", { tokenBalance: 1000 }],
  ["profile", { tokenBalance: 1000 }],
])("denies the owner to change the tokens in the %s", async (target, changes) => {
  await assertFails(setDoc(doc(connectAs(users.owner), paths[target]), changes, { merge: true }));
});

it("denies creating an event", async () => {
  const event = doc(collection(connectAs(users.owner), "tokenEvents"));

  await assertFails(setDoc(event, { userId: users.owner.userId, reason: "post", amount: 5 }));
});

it.each(["event", "score"])("denies the owner to delete the %s", async (target) => {
  await assertFails(deleteDoc(doc(connectAs(users.owner), paths[target])));
});
