import type { Identity } from "@/services/session/identity";
import { createDevFunctionServices } from "../../dev/functions/services";
import { writeReceipt } from "../../dev/seed/chatWriters";
import { hashEmail } from "../../functions/src/auth/emailAddresses";
import { auth, firestore } from "../../functions/src/core/firebase";
import { createFunctions } from "../../functions/src/createFunctions";
import { PURGE_DELAY_MS } from "../../functions/src/deletion/deleteAccount";
import { purgeDeletedAccounts } from "../../functions/src/deletion/purgeAccounts";
import { createPendingTestDevice, issueTestCode } from "../support/authFactories";
import { createTestCall } from "../support/callFactories";
import {
  createTestConversation,
  createTestGroup,
  createTestMessage,
  listStoredMessages,
} from "../support/chatFactories";
import { runCallable } from "../support/clients";
import {
  createTestBlock,
  createTestCampus,
  createTestFriendship,
  createTestId,
  createTestUser,
  type TestUser,
} from "../support/factories";
import { createTestComment, createTestLike, createTestPost } from "../support/feedFactories";
import { listDocumentsMentioning } from "../support/listDocumentsMentioning";
import { uploadTestPhoto } from "../support/mediaFactories";
import { createTestPushToken } from "../support/notificationFactories";
import { createTarget, createTestReport } from "../support/peopleFactories";
import { createTestPlan } from "../support/planFactories";
import { createTestStory, createTestStoryView } from "../support/storyFactories";
import { waitUntil } from "../support/waitUntil";

const services = createDevFunctionServices();
const functions = createFunctions(services);

/** Written by triggers. The deletion waits for them, so that the purge has them to remove. */
const DERIVED_COLLECTION_IDS = [
  "feedEntries",
  "hiddenUsers",
  "notifications",
  "planEntries",
  "scores",
  "tokenEvents",
  "userSearchEntries",
];

const MODERATION_COLLECTION_IDS = ["reports", "reportEvidence", "moderationActions"];

function getCollectionId(path: string): string {
  return path.split("/").at(-2) ?? "";
}

async function createAccountActivity(user: Identity) {
  const { userId, email } = user;
  await auth.createUser({ uid: userId });
  await createPendingTestDevice(email);
  await issueTestCode(email);
  await createTestPushToken(user);
  await firestore.doc(`notificationSettings/${userId}`).set({ likes: false });
  await firestore.doc(`users/${userId}`).update({ avatar: await uploadTestPhoto(user) });
  await firestore.doc(`profiles/${userId}`).update({ cover: await uploadTestPhoto(user) });
  await runCallable(functions.claimDailyOpen, user, {});
  await runCallable(functions.askAssistant, user, { exchangeId: "first", question: "Any ideas?" });
}

async function createCampusActivity(user: Identity, friend: Identity) {
  await createTestFriendship(user, friend);
  const media = [await uploadTestPhoto(user)];
  const ownPost = await createTestPost(user, { media, audience: "friends" });
  await createTestComment(friend, ownPost.id);
  await createTestLike(friend, ownPost.id);
  await createTestStoryView(friend, (await createTestStory(user)).id);

  const friendPost = await createTestPost(friend, { audience: "friends" });
  await createTestComment(user, friendPost.id);
  await createTestLike(user, friendPost.id);
  await createTestStoryView(user, (await createTestStory(friend)).id);

  await createTestPlan(user, { attendeeIds: [friend.userId] });
  await createTestPlan(friend, { attendeeIds: [user.userId], visibility: "friends" });
  await createTestReport(user, createTarget("post", friendPost.id));
  await createTestReport(friend, createTarget("post", (await createTestPost(user)).id));
}

/** Resolves to the direct conversation. */
async function createChatActivity(user: Identity, friend: Identity) {
  const directChat = await createTestConversation([user, friend]);
  const group = await createTestGroup([user, friend]);
  for (const conversation of [directChat, group]) {
    const media = await uploadTestPhoto(user);
    await createTestMessage(conversation, user, { kind: "photo", media });
    await createTestMessage(conversation, friend, "Nice one");
    await writeReceipt(conversation.id, user.userId, Date.now());
  }
  await createTestMessage(await createTestGroup([user]), user, "Nobody else reads this");
  await createTestCall(directChat, [user, friend]);
  return directChat;
}

async function listDocumentsOf({ userId, email, displayName, deviceId }: TestUser) {
  return listDocumentsMentioning([userId, email, hashEmail(email), displayName, deviceId]);
}

describe("after the purge of an active user", () => {
  let user: TestUser;
  let directChatId: string;

  beforeAll(async () => {
    const { university, maya, tomas, priya } = await createTestCampus();
    user = await createTestUser(university, { displayName: `Finn ${createTestId()}` });
    await createTestBlock(user, tomas);
    await createTestBlock(priya, user);
    await createAccountActivity(user);
    await createCampusActivity(user, maya);
    directChatId = (await createChatActivity(user, maya)).id;
    await waitUntil(async () => {
      const collectionIds = (await listDocumentsOf(user)).map(getCollectionId);
      expect(collectionIds).toEqual(expect.arrayContaining(DERIVED_COLLECTION_IDS));
    });

    await runCallable(functions.deleteAccount, user, { isConfirmed: true });
    await purgeDeletedAccounts(services, university.id, Date.now() + PURGE_DELAY_MS);
  });

  it("no collection mentions the user, apart from others' chats and moderation records", async () => {
    const isExpected = (path: string) =>
      path === `conversations/${directChatId}` ||
      ["messages", ...MODERATION_COLLECTION_IDS].includes(getCollectionId(path));

    await waitUntil(async () => {
      expect((await listDocumentsOf(user)).filter((path) => !isExpected(path))).toEqual([]);
    });
  });

  it("every message that the user sent and that remains has another recipient", async () => {
    const paths = (await listDocumentsOf(user)).filter((path) => path.includes("/messages/"));
    const messages = await firestore.getAll(...paths.map((path) => firestore.doc(path)));

    expect(messages.map((message) => message.get("recipientIds"))).not.toContainEqual([
      user.userId,
    ]);
  });

  it("the partner still has the messages of the direct chat", async () => {
    const messages = await listStoredMessages(directChatId);

    expect(messages).toContainEqual(
      expect.objectContaining({ kind: "photo", senderId: user.userId }),
    );
  });

  it("the media store holds none of the user's uploads", async () => {
    expect(await services.mediaStorage?.listObjects(`${user.userId}/`)).toEqual([]);
  });

  it("the Auth user does not exist", async () => {
    await expect(auth.getUser(user.userId)).rejects.toMatchObject({ code: "auth/user-not-found" });
  });
});
