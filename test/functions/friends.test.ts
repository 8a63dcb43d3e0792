import { MAX_FRIEND_COUNT } from "@domain/friends/friendStatus";
import { getBlockId } from "@domain/friends/relationship";
import { firestore } from "../../functions/src/core/firebase";
import {
  acceptFriendship,
  removeFriendship,
  requestFriendship,
} from "../../functions/src/friends/friendships";
import { purgeFriendsData } from "../../functions/src/friends/purge";
import { matchRefusal, runCallable } from "../support/clients";
import {
  createTestBlock,
  createTestCampus,
  createTestFriendship,
  createTestUniversity,
  createTestUser,
  suspendTestUser,
  type TestUser,
} from "../support/factories";
import { isMediaStored, uploadTestPhoto } from "../support/mediaFactories";
import {
  createTestFriendRequest,
  readField,
  readFriendshipState,
} from "../support/peopleFactories";
import { waitUntil } from "../support/waitUntil";

function sendRequest(sender: TestUser, { userId }: TestUser) {
  return runCallable(requestFriendship, sender, { userId });
}

async function listHiddenUserIds({ userId }: TestUser): Promise<string[]> {
  const hiddenUsers = await firestore.collection(`accounts/${userId}/hiddenUsers`).get();
  return hiddenUsers.docs.map(({ id }) => id);
}

function waitForFriendCount({ userId }: TestUser, expectedCount: number) {
  return waitUntil(async () =>
    expect(await readField(`profiles/${userId}`, "friendCount")).toBe(expectedCount),
  );
}

describe("requestFriendship", () => {
  it("stays pending when it is sent twice", async () => {
    const { maya, tomas } = await createTestCampus();

    await sendRequest(maya, tomas);
    await sendRequest(maya, tomas);

    expect(await readFriendshipState(maya, tomas)).toBe("pending");
  });

  it("makes friends of two users who ask each other at once", async () => {
    const { maya, tomas } = await createTestCampus();

    await Promise.all([sendRequest(maya, tomas), sendRequest(tomas, maya)]);

    expect(await readFriendshipState(maya, tomas)).toBe("accepted");
  });

  it("refuses a blocked user as if the blocker did not exist", async () => {
    const { maya, tomas } = await createTestCampus();
    await createTestBlock(maya, tomas);

    await expect(sendRequest(tomas, maya)).rejects.toMatchObject(matchRefusal("notFound"));
  });

  it("refuses a user of another university", async () => {
    const { maya } = await createTestCampus();
    const outsider = await createTestUser(await createTestUniversity());

    await expect(sendRequest(outsider, maya)).rejects.toMatchObject(matchRefusal("notFound"));
  });

  it("refuses the caller's own id", async () => {
    const { maya } = await createTestCampus();

    await expect(sendRequest(maya, maya)).rejects.toMatchObject(matchRefusal("invalidInput"));
  });

  it("refuses a caller who has no name yet", async () => {
    const { maya, tomas } = await createTestCampus();
    await firestore.doc(`users/${maya.userId}`).delete();

    await expect(sendRequest(maya, tomas)).rejects.toMatchObject(matchRefusal("forbidden"));
  });

  it("refuses a suspended user", async () => {
    const { maya, tomas } = await createTestCampus();
    await suspendTestUser(maya);

    await expect(sendRequest(maya, tomas)).rejects.toMatchObject(matchRefusal("suspended"));
  });
});

describe("acceptFriendship", () => {
  it("refuses the sender of the request", async () => {
    const { maya, tomas } = await createTestCampus();
    await createTestFriendRequest(maya, tomas);

    const call = runCallable(acceptFriendship, maya, { userId: tomas.userId });

    await expect(call).rejects.toMatchObject(matchRefusal("requestGone"));
  });

  it("refuses when either user is at the friend limit", async () => {
    const { maya, tomas } = await createTestCampus();
    await createTestFriendRequest(maya, tomas);
    await firestore.doc(`profiles/${maya.userId}`).update({ friendCount: MAX_FRIEND_COUNT });

    const call = runCallable(acceptFriendship, tomas, { userId: maya.userId });

    await expect(call).rejects.toMatchObject(matchRefusal("friendLimit"));
  });

  it("raises both users' friendCount", async () => {
    const { maya, tomas } = await createTestCampus();
    await createTestFriendRequest(maya, tomas);

    await runCallable(acceptFriendship, tomas, { userId: maya.userId });

    await waitForFriendCount(maya, 1);
    await waitForFriendCount(tomas, 1);
  });
});

it("lowers friendCount after removeFriendship", async () => {
  const { maya, tomas } = await createTestCampus();
  await createTestFriendship(maya, tomas);
  await waitForFriendCount(tomas, 1);

  await runCallable(removeFriendship, maya, { userId: tomas.userId });

  await waitForFriendCount(tomas, 0);
});

describe("a block", () => {
  it("ends the friendship", async () => {
    const { maya, tomas } = await createTestCampus();
    await createTestFriendship(maya, tomas);

    await createTestBlock(maya, tomas);

    await waitUntil(async () => expect(await readFriendshipState(maya, tomas)).toBeUndefined());
  });

  it("hides each user from the other", async () => {
    const { maya, tomas } = await createTestCampus();

    await createTestBlock(maya, tomas);

    await waitUntil(async () => expect(await listHiddenUserIds(tomas)).toEqual([maya.userId]));
    expect(await listHiddenUserIds(maya)).toEqual([tomas.userId]);
  });

  it("stops hiding them when it is lifted", async () => {
    const { maya, tomas } = await createTestCampus();
    await createTestBlock(maya, tomas);
    await waitUntil(async () => expect(await listHiddenUserIds(tomas)).toHaveLength(1));

    await firestore.doc(`blocks/${getBlockId(maya.userId, tomas.userId)}`).delete();

    await waitUntil(async () => expect(await listHiddenUserIds(tomas)).toEqual([]));
  });
});

it.each([
  ["users", "avatar"],
  ["profiles", "cover"],
])("removes the replaced picture of %s.%s from the media store", async (collection, field) => {
  const { maya } = await createTestCampus();
  const [oldPicture, newPicture] = await Promise.all([
    uploadTestPhoto(maya),
    uploadTestPhoto(maya),
  ]);
  const document = firestore.doc(`${collection}/${maya.userId}`);
  await document.update({ [field]: oldPicture });

  await document.update({ [field]: newPicture });

  await waitUntil(async () => expect(await isMediaStored(oldPicture)).toBe(false));
  expect(await isMediaStored(newPicture)).toBe(true);
});

it("purges the user's friendships and the blocks against them", async () => {
  const { maya, tomas, priya } = await createTestCampus();
  await createTestFriendship(maya, tomas);
  await createTestBlock(priya, maya);

  await purgeFriendsData(maya.userId);

  const block = await firestore.doc(`blocks/${getBlockId(priya.userId, maya.userId)}`).get();
  expect(block.exists).toBe(false);
  expect(await readFriendshipState(maya, tomas)).toBeUndefined();
  expect(await listHiddenUserIds(priya)).toEqual([]);
});
