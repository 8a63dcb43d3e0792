import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, doc, getDoc, getDocs, query, setDoc, where } from "firebase/firestore";
import {
  createAudienceCampus,
  getRuleDecision,
  type AudienceCampus,
} from "../support/audienceCampus";
import { connectAs } from "../support/clients";
import { createTestId } from "../support/factories";
import { createTestPost } from "../support/feedFactories";

let university: AudienceCampus["university"];
let users: AudienceCampus["users"];

beforeAll(async () => {
  ({ university, users } = await createAudienceCampus());
});

const listEntriesAs = (role: keyof typeof users, audienceKeys: string[]) =>
  getDocs(
    query(
      collection(connectAs(users[role]), "feedEntries"),
      where("audienceKey", "in", audienceKeys),
    ),
  );

it("allows a member the entries of the university and their own", async () => {
  await assertSucceeds(listEntriesAs("friend", [university.id, users.friend.userId]));
});

it.each(["outsider", "revoked", "signedOut"] as const)(
  "denies %s the entries of the university",
  async (role) => {
    await assertFails(listEntriesAs(role, [university.id]));
  },
);

it("denies the entries addressed to another user", async () => {
  await assertFails(listEntriesAs("classmate", [university.id, users.friend.userId]));
});

it.each([
  ["allows", "classmate"],
  ["denies", "outsider"],
] as const)("%s %s to get an entry of the university", async (expected, role) => {
  const post = await createTestPost(users.author);

  const entry = doc(connectAs(users[role]), "feedEntries", `${post.id}:${university.id}`);

  expect(await getRuleDecision(getDoc(entry))).toBe(expected);
});

it("denies a client an entry of its own making", async () => {
  const entry = doc(connectAs(users.author), "feedEntries", createTestId());

  await assertFails(setDoc(entry, { audienceKey: university.id, targetId: "any" }));
});
