import { createMessageFields } from "../../dev/seed/chatWriters";
import { firestore } from "../../functions/src/core/firebase";
import { createNotificationsFunctions } from "../../functions/src/notifications";
import { notifyOfCall, notifyOfMessage } from "../../functions/src/notifications/chatEvents";
import { createTestCall } from "../support/callFactories";
import { createTestDirectChat, createTestGroup } from "../support/chatFactories";
import {
  createTestBlock,
  createTestDevice,
  createTestId,
  suspendTestUser,
} from "../support/factories";
import {
  createRecordingPushSender,
  createTestPushToken,
  hasPushToken,
} from "../support/notificationFactories";

const TEXT = { kind: "text", text: "The door code is 4471" };

/** Maya and Tomás have a chat, and a push token each. */
async function createChatWithTokens() {
  const chat = await createTestDirectChat();
  await createTestPushToken(chat.maya);
  const token = await createTestPushToken(chat.tomas);
  return { ...chat, token, sender: createRecordingPushSender() };
}

function pushMessage({ sender, conversation, maya }, content = TEXT) {
  const id = createTestId();
  return notifyOfMessage(sender, { id, ...createMessageFields(conversation, maya, id, content) });
}

async function pushCall({ sender, conversation, maya }) {
  await notifyOfCall(sender, await createTestCall(conversation, [maya]), Date.now());
}

it("skips a message of an unknown kind without failing", async () => {
  const { sender, conversation, maya } = await createChatWithTokens();
  const reference = firestore.doc(`conversations/${conversation.id}/messages/${createTestId()}`);
  await reference.set({
    ...createMessageFields(conversation, maya, reference.id, TEXT),
    kind: "poll",
  });
  const trigger = createNotificationsFunctions({ pushSender: sender }).notifyOfMessage;
  await trigger.run({ data: await reference.get() });
  expect(sender.pushes).toEqual([]);
});

it("pushes the sender's name and nothing of the content", async () => {
  const chat = await createChatWithTokens();
  await pushMessage(chat);
  expect(chat.sender.pushes).toEqual([
    {
      platform: "ios",
      token: chat.token,
      title: "Maya Chen",
      body: "New message",
      channel: "messages",
      sound: "default",
      collapseKey: expect.any(String),
      ttlSec: 86_400,
      data: { type: "message", targetId: chat.conversation.id },
    },
  ]);
});

it("pushes to each of the recipient's devices", async () => {
  const chat = await createChatWithTokens();
  await createTestPushToken(await createTestDevice(chat.tomas));
  await pushMessage(chat);
  expect(chat.sender.pushes).toHaveLength(2);
});

it("words a push in the recipient's language", async () => {
  const chat = await createChatWithTokens();
  await firestore.doc(`users/${chat.tomas.userId}`).update({ language: "es" });
  await pushMessage(chat);
  expect(chat.sender.pushes).toMatchObject([{ body: "Nuevo mensaje" }]);
});

it("shows a group's title as typed", async () => {
  const chat = await createChatWithTokens();
  const title = "<b>{{name}}</b>";
  const conversation = await createTestGroup([chat.maya, chat.tomas], { title });
  await pushMessage({ ...chat, conversation });
  expect(chat.sender.pushes).toMatchObject([{ title: `Maya Chen · ${title}` }]);
});

it("does not push a reaction", async () => {
  const chat = await createChatWithTokens();
  await pushMessage(chat, { kind: "reaction", targetId: "message", emoji: "👍" });
  expect(chat.sender.pushes).toEqual([]);
});

it("deletes a token that the gateway rejected", async () => {
  const chat = await createChatWithTokens();
  await pushMessage({ ...chat, sender: createRecordingPushSender([chat.token]) });
  expect(await hasPushToken(chat.tomas)).toBe(false);
});

it("rings for a call for no longer than the call does", async () => {
  const chat = await createChatWithTokens();
  await pushCall(chat);
  expect(chat.sender.pushes).toMatchObject([
    { token: chat.token, channel: "calls", sound: "ringtone.wav", ttlSec: 45 },
  ]);
});

it("does not ring a suspended user", async () => {
  const chat = await createChatWithTokens();
  await suspendTestUser(chat.tomas);
  await pushCall(chat);
  expect(chat.sender.pushes).toEqual([]);
});

describe.each([
  ["messages", pushMessage],
  ["calls", pushCall],
])("%s", (category, sendPush) => {
  const muteChat = ({ tomas, conversation }) =>
    firestore
      .doc(`accounts/${tomas.userId}/chatSettings/${conversation.id}`)
      .set({ isMuted: true });
  const switchOffCategory = ({ tomas }) =>
    firestore.doc(`notificationSettings/${tomas.userId}`).set({ [category]: false });

  it.each([
    ["muted the chat", muteChat],
    ["switched them off", switchOffCategory],
    ["blocked the sender", ({ maya, tomas }) => createTestBlock(tomas, maya)],
    ["is blocked by the sender", ({ maya, tomas }) => createTestBlock(maya, tomas)],
  ])("are not pushed to a user who %s", async (_, arrange) => {
    const chat = await createChatWithTokens();
    await arrange(chat);
    await sendPush(chat);
    expect(chat.sender.pushes).toEqual([]);
  });
});
