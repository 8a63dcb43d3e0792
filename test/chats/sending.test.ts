import { DAY_MS, MINUTE_MS } from "@domain/time";
import { getConversationList } from "@/features/chats/conversations";
import { deleteMessage, sendMessage } from "@/features/chats/sending/outbox";
import { stageMedia } from "@/services/media/stagedMedia";
import { syncDeviceKeys } from "../../functions/src/chats/syncDeviceKeys";
import { firestore } from "../../functions/src/core/firebase";
import { startChatClient } from "../support/chatClient";
import {
  createTestConversation,
  createTestDirectChat,
  createTestGroup,
  listStoredMessages,
} from "../support/chatFactories";
import { addCleanup } from "../support/cleanup";
import { createTestBlock, createTestCampus, createTestDevice } from "../support/factories";
import { createPickedPhoto, isMediaStored } from "../support/mediaFactories";
import { waitUntil } from "../support/waitUntil";

function shiftClock(offsetMs) {
  const getRealTime = Date.now;
  const spy = jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + offsetMs);
  addCleanup(() => spy.mockRestore());
}

async function startWithConversation(user, conversation) {
  const client = await startChatClient(user);
  await waitUntil(() =>
    expect(getConversationList(client.session).findById(conversation.id)).toBeDefined(),
  );
  return client;
}

it("sends one message when the write lands, its acknowledgement is lost and the app restarts", async () => {
  const { maya, conversation } = await createTestDirectChat();
  const client = await startWithConversation(maya, conversation);
  // The first write opens the stream, whose handshake needs a reply.
  await client.sendText(conversation.id, "First");
  await waitUntil(() => expect(client.listQueued()).toEqual([]));
  client.proxy.setMode("dropResponses");
  await client.sendText(conversation.id, "Second");
  await waitUntil(async () => expect(await listStoredMessages(conversation.id)).toHaveLength(2));
  await client.stopClient();

  const restarted = await startChatClient(maya, { disk: client.disk });

  await waitUntil(() => expect(restarted.listQueued()).toEqual([]));
  await waitUntil(() => expect(restarted.listTexts(conversation.id)).toEqual(["First", "Second"]));
  expect(await listStoredMessages(conversation.id)).toHaveLength(2);
});

it("counts no attempt during ten minutes offline, and sends on reconnect", async () => {
  const { maya, conversation } = await createTestDirectChat();
  const client = await startWithConversation(maya, conversation);
  client.setOnline(false);
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  await client.sendText(conversation.id, "Hello");

  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  jest.useRealTimers();
  expect(client.listQueued()).toMatchObject([{ status: "pending", attemptCount: 0 }]);
  client.setOnline(true);

  await waitUntil(async () => expect(await listStoredMessages(conversation.id)).toHaveLength(1));
});

it("puts a reply last on both phones although its sender's clock is a day behind", async () => {
  const { maya, tomas, conversation } = await createTestDirectChat();
  const [asker, replier] = await Promise.all([startChatClient(maya), startChatClient(tomas)]);
  await asker.sendText(conversation.id, "Question");
  await waitUntil(() => expect(replier.listTexts(conversation.id)).toEqual(["Question"]));

  shiftClock(-DAY_MS);
  await replier.sendText(conversation.id, "Reply");

  await waitUntil(() => expect(asker.listTexts(conversation.id)).toEqual(["Question", "Reply"]));
  await waitUntil(() => expect(replier.listTexts(conversation.id)).toEqual(["Question", "Reply"]));
});

it("encrypts a queued message for a device that the partner linked meanwhile", async () => {
  const { maya, tomas, conversation } = await createTestDirectChat();
  const client = await startWithConversation(maya, conversation);
  client.setOnline(false);
  await client.sendText(conversation.id, "Hello");
  const tablet = await startChatClient(await createTestDevice(tomas));
  await syncDeviceKeys(tomas.userId);

  client.setOnline(true);

  await waitUntil(() => expect(tablet.listTexts(conversation.id)).toEqual(["system", "Hello"]));
});

it("holds a message for a partner with no device, and sends it when they sign in", async () => {
  const { maya, tomas, conversation } = await createTestDirectChat();
  await firestore.doc(`devices/${tomas.deviceId}`).update({ revoked: true });
  await syncDeviceKeys(tomas.userId);
  const client = await startChatClient(maya);
  await client.sendText(conversation.id, "Hello");
  await waitUntil(() =>
    expect(client.listQueued()).toMatchObject([{ status: "pending", reason: "noDevice" }]),
  );

  const newPhone = await startChatClient(await createTestDevice(tomas));
  await syncDeviceKeys(tomas.userId);

  await waitUntil(() => expect(newPhone.listTexts(conversation.id)).toContain("Hello"));
});

it("fails a message after three denials, without revealing the block", async () => {
  const { maya, tomas, conversation } = await createTestDirectChat();
  await createTestBlock(tomas, maya);
  const client = await startChatClient(maya);

  await client.sendText(conversation.id, "Hello");

  await waitUntil(() =>
    expect(client.listQueued()).toMatchObject([
      { status: "failed", attemptCount: 3, reason: "unreachable" },
    ]),
  );
});

it("fails a message to a group that the sender is not in", async () => {
  const { maya, tomas, priya } = await createTestCampus();
  const group = await createTestGroup([tomas, priya]);
  const client = await startChatClient(maya);

  await client.sendText(group.id, "Hello");

  await waitUntil(() =>
    expect(client.listQueued()).toMatchObject([{ status: "failed", reason: "notMember" }]),
  );
});

it("wraps no key for a listed device whose owner is not a member", async () => {
  const { maya, tomas, priya } = await createTestCampus();
  const conversation = await createTestConversation([maya, tomas, priya]);
  const client = await startChatClient(maya);

  await client.sendText(conversation.id, "Hello");

  await waitUntil(() => expect(client.listQueued()[0].attemptCount).toBeGreaterThan(0));
  expect(await listStoredMessages(conversation.id)).toEqual([]);
});

it("refuses a text of only spaces", async () => {
  const { maya, conversation } = await createTestDirectChat();
  const client = await startChatClient(maya);

  await expect(client.sendText(conversation.id, " \n ")).rejects.toMatchObject({
    reason: "invalidInput",
  });
});

it("never stores a queued message that its sender deleted", async () => {
  const { maya, conversation } = await createTestDirectChat();
  const client = await startChatClient(maya, { isOnline: false });
  const id = await client.sendText(conversation.id, "Oops");
  const [{ payload }] = client.listQueued();
  await deleteMessage(client.session, { id, ...payload });

  client.setOnline(true);

  await waitUntil(() => expect(client.listQueued()).toEqual([]));
  expect(await listStoredMessages(conversation.id)).toEqual([]);
});

describe("a photo", () => {
  async function sendPhoto() {
    const { maya, tomas, conversation } = await createTestDirectChat();
    const [sender, recipient] = await Promise.all([startChatClient(maya), startChatClient(tomas)]);
    const staged = await stageMedia(sender.session, await createPickedPhoto());
    await sendMessage(sender.session, conversation.id, { kind: "photo", staged });
    await waitUntil(() => expect(recipient.listTexts(conversation.id)).toEqual(["photo"]));
    return { sender, staged, message: recipient.listMessages(conversation.id)[0] };
  }

  it("carries its decryption key only inside the ciphertext", async () => {
    const { staged, message } = await sendPhoto();

    const stored = await firestore
      .doc(`conversations/${message.conversationId}/messages/${message.id}`)
      .get();
    expect(message.content.media.decryptionKey).toBe(staged.decryptionKey);
    expect(JSON.stringify(stored.data())).not.toContain(staged.decryptionKey);
  });

  it("leaves the media store when it is deleted for everyone", async () => {
    const { sender, message } = await sendPhoto();
    expect(await isMediaStored(message.content.media)).toBe(true);

    await deleteMessage(sender.session, message);

    await waitUntil(async () => expect(await isMediaStored(message.content.media)).toBe(false));
  });
});
