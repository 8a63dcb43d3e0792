import { MAX_MEMBER_COUNT } from "@domain/chats/conversation";
import { firestore } from "../../functions/src/core/firebase";
import { createGroupsFunctions } from "../../functions/src/groups";
import { createTestGroup, listStoredMessages, readConversation } from "../support/chatFactories";
import { matchRefusal, runCallable } from "../support/clients";
import {
  createTestBlock,
  createTestCampus,
  createTestFriendship,
  createTestId,
  createTestUniversity,
  createTestUser,
  suspendTestUser,
} from "../support/factories";

const functions = createGroupsFunctions();

let university, maya, tomas, priya, group;

beforeEach(async () => {
  ({ university, maya, tomas, priya } = await createTestCampus());
  group = await createTestGroup([maya, tomas]);
});

function callOnGroup(name, caller, input = {}) {
  return runCallable(functions[name], caller, { conversationId: group.id, ...input });
}

function createGroup(overrides = {}) {
  const input = { requestId: createTestId(), title: "Flat 12", userIds: [tomas.userId] };
  return runCallable(functions.createGroup, maya, { ...input, ...overrides });
}

function addMember(user) {
  return callOnGroup("addGroupMembers", maya, { userIds: [user.userId] });
}

async function listEvents(conversationId = group.id) {
  return (await listStoredMessages(conversationId)).map((message) => message.event);
}

describe("createGroup", () => {
  it("makes the creator the admin and holds every member's device key", async () => {
    const { conversationId } = await createGroup({ title: "  Flat 12 " });

    const conversation = await readConversation(conversationId);
    expect(conversation).toMatchObject({
      type: "group",
      title: "Flat 12",
      memberIds: [maya.userId, tomas.userId],
      adminIds: [maya.userId],
      deviceKeys: group.deviceKeys,
    });
  });

  it("creates one group and one system message for a repeated request", async () => {
    const requestId = createTestId();
    const first = await createGroup({ requestId });

    expect(await createGroup({ requestId })).toEqual(first);
    expect(await listEvents(first.conversationId)).toEqual([{ type: "groupCreated" }]);
  });

  it("counts a user who is listed twice once", async () => {
    const userIds = [tomas.userId, maya.userId, tomas.userId];

    const { conversationId } = await createGroup({ userIds });

    expect((await readConversation(conversationId)).memberIds).toEqual([maya.userId, tomas.userId]);
  });

  it.each([
    ["a blank title", () => ({ title: "  " })],
    ["a title with a line break", () => ({ title: "Flat\n12" })],
    ["a title of 51 characters", () => ({ title: "a".repeat(51) })],
    ["no other member", () => ({ userIds: [maya.userId] })],
    ["257 members", () => ({ userIds: Array.from({ length: MAX_MEMBER_COUNT }, createTestId) })],
  ])("refuses %s", async (_name, getOverrides) => {
    await expect(createGroup(getOverrides())).rejects.toMatchObject(matchRefusal("invalidInput"));
  });

  it("names the users who cannot be added", async () => {
    await createTestBlock(priya, maya);

    await expect(createGroup({ userIds: [tomas.userId, priya.userId] })).rejects.toMatchObject({
      details: { reason: "membersUnreachable", userIds: [priya.userId] },
    });
  });

  it("refuses a suspended user", async () => {
    await suspendTestUser(maya);

    await expect(createGroup()).rejects.toMatchObject(matchRefusal("suspended"));
  });
});

describe("addGroupMembers", () => {
  it("adds the user with their device key", async () => {
    await addMember(priya);

    expect(await readConversation(group.id)).toMatchObject({
      memberIds: [maya.userId, tomas.userId, priya.userId],
      deviceKeys: { [priya.deviceId]: { publicKey: priya.publicKey } },
    });
  });

  it("adds a friend who accepts messages only from friends", async () => {
    const friend = await createTestUser(university, { messagePolicy: "friends" });
    await createTestFriendship(maya, friend);

    await addMember(friend);

    expect((await readConversation(group.id)).memberIds).toContain(friend.userId);
  });

  it.each([
    ["who blocked the admin", () => createTestBlock(priya, maya).then(() => priya)],
    ["whom the admin blocked", () => createTestBlock(maya, priya).then(() => priya)],
    [
      "whose messagePolicy is friends",
      () => createTestUser(university, { messagePolicy: "friends" }),
    ],
    ["of another university", async () => createTestUser(await createTestUniversity())],
    ["who does not exist", async () => ({ userId: createTestId() })],
  ])("refuses a user %s", async (_name, createUser) => {
    await expect(addMember(await createUser())).rejects.toMatchObject(
      matchRefusal("membersUnreachable"),
    );
  });

  it("gives the last place to one of two parallel requests", async () => {
    const otherIds = Array.from({ length: MAX_MEMBER_COUNT - 3 }, createTestId);
    await firestore
      .doc(`conversations/${group.id}`)
      .update({ memberIds: [...group.memberIds, ...otherIds] });
    const jonas = await createTestUser(university);

    const results = await Promise.allSettled([addMember(priya), addMember(jonas)]);

    expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
      { reason: matchRefusal("conversationFull") },
    ]);
    expect((await readConversation(group.id)).memberIds).toHaveLength(MAX_MEMBER_COUNT);
  });
});

describe("removeGroupMember", () => {
  it("removes the member with their device key", async () => {
    await callOnGroup("removeGroupMember", maya, { userId: tomas.userId });

    const { memberIds, deviceKeys } = await readConversation(group.id);
    expect(memberIds).toEqual([maya.userId]);
    expect(Object.keys(deviceKeys)).toEqual([maya.deviceId]);
  });

  it("tells the removed member", async () => {
    await callOnGroup("removeGroupMember", maya, { userId: tomas.userId });

    expect((await listStoredMessages(group.id))[0].recipientIds).toContain(tomas.userId);
  });

  it("refuses to remove the caller", async () => {
    await expect(
      callOnGroup("removeGroupMember", maya, { userId: maya.userId }),
    ).rejects.toMatchObject(matchRefusal("invalidInput"));
  });

  it("leaves one admin when two remove each other at once", async () => {
    await callOnGroup("promoteGroupMember", maya, { userId: tomas.userId });

    await Promise.allSettled([
      callOnGroup("removeGroupMember", maya, { userId: tomas.userId }),
      callOnGroup("removeGroupMember", tomas, { userId: maya.userId }),
    ]);

    expect((await readConversation(group.id)).adminIds).toHaveLength(1);
  });
});

describe("promoteGroupMember", () => {
  it("lets the promoted member manage the group", async () => {
    await callOnGroup("promoteGroupMember", maya, { userId: tomas.userId });

    await callOnGroup("renameGroup", tomas, { title: "Flat 13" });

    expect((await readConversation(group.id)).title).toBe("Flat 13");
  });

  it("refuses a user who is not a member", async () => {
    await expect(
      callOnGroup("promoteGroupMember", maya, { userId: priya.userId }),
    ).rejects.toMatchObject(matchRefusal("notFound"));
  });
});

describe("leaveGroup", () => {
  it("makes the longest-standing member an admin when the last admin leaves", async () => {
    await addMember(priya);

    await callOnGroup("leaveGroup", maya);

    expect((await readConversation(group.id)).adminIds).toEqual([tomas.userId]);
  });

  it("announces the departure and then the new admin", async () => {
    await callOnGroup("leaveGroup", maya);

    expect(await listEvents()).toEqual([
      { type: "memberLeft" },
      { type: "adminPromoted", userId: tomas.userId },
    ]);
  });

  it("lets a suspended member leave", async () => {
    await suspendTestUser(tomas);

    await callOnGroup("leaveGroup", tomas);

    expect((await readConversation(group.id)).memberIds).toEqual([maya.userId]);
  });

  it("deletes the group and its messages when the last member leaves", async () => {
    await callOnGroup("leaveGroup", tomas);
    await callOnGroup("leaveGroup", maya);

    expect((await firestore.doc(`conversations/${group.id}`).get()).exists).toBe(false);
    expect(await listEvents()).toEqual([]);
  });

  it("refuses a plan's conversation", async () => {
    group = await createTestGroup([maya, tomas], { type: "plan" });

    await expect(callOnGroup("leaveGroup", tomas)).rejects.toMatchObject(matchRefusal("forbidden"));
  });
});

describe.each([
  ["addGroupMembers", "membersAdded", () => ({ userIds: [priya.userId] })],
  ["removeGroupMember", "memberRemoved", () => ({ userId: tomas.userId })],
  ["promoteGroupMember", "adminPromoted", () => ({ userId: tomas.userId })],
  ["renameGroup", "groupRenamed", () => ({ title: "Flat 13" })],
])("%s", (name, eventType, getInput) => {
  it("posts one system message for a repeated request", async () => {
    await callOnGroup(name, maya, getInput());
    await callOnGroup(name, maya, getInput());

    expect(await listEvents()).toEqual([{ type: eventType, ...getInput() }]);
  });

  it("refuses a member who is not an admin", async () => {
    await expect(callOnGroup(name, tomas, getInput())).rejects.toMatchObject(
      matchRefusal("notAdmin"),
    );
  });

  it("refuses a user who is not a member", async () => {
    await expect(callOnGroup(name, priya, getInput())).rejects.toMatchObject(
      matchRefusal("notFound"),
    );
  });

  it("refuses the host of a plan's conversation", async () => {
    group = await createTestGroup([maya, tomas], { type: "plan" });

    await expect(callOnGroup(name, maya, getInput())).rejects.toMatchObject(
      matchRefusal("forbidden"),
    );
  });
});
