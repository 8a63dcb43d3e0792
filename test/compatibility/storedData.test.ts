import { getMessageContext, messageSchema } from "@domain/chats/message";
import { decodePayload } from "@domain/chats/payload";
import { decodeBase64, decodeUtf8 } from "@domain/encoding";
import { createSafetyNumber } from "@domain/groups/safetyNumber";
import { getChatSettings } from "@/features/chats/chatSettings";
import { getConversationList } from "@/features/chats/conversations";
import { getDrafts } from "@/features/chats/drafts";
import { getKnownKeys } from "@/features/chats/knownKeys";
import { getMessageSync } from "@/features/chats/receiving/messageSync";
import { getOutbox } from "@/features/chats/sending/outbox";
import { getSummaries } from "@/features/chats/summaries";
import { getThread } from "@/features/chats/threads";
import { getDraftStore } from "@/features/composer/draft";
import { getCommentChannel } from "@/features/feed/comments/commentStore";
import { getPostChannel } from "@/features/feed/postChannel";
import { getFeedList } from "@/features/feed/postLists";
import { getReactionChannel } from "@/features/feed/reactions";
import { getVerifiedNumbers } from "@/features/groups/verifiedNumbers";
import { getPlanChannel } from "@/features/plans/planWrites";
import { getUserSettings } from "@/features/settings/userSettings";
import { openSealed } from "@/services/crypto/sealing";
import { decryptPart, listParts } from "@/services/media/partEncryption";
import { loadIdentity } from "@/services/session/identity";
import { openSession, type Session } from "@/services/session/session";
import {
  getRemoteAccount,
  getRemoteProfile,
  getRemoteUser,
} from "@/services/session/sharedDocuments";
import { createDeviceDisk } from "../../dev/headless/headlessServices";
import { nodeCipher } from "../fakes/nodeCipher";
import { addCleanup } from "../support/cleanup";
import { createTestServices } from "../support/clients";
import { waitUntil } from "../support/waitUntil";
import storedDisk from "./1.0.0/disk.json";
import storedPart from "./1.0.0/mediaPart.json";
import storedMessages from "./1.0.0/messages.json";
import storedValues from "./1.0.0/storedValues.json";

// Version 1.0.0 wrote the files in 1.0.0/, and phones hold such data. Never edit them: when a test
// here fails, make the code read the old format. disk.json holds the keys and one encrypted value
// as stored, and storedValues.json holds every value decrypted.

const identity = storedValues["v1:identity"];
const [{ conversationId, senderId: partnerId, senderPublicKey: partnerKey }] = storedMessages;
const threadKey = `conversations/${conversationId}/messages`;

function getStoredValue(cacheKey: string) {
  return storedValues[`v1:${cacheKey}`];
}

function createServicesWithStoredDisk() {
  const disk = createDeviceDisk();
  for (const storeName of ["secureStore", "plainStorage"] as const) {
    for (const [key, value] of Object.entries(storedDisk[storeName])) {
      disk[storeName].values.set(key, value);
    }
  }
  return createTestServices(disk);
}

/** Offline, so that every value comes from the stored data. */
async function openStoredSession(): Promise<Session> {
  const services = createServicesWithStoredDisk();
  services.connectivity.setOnline(false);
  for (const [key, value] of Object.entries(storedValues)) {
    await services.storage.setItem(key, JSON.stringify(value));
  }
  const session = await openSession(services, await loadIdentity(services));
  addCleanup(() => session.close());
  return session;
}

it("decrypts the stored identity", async () => {
  expect(await loadIdentity(createServicesWithStoredDisk())).toMatchObject(identity);
});

it.each([
  ["chatDrafts", (session) => getDrafts(session).store],
  ["chatSummaries", (session) => getSummaries(session).store],
  ["conversations", (session) => getConversationList(session).store],
  ["knownKeys", (session) => getKnownKeys(session).store],
  ["messageCursor", (session) => getMessageSync(session).cursorStore],
  ["postDraft", getDraftStore],
  ["verifiedNumbers", (session) => getVerifiedNumbers(session).store],
  [threadKey, (session) => getThread(session, conversationId).store],
])("restores %s", async (cacheKey, getStore) => {
  const store = getStore(await openStoredSession());

  await waitUntil(() => expect(store.getState()).toMatchObject(getStoredValue(cacheKey)));
});

it.each([
  ["accounts", getRemoteAccount],
  ["profiles", getRemoteProfile],
  ["users", getRemoteUser],
])("restores a cached document of %s", async (collectionPath, getDocument) => {
  const { store } = getDocument(await openStoredSession(), identity.userId);

  const expectedValue = getStoredValue(`${collectionPath}/${identity.userId}`);
  await waitUntil(() => expect(store.getState().value).toMatchObject(expectedValue));
});

it("restores the cached feed", async () => {
  const { store } = getFeedList(await openStoredSession());

  const expectedItems = getStoredValue("feed").map((row) => row.item);
  await waitUntil(() => expect(store.getState().items).toMatchObject(expectedItems));
});

describe("the write queue", () => {
  it.each([
    ["comment", getCommentChannel],
    ["message", getOutbox],
    ["plan", getPlanChannel],
    ["post", getPostChannel],
    ["reaction", getReactionChannel],
  ])("restores the items of kind %s", async (kind, getChannel) => {
    const { store } = getChannel(await openStoredSession());

    const expectedItems = getStoredValue("writeQueue").filter((item) => item.kind === kind);
    expect(store.getState().items).toMatchObject(expectedItems);
  });

  it("restores a chat setting", async () => {
    const { store } = getChatSettings(await openStoredSession());

    expect(store.getState().settings[conversationId]).toMatchObject({ isPinned: true });
  });

  it("restores a privacy setting", async () => {
    const { store } = getUserSettings(await openStoredSession());

    await waitUntil(() => expect(store.getState().settings?.profileVisibility).toBe("private"));
  });
});

it.each(storedMessages)("decrypts a $kind message", async (storedMessage) => {
  const message = messageSchema.parse(storedMessage);

  const bytes = await openSealed(await openStoredSession(), getMessageContext(message), message);

  const { content } = getStoredValue(threadKey).messages.find(({ id }) => id === message.id);
  expect(decodePayload(bytes)).toMatchObject(content);
});

it("decrypts a media part", async () => {
  const [part] = listParts(storedPart.reference, "full");

  const bytes = await decryptPart(nodeCipher, part, decodeBase64(storedPart.sealedBase64));

  expect(decodeUtf8(bytes)).toBe(storedPart.plaintext);
});

it("computes the safety number that was marked as verified", () => {
  const blocks = createSafetyNumber(
    { userId: identity.userId, publicKeys: [identity.publicKey] },
    { userId: partnerId, publicKeys: [partnerKey] },
  );

  expect(blocks.join("")).toBe(getStoredValue("verifiedNumbers").numbersByUser[partnerId]);
});
