import { getBlockId, getPairId } from "@domain/friends/relationship";
import { MINUTE_MS } from "@domain/time";
import { tombstoneMessage } from "../../../functions/src/chats/messages";
import { firestore } from "../../../functions/src/core/firebase";
import { deleteStoredMessages } from "../../../test/support/chatFactories";
import {
  createMessageFields,
  writeConversation,
  writeMessage,
  writeMessageFields,
  writeSystemMessage,
} from "../../seed/chatWriters";
import { getSeededIdentity } from "../../seed/students";
import { playWhileSuspended } from "../playWhileSuspended";
import { FIRESTORE_LISTEN_URL, type Scene } from "../scene";
import { failListeners, holdListeners } from "../sceneListeners";

const LONG_CHAT_LENGTH = 70;

function getChatPath(handle: string, otherHandle: string): string {
  return `/chats/${getPairId(handle, otherHandle)}`;
}

/** Replaces the direct chat of two students with an empty one. */
async function resetDirectChat(handle: string, otherHandle: string) {
  const conversationId = getPairId(handle, otherHandle);
  // `recursiveDelete` commits each message separately, which can exceed its deadline in the emulator.
  await deleteStoredMessages(conversationId);
  await firestore.recursiveDelete(firestore.doc(`conversations/${conversationId}`));
  const devices = [getSeededIdentity(handle), getSeededIdentity(otherHandle)] as const;
  return writeConversation([...devices], { createdAt: Date.now() - 300 * MINUTE_MS });
}

async function writeUnusualMessages(): Promise<void> {
  const conversation = await resetDirectChat("zara", "felix");
  const felix = getSeededIdentity("felix");
  const getTime = (minutesAgo: number) => ({ sentAt: Date.now() - minutesAgo * MINUTE_MS });
  await tombstoneMessage(
    conversation.id,
    await writeMessage(conversation, felix, "Spam", getTime(50)),
  );
  const fields = createMessageFields(conversation, felix, "corrupt", {
    kind: "text",
    text: "Hello",
  });
  await writeMessageFields(fields, getTime(49));
  await writeSystemMessage(
    conversation,
    "felix",
    { type: "keyChanged", publicKeys: [] },
    getTime(40),
  );
  await writeMessage(
    conversation,
    felix,
    "New phone. Still need extras for Saturday!",
    getTime(39),
  );
  // Without Zara's device in the list, the rules deny her message.
  await firestore
    .doc(`conversations/${conversation.id}`)
    .update({ deviceKeys: { [felix.deviceId]: conversation.deviceKeys[felix.deviceId] } });
}

async function writeShortChat(): Promise<void> {
  const conversation = await resetDirectChat("zara", "dev");
  const sentAt = Date.now() - 20 * MINUTE_MS;
  await writeMessage(conversation, getSeededIdentity("dev"), "How long is your survey?", {
    sentAt,
  });
  await writeMessage(conversation, getSeededIdentity("zara"), "Ten minutes, and there's cake");
}

async function writeLongChat(): Promise<void> {
  const conversation = await resetDirectChat("zara", "ines");
  const writes = Array.from({ length: LONG_CHAT_LENGTH }, (_, index) =>
    writeMessage(
      conversation,
      getSeededIdentity("ines"),
      `Titration ${index + 1}: still not blue`,
      {
        sentAt: Date.now() - (LONG_CHAT_LENGTH - index) * MINUTE_MS,
      },
    ),
  );
  await Promise.all(writes);
}

export const scenes: Scene[] = [
  {
    name: "conversation",
    login: "maya",
    path: getChatPath("maya", "priya"),
    async play({ longPressText, page, capture, press, waitForText, setOnline, t }) {
      await waitForText("Celebration coffee at five?");
      await capture("full");
      await longPressText("Celebration coffee at five?");
      await capture("message-menu");
      await setOnline(false);
      await press(new RegExp(`${t("chats:menu.reply")}$`));
      await page
        .getByLabel(t("chats:composer.label"), { exact: true })
        .fill("Running five minutes late");
      await capture("reply");
      await press(t("actions.send"));
      await capture("offline");
      await press(/^Priya Nair/);
      await capture("menu");
    },
  },
  {
    name: "conversation-media",
    login: "tomas",
    path: getChatPath("maya", "tomas"),
    async play({ capture, waitForText }) {
      await waitForText("What should I bring?");
      await capture("full");
    },
  },
  {
    name: "conversation-group",
    login: "maya",
    path: "/chats/group-flat-12",
    async play({ longPressText, capture, press, waitForText, t }) {
      await waitForText("Who took my oat milk");
      await capture("full");
      await longPressText("garlic bread");
      await capture("message-menu");
      await press(new RegExp(`${t("chats:menu.deleteForEveryone")}$`));
      await capture("delete");
    },
  },
  {
    name: "conversation-plan",
    login: "maya",
    path: "/chats/plan-lawn-cinema",
    async play({ capture, waitForText, t }) {
      await waitForText(t("chats:restrictions.locked"));
      await capture("locked");
    },
  },
  {
    name: "conversation-faults",
    login: "zara",
    path: getChatPath("zara", "felix"),
    prepare: writeUnusualMessages,
    async play({ page, capture, press, waitForText, t }) {
      await waitForText("Still need extras");
      await page.getByLabel(t("chats:composer.label"), { exact: true }).fill("Is there pizza?");
      await press(t("actions.send"));
      await waitForText(t("chats:bubble.retry"));
      await capture("failed");
    },
  },
  {
    name: "conversation-restricted",
    login: "zara",
    path: getChatPath("zara", "dev"),
    prepare: writeShortChat,
    async play({ capture, waitForText, t }) {
      await waitForText("Ten minutes");
      await playWhileSuspended("zara", () => capture("suspended"));

      const partner = firestore.doc("users/dev");
      await partner.update({ messagePolicy: "friends" });
      await capture("friends-only").finally(() => partner.update({ messagePolicy: "everyone" }));

      const block = firestore.doc(`blocks/${getBlockId("zara", "dev")}`);
      await block.set({
        blockerId: "zara",
        blockedId: "dev",
        blockedName: "Dev Patel",
        createdAt: new Date(),
      });
      await waitForText(t("chats:restrictions.blocked"))
        .then(() => capture("blocked"))
        .finally(() => block.delete());
    },
  },
  {
    name: "conversation-loading",
    login: "zara",
    path: getChatPath("zara", "dev"),
    async prepare(page) {
      await resetDirectChat("zara", "dev");
      await holdListeners(page, /sentAt/);
    },
    async play({ page, capture, waitForText, setOnline, t }) {
      await waitForText(t("chats:header.encrypted"));
      await capture("full");
      await setOnline(false);
      await waitForText(t("waitingForConnection.title"));
      await capture("offline");

      await page.unroute(FIRESTORE_LISTEN_URL);
      await failListeners(page, "messages");
      await setOnline(true);
      await waitForText(t("actions.retry"));
      await capture("error");
    },
  },
  {
    name: "conversation-long",
    login: "zara",
    path: "/chats",
    prepare: writeLongChat,
    async play({ capture, press, waitForText, t }) {
      await waitForText(`Titration ${LONG_CHAT_LENGTH}:`);
      await press(/^Inês Carvalho/);
      await waitForText(t("chats:thread.unread", { count: LONG_CHAT_LENGTH }));
      await capture("unread");
      await press(t("chats:thread.jumpToLatest"));
      await capture("latest");
    },
  },
  {
    name: "conversation-empty",
    login: "zara",
    path: getChatPath("zara", "dev"),
    prepare: async () => void (await resetDirectChat("zara", "dev")),
    async play({ page, capture, waitForText, t }) {
      await waitForText(t("chats:thread.emptyTitle"));
      await capture("full");
      await firestore.doc(`conversations/${getPairId("zara", "dev")}`).update({ deviceKeys: {} });
      await waitForText(t("chats:composer.noDevice", { name: "Dev" }));
      await capture("no-device");
      await page.goto("/chats/missing");
      await waitForText(t("chats:notFound.title"));
      await capture("not-found");
    },
  },
];
