import { doc, getDocFromServer } from "firebase/firestore";
import { revokeDeviceContract } from "@domain/auth/callables";
import { getMessagePath } from "@domain/chats/message";
import {
  addGroupMembersContract,
  leaveGroupContract,
  removeGroupMemberContract,
} from "@domain/groups/callables";
import { getThread } from "@/features/chats/threads";
import { firestore } from "../../functions/src/core/firebase";
import { startChatClient } from "../support/chatClient";
import { createTestDirectChat, createTestGroup } from "../support/chatFactories";
import { connectAs, openTestSession } from "../support/clients";
import { createTestCampus } from "../support/factories";
import { waitUntil } from "../support/waitUntil";

const DENIAL = { code: "permission-denied" };

/** Resolves to the message's path once the server has it. */
async function sendText(client, { id: conversationId }, text) {
  const messageId = await client.sendText(conversationId, text);
  await waitUntil(() => expect(client.listQueued()).toEqual([]));
  return getMessagePath(conversationId, messageId);
}

/** Everything that the device can decrypt, including the history on the server. */
async function listReadableTexts({ session }, conversation) {
  const thread = getThread(session, conversation.id);
  await thread.loadOlder();
  return thread.store.getState().messages.flatMap(({ content }) => content.text ?? []);
}

function expectTexts(client, conversation, expectedTexts) {
  return waitUntil(async () =>
    expect(await listReadableTexts(client, conversation)).toEqual(expectedTexts),
  );
}

function fetchAs(user, path) {
  return getDocFromServer(doc(connectAs(user), path));
}

it("lets an offline recipient read a message whose sender has signed out since", async () => {
  const { maya, tomas, conversation } = await createTestDirectChat();
  const tomasClient = await startChatClient(tomas, { isOnline: false });
  const mayaClient = await startChatClient(maya);
  await sendText(mayaClient, conversation, "See you at eight");
  await mayaClient.session.call(revokeDeviceContract, { deviceId: maya.deviceId });

  tomasClient.setOnline(true);

  await expectTexts(tomasClient, conversation, ["See you at eight"]);
});

describe("in a group", () => {
  let maya, tomas, priya, group, mayaClient;

  beforeEach(async () => {
    ({ maya, tomas, priya } = await createTestCampus());
    group = await createTestGroup([maya, tomas]);
    mayaClient = await startChatClient(maya);
  });

  function addMember({ userId }) {
    return mayaClient.session.call(addGroupMembersContract, {
      conversationId: group.id,
      userIds: [userId],
    });
  }

  function removeMember({ userId }) {
    return mayaClient.session.call(removeGroupMemberContract, { conversationId: group.id, userId });
  }

  it("shows a late joiner only the messages since they joined", async () => {
    await sendText(mayaClient, group, "before");
    await addMember(priya);
    await sendText(mayaClient, group, "after");

    await expectTexts(await startChatClient(priya), group, ["after"]);
  });

  it("denies a late joiner the ciphertext of an earlier message", async () => {
    const path = await sendText(mayaClient, group, "before");
    await addMember(priya);

    await expect(fetchAs(priya, path)).rejects.toMatchObject(DENIAL);
  });

  it("denies a removed member the ciphertext of a later message", async () => {
    await removeMember(tomas);
    const path = await sendText(mayaClient, group, "after");

    await expect(fetchAs(tomas, path)).rejects.toMatchObject(DENIAL);
  });

  it("wraps no key for a member who has left", async () => {
    const tomasSession = await openTestSession(tomas);
    await tomasSession.call(leaveGroupContract, { conversationId: group.id });

    const path = await sendText(mayaClient, group, "after");

    const wrappedKeys = (await firestore.doc(path).get()).get("wrappedKeys");
    expect(Object.keys(wrappedKeys)).toEqual([maya.deviceId]);
  });

  it("shows a member who was removed and added again nothing from in between", async () => {
    await sendText(mayaClient, group, "before");
    await removeMember(tomas);
    await sendText(mayaClient, group, "in between");
    await addMember(tomas);
    await sendText(mayaClient, group, "after");

    await expectTexts(await startChatClient(tomas), group, ["before", "after"]);
  });

  it("fails a removed member's message", async () => {
    const tomasClient = await startChatClient(tomas);
    await removeMember(tomas);

    await tomasClient.sendText(group.id, "Still here?");

    await waitUntil(() =>
      expect(tomasClient.listQueued()).toMatchObject([{ status: "failed", reason: "notMember" }]),
    );
  });
});
