import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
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
  type Firestore,
} from "firebase/firestore";
import { getBlockId, getPairId } from "@domain/friends/relationship";
import { connectAs } from "../support/clients";
import type { TestUser } from "../support/factories";
import { listAllowedRequesters } from "../support/listAllowedRequesters";
import { createRequesters, type Requesters } from "../support/peopleFactories";

type Request = (database: Firestore) => Promise<unknown>;

let requesters: Requesters;

beforeAll(async () => {
  requesters = await createRequesters();
});

function getFriendship(database: Firestore, otherUser = requesters.friend) {
  return doc(database, "friendships", getPairId(requesters.owner.userId, otherUser.userId));
}

function getBlock(database: Firestore, blocker: TestUser, blocked: TestUser) {
  return doc(database, "blocks", getBlockId(blocker.userId, blocked.userId));
}

function writeBlock(database: Firestore, blocker: TestUser, blocked: TestUser, overrides = {}) {
  return setDoc(getBlock(database, blocker, blocked), {
    blockerId: blocker.userId,
    blockedId: blocked.userId,
    blockedName: blocked.displayName,
    blockedHandle: blocked.handle,
    createdAt: serverTimestamp(),
    ...overrides,
  });
}

function listWhere(database: Firestore, path: string, ...filter: Parameters<typeof where>) {
  return getDocs(query(collection(database, path), where(...filter)));
}

describe("friendships", () => {
  it.each<[string, string[], Request]>([
    ["get", ["owner", "friend"], (database) => getDoc(getFriendship(database))],
    [
      "list of the owner's",
      ["owner"],
      (database) =>
        listWhere(database, "friendships", "userIds", "array-contains", requesters.owner.userId),
    ],
    [
      "create",
      [],
      (database) => setDoc(getFriendship(database, requesters.classmate), { state: "accepted" }),
    ],
    ["update", [], (database) => updateDoc(getFriendship(database), { state: "pending" })],
    ["delete", [], (database) => deleteDoc(getFriendship(database))],
  ])("allows a %s to %j", async (_, expectedNames, sendRequest) => {
    expect(await listAllowedRequesters(requesters, sendRequest)).toEqual(expectedNames);
  });
});

describe("blocks", () => {
  it.each<[string, string[], Request]>([
    [
      "get",
      ["owner"],
      (database) => getDoc(getBlock(database, requesters.owner, requesters.blocked)),
    ],
    [
      "list of the owner's",
      ["owner"],
      (database) => listWhere(database, "blocks", "blockerId", "==", requesters.owner.userId),
    ],
    [
      "list of those against the owner",
      [],
      (database) => listWhere(database, "blocks", "blockedId", "==", requesters.owner.userId),
    ],
    [
      "create",
      ["owner"],
      (database) => writeBlock(database, requesters.owner, requesters.moderator),
    ],
    ["repeat", ["owner"], (database) => writeBlock(database, requesters.owner, requesters.blocked)],
  ])("allows a %s to %j", async (_, expectedNames, sendRequest) => {
    expect(await listAllowedRequesters(requesters, sendRequest)).toEqual(expectedNames);
  });

  it("lets only the blocker delete a block", async () => {
    const { owner, blocker } = requesters;

    const names = await listAllowedRequesters(requesters, (database) =>
      deleteDoc(getBlock(database, blocker, owner)),
    );

    expect(names).toEqual(["blocker"]);
  });

  it("allows a suspended user to block", async () => {
    const { suspended, classmate } = requesters;

    await assertSucceeds(writeBlock(connectAs(suspended), suspended, classmate));
  });

  it.each(["owner", "otherUniversity"] as const)("denies the owner a block of %s", async (name) => {
    const { owner } = requesters;

    await assertFails(writeBlock(connectAs(owner), owner, requesters[name]));
  });

  it.each([
    ["an id that names another user", () => ({ blockedId: requesters.friend.userId })],
    ["a client's time", () => ({ createdAt: new Date(0) })],
    ["an oversized name", () => ({ blockedName: "a".repeat(1000) })],
    ["an unknown field", () => ({ note: "" })],
  ])("denies %s", async (_, createOverrides) => {
    const { owner, classmate } = requesters;

    await assertFails(writeBlock(connectAs(owner), owner, classmate, createOverrides()));
  });
});

describe("hiddenUsers", () => {
  function getHiddenUsers(database: Firestore) {
    return collection(database, "accounts", requesters.owner.userId, "hiddenUsers");
  }

  it.each<[string, string[], Request]>([
    ["get", ["owner"], (database) => getDoc(doc(getHiddenUsers(database), "anyone"))],
    ["list", ["owner"], (database) => getDocs(getHiddenUsers(database))],
    ["write", [], (database) => setDoc(doc(getHiddenUsers(database), "anyone"), {})],
    ["delete", [], (database) => deleteDoc(doc(getHiddenUsers(database), "anyone"))],
  ])("allows a %s to %j", async (_, expectedNames, sendRequest) => {
    expect(await listAllowedRequesters(requesters, sendRequest)).toEqual(expectedNames);
  });
});

it("lets nobody read the search index", async () => {
  const names = await listAllowedRequesters(requesters, (database) =>
    listWhere(database, "userSearchEntries", "universityId", "==", requesters.owner.universityId),
  );

  expect(names).toEqual([]);
});
