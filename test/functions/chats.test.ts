import { openDirectConversationContract } from "@domain/chats/callables";
import { MAX_MEMBER_COUNT } from "@domain/chats/conversation";
import { writeReceipt } from "../../dev/seed/chatWriters";
import { changeMembers } from "../../functions/src/chats/conversations";
import { tombstoneMessage } from "../../functions/src/chats/messages";
import { openDirectConversation } from "../../functions/src/chats/openDirectConversation";
import { purgeChatsData } from "../../functions/src/chats/purge";
import { syncDeviceKeys } from "../../functions/src/chats/syncDeviceKeys";
import { firestore } from "../../functions/src/core/firebase";
import {
  createTestDirectChat,
  createTestGroup,
  createTestMessage,
  listStoredMessages,
  readConversation,
} from "../support/chatFactories";
import { matchRefusal, openTestSession, runCallable } from "../support/clients";
import {
  createTestBlock,
  createTestCampus,
  createTestDevice,
  createTestUniversity,
  createTestUser,
  suspendTestUser,
} from "../support/factories";

describe("openDirectConversation", () => {
  it("creates a conversation with the keys of both users' devices", async () => {
    const { maya, tomas } = await createTestCampus();
    const session = await openTestSession(maya);

    const { conversationId } = await session.call(openDirectConversationContract, {
      userId: tomas.userId,
    });

    expect((await readConversation(conversationId)).deviceKeys).toEqual({
      [maya.deviceId]: { userId: maya.userId, publicKey: maya.publicKey },
      [tomas.deviceId]: { userId: tomas.userId, publicKey: tomas.publicKey },
    });
  });

  it("gives both users the same conversation when they open it at once", async () => {
    const { maya, tomas } = await createTestCampus();

    const [first, second] = await Promise.all([
      runCallable(openDirectConversation, maya, { userId: tomas.userId }),
      runCallable(openDirectConversation, tomas, { userId: maya.userId }),
    ]);

    expect(first).toEqual(second);
  });

  it.each([
    ["the caller's own id", "invalidInput", async ({ maya }) => maya.userId],
    ["a malformed id", "invalidInput", async () => "a/b"],
    ["an unknown user", "notFound", async () => "nobody"],
    [
      "a user of another university",
      "notFound",
      async () => (await createTestUser(await createTestUniversity())).userId,
    ],
    [
      "a user who blocked the caller",
      "notFound",
      ({ maya, tomas }) => createTestBlock(tomas, maya).then(() => tomas.userId),
    ],
    [
      "a friends-only user",
      "friendsOnly",
      async ({ university }) =>
        (await createTestUser(university, { messagePolicy: "friends" })).userId,
    ],
    [
      "a suspended caller",
      "suspended",
      ({ maya, tomas }) => suspendTestUser(maya).then(() => tomas.userId),
    ],
  ])("refuses %s with %s", async (_, reason, arrange) => {
    const campus = await createTestCampus();
    const userId = await arrange(campus);

    await expect(
      runCallable(openDirectConversation, campus.maya, { userId }),
    ).rejects.toMatchObject(matchRefusal(reason));
  });
});

describe("changeMembers", () => {
  function applyChange(conversation, change) {
    return firestore.runTransaction((transaction) =>
      changeMembers(transaction, conversation, change),
    );
  }

  it("replaces a removed member's device keys with an added member's", async () => {
    const { maya, tomas, priya } = await createTestCampus();
    const group = await createTestGroup([maya, tomas]);

    await applyChange(group, { addedIds: [priya.userId], removedIds: [tomas.userId] });

    const { deviceKeys } = await readConversation(group.id);
    expect(Object.keys(deviceKeys).sort()).toEqual([maya.deviceId, priya.deviceId].sort());
  });

  it("refuses a member past the limit", async () => {
    const { maya } = await createTestCampus();
    const group = await createTestGroup([maya]);
    const addedIds = Array.from({ length: MAX_MEMBER_COUNT }, (_, index) => `user${index}`);

    await expect(applyChange(group, { addedIds })).rejects.toMatchObject(
      matchRefusal("conversationFull"),
    );
  });
});

describe("syncDeviceKeys", () => {
  it("announces a new key once, however often it runs", async () => {
    const { maya, conversation } = await createTestDirectChat();
    const tablet = await createTestDevice(maya);

    await syncDeviceKeys(maya.userId);
    await syncDeviceKeys(maya.userId);

    expect(await listStoredMessages(conversation.id)).toMatchObject([
      { senderId: maya.userId, event: { type: "keyChanged", publicKeys: [tablet.publicKey] } },
    ]);
  });

  it("removes a revoked device's key without an announcement", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    await firestore.doc(`devices/${maya.deviceId}`).update({ revoked: true });

    await syncDeviceKeys(maya.userId);

    expect(Object.keys((await readConversation(conversation.id)).deviceKeys)).toEqual([
      tomas.deviceId,
    ]);
    expect(await listStoredMessages(conversation.id)).toEqual([]);
  });
});

it("tombstoneMessage erases the ciphertext and names the moderator", async () => {
  const { maya, conversation } = await createTestDirectChat();
  const messageId = await createTestMessage(conversation, maya, "Hello");

  await tombstoneMessage(conversation.id, messageId);

  const message = (
    await firestore.doc(`conversations/${conversation.id}/messages/${messageId}`).get()
  ).data();
  expect(message).toMatchObject({ kind: "deleted", deletedBy: "moderator" });
  expect(message).not.toHaveProperty("ciphertext");
});

describe("purgeChatsData", () => {
  it("keeps the user's messages for their partner", async () => {
    const { maya, conversation } = await createTestDirectChat();
    await createTestMessage(conversation, maya, "Hello");

    await purgeChatsData(maya.userId);

    expect(await listStoredMessages(conversation.id)).toHaveLength(1);
  });

  it("removes the user's receipts", async () => {
    const { maya, conversation } = await createTestDirectChat();
    await writeReceipt(conversation.id, maya.userId, Date.now());

    await purgeChatsData(maya.userId);

    expect(
      (await firestore.collection(`conversations/${conversation.id}/receipts`).get()).size,
    ).toBe(0);
  });

  it("hands the user's group to its longest-standing member", async () => {
    const { maya, tomas, priya } = await createTestCampus();
    const group = await createTestGroup([maya, tomas, priya]);

    await purgeChatsData(maya.userId);

    expect(await readConversation(group.id)).toMatchObject({
      memberIds: [tomas.userId, priya.userId],
      adminIds: [tomas.userId],
    });
  });

  it("deletes a direct conversation when both accounts are deleted", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    await createTestMessage(conversation, maya, "Hello");
    await firestore.doc(`users/${tomas.userId}`).delete();

    await purgeChatsData(maya.userId);

    expect(await listStoredMessages(conversation.id)).toEqual([]);
  });
});
