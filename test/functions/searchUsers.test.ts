import { firestore } from "../../functions/src/core/firebase";
import { searchUsers, syncSearchEntry } from "../../functions/src/friends/searchUsers";
import { matchRefusal, runCallable } from "../support/clients";
import {
  createTestBlock,
  createTestCampus,
  createTestId,
  createTestUser,
  type TestUser,
} from "../support/factories";
import { waitUntil } from "../support/waitUntil";

async function createIndexedCampus() {
  const campus = await createTestCampus();
  const { maya, tomas, priya } = campus;
  await Promise.all([maya, tomas, priya].map(({ userId }) => syncSearchEntry(userId)));
  return campus;
}

async function findUserIds(searcher: TestUser, text: string): Promise<string[]> {
  return (await runCallable(searchUsers, searcher, { text })).userIds;
}

describe("on one campus", () => {
  let campus: Awaited<ReturnType<typeof createIndexedCampus>>;

  beforeAll(async () => {
    campus = await createIndexedCampus();
    // A namesake at another university, who must never be found.
    await createIndexedCampus();
  });

  it.each(["tomas", "TOMÁS", "  ort ", "to ort", "Ortega, Tomas"])(
    "finds Tomás Ortega by %j",
    async (text) => {
      expect(await findUserIds(campus.maya, text)).toEqual([campus.tomas.userId]);
    },
  );

  it("finds a user by their handle with an at sign", async () => {
    const { maya, priya } = campus;

    expect(await findUserIds(maya, `@${priya.handle}`)).toEqual([priya.userId]);
  });

  it.each(["", "omas", "tomas nair", "a.b/c`[*]", "👍", "maya"])(
    "finds nobody by %j",
    async (text) => {
      expect(await findUserIds(campus.maya, text)).toEqual([]);
    },
  );

  it("finds a name that is not in Latin letters", async () => {
    const user = await createTestUser(campus.university, { displayName: "Ёлка 李伟" });
    await syncSearchEntry(user.userId);

    expect(await findUserIds(campus.maya, "елк 李")).toEqual([user.userId]);
  });

  it("refuses oversized text", async () => {
    const call = findUserIds(campus.maya, "a".repeat(101));

    await expect(call).rejects.toMatchObject(matchRefusal("invalidInput"));
  });
});

it("leaves out both sides of a block", async () => {
  const { maya, tomas } = await createIndexedCampus();
  await createTestBlock(maya, tomas);

  expect(await findUserIds(maya, "tomas")).toEqual([]);
  expect(await findUserIds(tomas, "maya")).toEqual([]);
});

it("follows a change of name", async () => {
  const { maya, tomas } = await createIndexedCampus();
  const displayName = `Renamed ${createTestId()}`;

  await firestore.doc(`users/${tomas.userId}`).update({ displayName });

  await waitUntil(async () =>
    expect((await firestore.doc(`userSearchEntries/${tomas.userId}`).get()).get("sortName")).toBe(
      displayName.toLowerCase(),
    ),
  );
  expect(await findUserIds(maya, "renamed")).toEqual([tomas.userId]);
  expect(await findUserIds(maya, "ortega")).toEqual([]);
});
