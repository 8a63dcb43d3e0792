import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from "firebase/firestore";
import { ENVELOPE_FIELD_NAMES, getMessagePath } from "@domain/chats/message";
import { MAX_MESSAGE_LENGTH } from "@domain/chats/payload";
import { createMessageFields, writeSystemMessage } from "../../dev/seed/chatWriters";
import { firestore } from "../../functions/src/core/firebase";
import {
  createTestConversation,
  createTestDirectChat,
  createTestGroup,
  createTestMessage,
} from "../support/chatFactories";
import { connectAs } from "../support/clients";
import {
  createTestBlock,
  createTestCampus,
  createTestDevice,
  createTestFriendship,
  createTestId,
  createTestUser,
  revokeTestDevice,
  suspendTestUser,
} from "../support/factories";

function writeMessageAs(sender, conversation, overrides = {}, text = "Hello") {
  const id = createTestId();
  return setDoc(doc(connectAs(sender), getMessagePath(conversation.id, id)), {
    ...createMessageFields(conversation, sender, id, { kind: "text", text }),
    sentAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...overrides,
  });
}

function writeTombstoneAs(user, path, overrides = {}) {
  return updateDoc(doc(connectAs(user), path), {
    ...Object.fromEntries(ENVELOPE_FIELD_NAMES.map((name) => [name, deleteField()])),
    kind: "deleted",
    deletedBy: "sender",
    updatedAt: serverTimestamp(),
    ...overrides,
  });
}

function setFriendsOnly(user) {
  return firestore.doc(`users/${user.userId}`).update({ messagePolicy: "friends" });
}

describe("creating a message", () => {
  it("allows a member of a direct conversation", async () => {
    const { maya, conversation } = await createTestDirectChat();

    await assertSucceeds(writeMessageAs(maya, conversation));
  });

  it("allows the longest text that the app accepts", async () => {
    const { maya, conversation } = await createTestDirectChat();
    const text = `字${"\u20d7".repeat(15)}`.repeat(MAX_MESSAGE_LENGTH);

    await assertSucceeds(writeMessageAs(maya, conversation, {}, text));
  });

  it("allows a friend of someone who takes messages only from friends", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    await Promise.all([setFriendsOnly(tomas), createTestFriendship(maya, tomas)]);

    await assertSucceeds(writeMessageAs(maya, conversation));
  });

  it("allows a group message although another member blocked the sender", async () => {
    const { maya, tomas } = await createTestCampus();
    const group = await createTestGroup([maya, tomas]);
    await createTestBlock(tomas, maya);

    await assertSucceeds(writeMessageAs(maya, group));
  });

  it.each([
    ["is suspended", ({ maya }) => suspendTestUser(maya)],
    ["uses a revoked device", ({ maya }) => revokeTestDevice(maya)],
    ["is blocked by the partner", ({ maya, tomas }) => createTestBlock(tomas, maya)],
    ["has blocked the partner", ({ maya, tomas }) => createTestBlock(maya, tomas)],
    ["is not a friend of a friends-only partner", ({ tomas }) => setFriendsOnly(tomas)],
    ["writes to a deleted account", ({ tomas }) => firestore.doc(`users/${tomas.userId}`).delete()],
    [
      "writes to a locked chat",
      ({ maya, tomas }) => createTestConversation([maya, tomas], { isLocked: true }),
    ],
    [
      "omits a device that the partner has linked",
      async ({ maya, tomas }) =>
        createTestConversation([maya, tomas, await createTestDevice(tomas)]),
    ],
  ])("denies a sender who %s", async (_, arrange) => {
    const chat = await createTestDirectChat();
    await arrange(chat);

    await assertFails(writeMessageAs(chat.maya, chat.conversation));
  });

  it("denies a classmate who is not a member", async () => {
    const { priya, conversation } = await createTestDirectChat();

    await assertFails(writeMessageAs(priya, conversation));
  });

  it.each([
    ["another sender", ({ tomas }) => ({ senderId: tomas.userId })],
    [
      "another sender's device",
      ({ tomas }) => ({ senderDeviceId: tomas.deviceId, senderPublicKey: tomas.publicKey }),
    ],
    ["an unregistered public key", ({ priya }) => ({ senderPublicKey: priya.publicKey })],
    ["another conversation's id", () => ({ conversationId: "other" })],
    ["a missing recipient", ({ maya }) => ({ recipientIds: [maya.userId] })],
    [
      "an extra recipient",
      ({ conversation, priya }) => ({ recipientIds: [...conversation.memberIds, priya.userId] }),
    ],
    ["the kind system", () => ({ kind: "system" })],
    ["a sentAt from the client", () => ({ sentAt: Timestamp.fromMillis(0) })],
    ["an updatedAt from the client", () => ({ updatedAt: Timestamp.fromMillis(0) })],
    ["an unknown field", () => ({ text: "Hello" })],
    [
      "a number among the wrapped keys",
      ({ maya, tomas }) => ({
        wrappedKeys: { [maya.deviceId]: "A".repeat(127), [tomas.deviceId]: 1 },
      }),
    ],
    ["an oversized ciphertext", () => ({ ciphertext: "A".repeat(262_145) })],
    [
      "oversized wrapped keys",
      ({ maya, tomas }) => ({
        wrappedKeys: { [maya.deviceId]: "A".repeat(64), [tomas.deviceId]: "A".repeat(999) },
      }),
    ],
  ])("denies a message with %s", async (_, createOverrides) => {
    const chat = await createTestDirectChat();

    await assertFails(writeMessageAs(chat.maya, chat.conversation, createOverrides(chat)));
  });
});

describe("with a stored message from Maya to Tomás", () => {
  let chat;
  let path;

  beforeEach(async () => {
    chat = await createTestDirectChat();
    const messageId = await createTestMessage(chat.conversation, chat.maya, "Hello");
    path = getMessagePath(chat.conversation.id, messageId);
  });

  function listMessagesAs(reader, recipient) {
    const messages = collectionGroup(connectAs(reader), "messages");
    return getDocs(query(messages, where("recipientIds", "array-contains", recipient.userId)));
  }

  it("allows the recipient to get it", () =>
    assertSucceeds(getDoc(doc(connectAs(chat.tomas), path))));

  it("allows the recipient to list it", () =>
    assertSucceeds(listMessagesAs(chat.tomas, chat.tomas)));

  it("allows a suspended recipient to get it", async () => {
    await suspendTestUser(chat.tomas);

    await assertSucceeds(getDoc(doc(connectAs(chat.tomas), path)));
  });

  it("denies a classmate to get it", () => assertFails(getDoc(doc(connectAs(chat.priya), path))));

  it("denies a classmate to list it", () => assertFails(listMessagesAs(chat.priya, chat.tomas)));

  it("denies a signed-out client", () => assertFails(getDoc(doc(connectAs(null), path))));

  it("denies a moderator", async () => {
    const moderator = await createTestUser(chat.university, { account: { role: "moderator" } });

    await assertFails(getDoc(doc(connectAs(moderator), path)));
  });

  it("denies the recipient's revoked device", async () => {
    await revokeTestDevice(chat.tomas);

    await assertFails(listMessagesAs(chat.tomas, chat.tomas));
  });

  it("denies a member a list that is not limited to their own messages", async () => {
    const messages = collection(
      connectAs(chat.tomas),
      `conversations/${chat.conversation.id}/messages`,
    );

    await assertFails(getDocs(messages));
  });

  it("allows the sender to leave a tombstone", () =>
    assertSucceeds(writeTombstoneAs(chat.maya, path)));

  it("denies the recipient a tombstone", () => assertFails(writeTombstoneAs(chat.tomas, path)));

  it.each([
    ["keeps the ciphertext", { ciphertext: "AAAA" }],
    ["claims to be a moderator's", { deletedBy: "moderator" }],
    ["changes the recipients", { recipientIds: [] }],
    ["moves the message", { sentAt: serverTimestamp() }],
  ])("denies a tombstone that %s", (_, overrides) =>
    assertFails(writeTombstoneAs(chat.maya, path, overrides)),
  );

  it("denies the sender an edit", () =>
    assertFails(
      updateDoc(doc(connectAs(chat.maya), path), {
        ciphertext: "AAAA",
        updatedAt: serverTimestamp(),
      }),
    ));

  it("denies the sender to delete the document", () =>
    assertFails(deleteDoc(doc(connectAs(chat.maya), path))));

  it("denies a tombstone over the system message about the user's key", async () => {
    const { conversation, maya } = chat;
    const id = await writeSystemMessage(conversation, maya.userId, {
      type: "keyChanged",
      publicKeys: [],
    });

    await assertFails(
      writeTombstoneAs(maya, getMessagePath(conversation.id, id), { event: deleteField() }),
    );
  });
});
