import { decryptPayload } from "@domain/chats/payload";
import { encodeUtf8 } from "@domain/encoding";
import { getKnownKeys } from "@/features/chats/knownKeys";
import { HISTORY_PAGE_SIZE } from "@/features/chats/receiving/messageQueries";
import { getMessageContentKey } from "@/features/chats/receiving/messageReader";
import { getSummary, markConversationRead } from "@/features/chats/summaries";
import { getThread } from "@/features/chats/threads";
import { answerMessages } from "../../dev/classmate/answerMessages";
import { createMessageFields, writeMessageFields } from "../../dev/seed/chatWriters";
import { tombstoneMessage } from "../../functions/src/chats/messages";
import { syncDeviceKeys } from "../../functions/src/chats/syncDeviceKeys";
import { firestore } from "../../functions/src/core/firebase";
import { startChatClient } from "../support/chatClient";
import {
  createTestConversation,
  createTestDirectChat,
  createTestGroup,
  createTestHistory,
  createTestMessage,
  listStoredMessages,
  withEarlyLink,
} from "../support/chatFactories";
import { openTestSession } from "../support/clients";
import { createTestCampus, createTestDevice } from "../support/factories";
import { waitUntil } from "../support/waitUntil";

const CONTENT = { kind: "text", text: "Hello" };

describe("a message that cannot be trusted or read", () => {
  const unknownPayload = encodeUtf8(JSON.stringify({ version: 2, content: CONTENT }));

  it.each([
    [
      "a corrupt ciphertext",
      ({ group, maya }) => ({
        ...createMessageFields(group, maya, "bad", CONTENT),
        ciphertext: "not base64",
      }),
    ],
    [
      "an unknown payload version",
      ({ group, maya }) => createMessageFields(group, maya, "bad", CONTENT, unknownPayload),
    ],
    [
      "an unknown kind",
      ({ group, maya }) => ({ ...createMessageFields(group, maya, "bad", CONTENT), kind: "poll" }),
    ],
    [
      "a kind that its payload contradicts",
      ({ group, maya }) => ({
        ...createMessageFields(group, maya, "bad", CONTENT),
        kind: "reaction",
      }),
    ],
    [
      "the envelope of another message",
      ({ group, maya }) => createMessageFields(group, maya, "original", CONTENT),
    ],
    [
      "Maya's envelope under another member's name and key",
      ({ group, maya, priya }) => ({
        ...createMessageFields(group, maya, "bad", CONTENT),
        senderId: priya.userId,
        senderDeviceId: priya.deviceId,
        senderPublicKey: priya.publicKey,
      }),
    ],
    [
      "another member's envelope under Maya's name and key",
      ({ group, maya, priya }) => ({
        ...createMessageFields(group, { ...priya, userId: maya.userId }, "bad", CONTENT),
        senderDeviceId: maya.deviceId,
        senderPublicKey: maya.publicKey,
      }),
    ],
  ])("is unreadable with %s, and the next one arrives", async (_, createFields) => {
    const { maya, tomas, priya } = await createTestCampus();
    const group = await createTestGroup([maya, tomas, priya]);
    await writeMessageFields(createFields({ group, maya, priya }), { id: "bad" });
    await createTestMessage(group, maya, "Next", { id: "next" });

    const client = await startChatClient(tomas);

    await waitUntil(() => expect(client.listTexts(group.id)).toEqual(["unreadable", "Next"]));
  });
});

describe("a partner's new key", () => {
  async function startWithKnownPartner() {
    const chat = await createTestDirectChat();
    const { session } = await startChatClient(chat.tomas);
    const listKeys = () => getKnownKeys(session).store.getState().keysByUser[chat.maya.userId];
    await waitUntil(() => expect(listKeys()).toHaveLength(1));
    return { ...chat, listKeys, newDevice: await createTestDevice(chat.maya) };
  }

  it("is noticed when only a message carries it", async () => {
    const { conversation, newDevice, listKeys } = await startWithKnownPartner();

    await createTestMessage(conversation, newDevice, "Hello");

    await waitUntil(() => expect(listKeys()[1].unannouncedAt).toEqual(expect.any(Number)));
  });

  it("is noticed when it is added to the conversation without a system message", async () => {
    const { maya, tomas, newDevice, listKeys } = await startWithKnownPartner();

    await createTestConversation([maya, tomas, newDevice]);

    await waitUntil(() => expect(listKeys()[1].unannouncedAt).toEqual(expect.any(Number)));
  });

  it("needs no second notice when a system message announces it", async () => {
    const { maya, newDevice, listKeys } = await startWithKnownPartner();

    await syncDeviceKeys(maya.userId);

    await waitUntil(() =>
      expect(listKeys()[1]).toEqual({ publicKey: newDevice.publicKey, unannouncedAt: null }),
    );
  });
});

describe("read state", () => {
  it("follows the user's other device", async () => {
    const { maya, tomas } = await createTestCampus();
    const tabletIdentity = await createTestDevice(tomas);
    const conversation = await createTestConversation([maya, tomas, tabletIdentity]);
    await createTestMessage(conversation, maya, "Hello");
    const [phone, tablet] = await Promise.all([
      startChatClient(tomas),
      startChatClient(tabletIdentity),
    ]);
    const listUnread = ({ session }) => getSummary(session, conversation.id).unread;
    await waitUntil(() => expect([...listUnread(phone), ...listUnread(tablet)]).toHaveLength(2));

    markConversationRead(phone.session, conversation.id);

    await waitUntil(() => expect(listUnread(tablet)).toEqual([]));
  });

  it("reaches the server after a restart when the chat was read offline", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    const sentAt = Date.now();
    await createTestMessage(conversation, maya, "Hello", { sentAt });
    const client = await startChatClient(tomas);
    await client.waitUntilCaughtUp();
    client.setOnline(false);
    markConversationRead(client.session, conversation.id);
    await waitUntil(() => expect(getSummary(client.session, conversation.id).unread).toEqual([]));
    await client.stopClient();

    await startChatClient(tomas, { disk: client.disk });

    const receipt = firestore.doc(`conversations/${conversation.id}/receipts/${tomas.userId}`);
    await waitUntil(async () =>
      expect((await receipt.get()).get("readAt").toMillis()).toBe(sentAt),
    );
  });
});

describe("history", () => {
  it("pages back to its start with no gap or repeat, although all messages share one time", async () => {
    const messageCount = HISTORY_PAGE_SIZE + 5;
    const { maya, tomas, conversation } = await createTestDirectChat();
    await createTestHistory(conversation, maya, messageCount, 0);
    const thread = getThread(await openTestSession(tomas), conversation.id);

    await thread.loadOlder();
    await thread.loadOlder();

    expect(thread.store.getState()).toMatchObject({
      hasFullHistory: true,
      messages: Array.from({ length: messageCount }, (_, index) => ({
        content: { text: `Message ${index}` },
      })),
    });
  });

  it("keeps the tombstone of an earlier message out of the loaded range, which would get a gap", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    const deletedId = await createTestMessage(conversation, maya, "Earlier", { sentAt: 1000 });
    await createTestMessage(conversation, maya, "Latest");
    await tombstoneMessage(conversation.id, deletedId);

    const client = await startChatClient(withEarlyLink(tomas));

    await client.waitUntilCaughtUp();
    expect(client.listTexts(conversation.id)).toEqual(["Latest"]);
  });
});

it("gives a reporter the key with which the server reads that message", async () => {
  const { maya, tomas, conversation } = await createTestDirectChat();
  const messageId = await createTestMessage(conversation, maya, "Hello");
  const { session } = await startChatClient(tomas);

  const contentKey = await getMessageContentKey(session, conversation.id, messageId);

  const [stored] = await listStoredMessages(conversation.id);
  expect(decryptPayload(stored.ciphertext, contentKey)).toEqual(CONTENT);
});

it("gets a reply from the seeded classmate", async () => {
  const { maya, tomas, conversation } = await createTestDirectChat();
  const [client, classmate] = await Promise.all([startChatClient(maya), startChatClient(tomas)]);
  answerMessages(classmate.session, 0);

  await client.sendText(conversation.id, "Hello");

  await waitUntil(() =>
    expect(client.listMessages(conversation.id).map(({ senderId }) => senderId)).toEqual([
      maya.userId,
      tomas.userId,
    ]),
  );
});
