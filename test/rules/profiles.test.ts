import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from "firebase/firestore";
import { DEFAULT_PROFILE_FIELDS } from "@domain/accounts/newUser";
import { firestore } from "../../functions/src/core/firebase";
import { connectAs } from "../support/clients";
import { createTestMediaReference } from "../support/mediaFactories";
import { listAllowedRequesters } from "../support/listAllowedRequesters";
import { createRequesters, type Requesters } from "../support/peopleFactories";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

let requesters: Requesters;

beforeAll(async () => {
  requesters = await createRequesters();
});

function updateOwnProfile(fields: object, user = requesters.owner) {
  return updateDoc(doc(connectAs(user), "profiles", user.userId), fields);
}

it.each([
  ["university", ["owner", "friend", "classmate", "suspended", "moderator"]],
  ["friends", ["owner", "friend"]],
  ["private", ["owner"]],
])("lets a profile with visibility %s be read by %j", async (profileVisibility, expectedNames) => {
  const { userId } = requesters.owner;
  await firestore.doc(`users/${userId}`).update({ profileVisibility });

  const names = await listAllowedRequesters(requesters, (database) =>
    getDoc(doc(database, "profiles", userId)),
  );

  expect(names).toEqual(expectedNames);
});

it("lets nobody list profiles", async () => {
  const names = await listAllowedRequesters(requesters, (database) =>
    getDocs(collection(database, "profiles")),
  );

  expect(names).toEqual([]);
});

it("lets only the owner update a profile", async () => {
  const names = await listAllowedRequesters(requesters, (database) =>
    updateDoc(doc(database, "profiles", requesters.owner.userId), { headline: "Hello" }),
  );

  expect(names).toEqual(["owner"]);
});

it("lets nobody delete a profile", async () => {
  const names = await listAllowedRequesters(requesters, (database) =>
    deleteDoc(doc(database, "profiles", requesters.owner.userId)),
  );

  expect(names).toEqual([]);
});

it("denies creating a missing profile", async () => {
  const { classmate } = requesters;
  await firestore.doc(`profiles/${classmate.userId}`).delete();

  await assertFails(
    setDoc(doc(connectAs(classmate), "profiles", classmate.userId), DEFAULT_PROFILE_FIELDS),
  );
});

it("denies a suspended user an update of their profile", async () => {
  await assertFails(updateOwnProfile({ headline: "Hello" }, requesters.suspended));
});

it.each([
  ["a headline of 80 family emoji", { headline: FAMILY_EMOJI.repeat(80) }],
  ["markup in a headline", { headline: "<b>hi</b> {{name}}" }],
  ["an upper-case https link", { links: ["HTTPS://A.example"] }],
  ["a link with a port, path and query", { links: ["https://lab.example:8443/a?b=c@d#e"] }],
  ["five links", { links: [1, 2, 3, 4, 5].map((index) => `https://site${index}.example`) }],
  ["no cover", { cover: null }],
])("allows %s", async (_, fields) => {
  await assertSucceeds(updateOwnProfile(fields));
});

it.each([
  ["a javascript link", { links: ["javascript:alert(1)"] }],
  ["an http link", { links: ["http://a.example"] }],
  [
    "an http link in the last position",
    { links: [...Array(4).fill("https://a.example"), "http://a.example"] },
  ],
  ["a link with credentials", { links: ["https://bank.example@other.example"] }],
  ["six links", { links: Array(6).fill("https://a.example") }],
  ["links that are not a list", { links: "https://a.example" }],
  ["an oversized headline", { headline: "a".repeat(80 * 16 + 1) }],
  ["a line break in a headline", { headline: "one\ntwo" }],
  ["a faculty that is not text", { faculty: 7 }],
  ["a malformed cover", { cover: { key: "a" } }],
  ["a change of tokenBalance", { tokenBalance: 1000 }],
  ["a change of friendCount", { friendCount: 1000 }],
  ["an unknown field", { role: "moderator" }],
])("denies %s", async (_, fields) => {
  await assertFails(updateOwnProfile(fields));
});

it("allows the owner's own photo as the cover", async () => {
  await assertSucceeds(updateOwnProfile({ cover: createTestMediaReference(requesters.owner) }));
});

it("denies another user's photo as the cover", async () => {
  await assertFails(updateOwnProfile({ cover: createTestMediaReference(requesters.friend) }));
});
