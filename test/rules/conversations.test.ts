import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  collectionGroup,
  deleteDoc,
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
import { HOUR_MS } from "@domain/time";
import { writeReceipt } from "../../dev/seed/chatWriters";
import { createTestDirectChat, createTestGroup } from "../support/chatFactories";
import { connectAs } from "../support/clients";
import { createTestBlock, revokeTestDevice } from "../support/factories";

let maya, tomas, priya, conversation, path;

beforeEach(async () => {
  ({ maya, tomas, priya, conversation } = await createTestDirectChat());
  path = `conversations/${conversation.id}`;
});

describe("conversations", () => {
  function listConversationsAs(reader, member) {
    const conversations = collection(connectAs(reader), "conversations");
    return getDocs(query(conversations, where("memberIds", "array-contains", member.userId)));
  }

  it("allows a member to get one", () => assertSucceeds(getDoc(doc(connectAs(maya), path))));

  it("allows a member to list their own", () => assertSucceeds(listConversationsAs(maya, maya)));

  it("denies a classmate to get one", () => assertFails(getDoc(doc(connectAs(priya), path))));

  it("denies a list of someone else's", () => assertFails(listConversationsAs(priya, maya)));

  it("denies a revoked device", async () => {
    await revokeTestDevice(maya);

    await assertFails(getDoc(doc(connectAs(maya), path)));
  });

  it("denies a client to create one", () =>
    assertFails(setDoc(doc(connectAs(maya), "conversations/new"), { memberIds: [maya.userId] })));

  it("denies a member to change one", () =>
    assertFails(updateDoc(doc(connectAs(maya), path), { adminIds: [maya.userId] })));

  it("denies a member to delete one", () => assertFails(deleteDoc(doc(connectAs(maya), path))));
});

describe("receipts", () => {
  function writeReceiptAs(writer, owner, overrides = {}) {
    return setDoc(doc(connectAs(writer), path, "receipts", owner.userId), {
      conversationId: conversation.id,
      userId: owner.userId,
      deliveredAt: Timestamp.fromMillis(2000),
      readAt: Timestamp.fromMillis(1000),
      ...overrides,
    });
  }

  function listReceiptsAs(reader, owner) {
    return getDocs(
      query(collectionGroup(connectAs(reader), "receipts"), where("userId", "==", owner.userId)),
    );
  }

  it("allows a member to create their own", () => assertSucceeds(writeReceiptAs(maya, maya)));

  it("allows a receipt to advance", async () => {
    await writeReceipt(conversation.id, maya.userId, 500);

    await assertSucceeds(writeReceiptAs(maya, maya));
  });

  it("denies a receipt to go back", async () => {
    await writeReceipt(conversation.id, maya.userId, 1500);

    await assertFails(writeReceiptAs(maya, maya));
  });

  it("denies a member someone else's", () => assertFails(writeReceiptAs(maya, tomas)));

  it("denies a classmate their own", () => assertFails(writeReceiptAs(priya, priya)));

  it.each([
    ["a future time", { deliveredAt: Timestamp.fromMillis(Date.now() + HOUR_MS) }],
    ["readAt after deliveredAt", { readAt: Timestamp.fromMillis(3000) }],
    ["a number for a time", { readAt: 1000 }],
    ["another conversation's id", { conversationId: "other" }],
    ["an unknown field", { note: "" }],
  ])("denies a receipt with %s", (_, overrides) =>
    assertFails(writeReceiptAs(maya, maya, overrides)),
  );

  it("denies deleting a receipt", () =>
    assertFails(deleteDoc(doc(connectAs(maya), path, "receipts", maya.userId))));

  it("allows a member to list the conversation's", () =>
    assertSucceeds(getDocs(collection(connectAs(maya), path, "receipts"))));

  it("denies a classmate to list the conversation's", () =>
    assertFails(getDocs(collection(connectAs(priya), path, "receipts"))));

  it("allows a user to list their own in all conversations", () =>
    assertSucceeds(listReceiptsAs(maya, maya)));

  it("denies a list of someone else's in all conversations", () =>
    assertFails(listReceiptsAs(maya, tomas)));
});

describe("typing", () => {
  function writeTypingAs(
    writer,
    owner,
    data: object = { typedAt: serverTimestamp() },
    parent = path,
  ) {
    return setDoc(doc(connectAs(writer), parent, "typing", owner.userId), data);
  }

  it("allows a member to report their own", () => assertSucceeds(writeTypingAs(maya, maya)));

  it("denies a report for the partner", () => assertFails(writeTypingAs(maya, tomas)));

  it("denies a report with text", () =>
    assertFails(writeTypingAs(maya, maya, { typedAt: serverTimestamp(), text: "Hel" })));

  it("denies a blocked member", async () => {
    await createTestBlock(tomas, maya);

    await assertFails(writeTypingAs(maya, maya));
  });

  it("denies a report in a group", async () => {
    const group = await createTestGroup([maya, tomas]);

    await assertFails(writeTypingAs(maya, maya, undefined, `conversations/${group.id}`));
  });

  it("allows the partner to get it", () =>
    assertSucceeds(getDoc(doc(connectAs(tomas), path, "typing", maya.userId))));

  it("denies a classmate to get it", () =>
    assertFails(getDoc(doc(connectAs(priya), path, "typing", maya.userId))));
});

describe("chat settings", () => {
  const SETTINGS = { isMuted: true, isPinned: false };
  const getSettings = (user, owner) =>
    collection(connectAs(user), "accounts", owner.userId, "chatSettings");
  const getSetting = (user, owner) => doc(getSettings(user, owner), conversation.id);

  it("allows the owner to write one", () =>
    assertSucceeds(setDoc(getSetting(maya, maya), SETTINGS)));

  it("allows the owner to list them", () => assertSucceeds(getDocs(getSettings(maya, maya))));

  it("denies the partner to write one", () =>
    assertFails(setDoc(getSetting(tomas, maya), SETTINGS)));

  it("denies the partner to list them", () => assertFails(getDocs(getSettings(tomas, maya))));

  it("denies deleting one", () => assertFails(deleteDoc(getSetting(maya, maya))));

  it("denies one for a conversation that the owner is not in", () =>
    assertFails(setDoc(getSetting(priya, priya), SETTINGS)));

  it("denies a value that is not a boolean", () =>
    assertFails(setDoc(getSetting(maya, maya), { ...SETTINGS, isMuted: "yes" })));
});
