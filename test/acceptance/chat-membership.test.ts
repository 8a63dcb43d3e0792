import { doc, getDocFromServer } from "firebase/firestore";
import { revokeDeviceContract } from "@domain/auth/callables";
import { getMessagePath } from "@domain/chats/message";
import {
  addGroupMembersContract,
  leaveGroupContract,
  removeGroupMemberContract,
} from "@domain/groups/callables";
import { startChats } from "@/features/chats/chatEngine";
import { getOutbox, sendMessage } from "@/features/chats/outbox";
import { getThread } from "@/features/chats/threads";
import { firestore } from "../../functions/src/core/firebase";
import { createTestDirectChat, createTestGroup } from "../support/chatFactories";
import { connectAs, createTestServices, openTestSession } from "../support/clients";
import { createTestCampus } from "../support/factories";
import { waitUntil } from "../support/waitUntil";

const DENIAL = { code: "permission-denied" };

async function openChats(user, services) {
  const session = await openTestSession(user, services);
  startChats(session);
  return session;
}

/** Resolves to the message's path once the server has it. */
async function sendText(session, { id: conversationId }, text) {
  const messageId = await sendMessage(session, conversationId, { kind: "text", text });
  await waitUntil(() => expect(getOutbox(session).store.getState().items).toEqual([]));
  return getMessagePath(conversationId, messageId);
}

/** Everything that the device can decrypt, including the history on the server. */
async function listReadableTexts(session, conversation) {
  const thread = getThread(session, conversation.id);
  await thread.loadOlder();
  return thread.store.getState().messages.flatMap(({ content }) => content.text ?? []);
}

function expectTexts(session, conversation, expectedTexts) {
  return waitUntil(async () =>
    expect(await listReadableTexts(session, conversation)).toEqual(expectedTexts),
  );
}

function fetchAs(user, path) {
  return getDocFromServer(doc(connectAs(user), path));
}

it("lets an offline recipient read a message whose sender has signed out since", async () => {
  const { maya, tomas, conversation } = await createTestDirectChat();
  const tomasServices = createTestServices();
  const tomasSession = await openChats(tomas, tomasServices);
  tomasServices.connectivity.setOnline(false);
  const mayaSession = await openChats(maya);
  await sendText(mayaSession, conversation, "See you at eight");
  await mayaSession.call(revokeDeviceContract, { deviceId: maya.deviceId });

  tomasServices.connectivity.setOnline(true);

  await expectTexts(tomasSession, conversation, ["See you at eight"]);
});

describe("in a group", () => {
  let maya, tomas, priya, group, mayaSession;

  beforeEach(async () => {
    ({ maya, tomas, priya } = await createTestCampus());
    group = await createTestGroup([maya, tomas]);
    mayaSession = await openChats(maya);
  });

  function addMember({ userId }) {
    return mayaSession.call(addGroupMembersContract, {
      conversationId: group.id,
      userIds: [userId],
    });
  }

  function removeMember({ userId }) {
    return mayaSession.call(removeGroupMemberContract, { conversationId: group.id, userId });
  }

  it("shows a late joiner only the messages since they joined", async () => {
    await sendText(mayaSession, group, "before");
    await addMember(priya);
    await sendText(mayaSession, group, "after");

    await expectTexts(await openChats(priya), group, ["after"]);
  });

  it("denies a late joiner the ciphertext of an earlier message", async () => {
    const path = await sendText(mayaSession, group, "before");
    await addMember(priya);

    await expect(fetchAs(priya, path)).rejects.toMatchObject(DENIAL);
  });

  it("denies a removed member the ciphertext of a later message", async () => {
    await removeMember(tomas);
    const path = await sendText(mayaSession, group, "after");

    await expect(fetchAs(tomas, path)).rejects.toMatchObject(DENIAL);
  });

  it("wraps no key for a member who has left", async () => {
    const tomasSession = await openTestSession(tomas);
    await tomasSession.call(leaveGroupContract, { conversationId: group.id });

    const path = await sendText(mayaSession, group, "after");

    const wrappedKeys = (await firestore.doc(path).get()).get("wrappedKeys");
    expect(Object.keys(wrappedKeys)).toEqual([maya.deviceId]);
  });

  it("shows a member who was removed and added again nothing from in between", async () => {
    await sendText(mayaSession, group, "before");
    await removeMember(tomas);
    await sendText(mayaSession, group, "in between");
    await addMember(tomas);
    await sendText(mayaSession, group, "after");

    await expectTexts(await openChats(tomas), group, ["before", "after"]);
  });

  it("fails a removed member's message", async () => {
    const tomasSession = await openChats(tomas);
    await removeMember(tomas);

    await sendMessage(tomasSession, group.id, { kind: "text", text: "Still here?" });

    await waitUntil(() =>
      expect(getOutbox(tomasSession).store.getState().items).toMatchObject([
        { status: "failed", reason: "notMember" },
      ]),
    );
  });
});
