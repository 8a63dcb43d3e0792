import type { Page } from "playwright-core";
import { getPairId } from "@domain/friends/relationship";
import { MINUTE_MS } from "@domain/time";
import { tombstoneMessage } from "../../../functions/src/chats/messages";
import { firestore } from "../../../functions/src/core/firebase";
import {
  createMessageFields,
  writeConversation,
  writeMessage,
  writeMessageFields,
  writeSystemMessage,
} from "../../seed/chatWriters";
import { getSeededIdentity } from "../../seed/students";
import { FIRESTORE_LISTEN_URL, type Scene } from "../scene";

const LONG_CHAT_LENGTH = 70;

function getChatPath(handle: string, otherHandle: string): string {
  return `/chats/${getPairId(handle, otherHandle)}`;
}

function longPressText(page: Page, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).last().click({ delay: 700 });
}

/** Replaces the direct chat of two students with an empty one. */
async function resetDirectChat(handle: string, otherHandle: string) {
  await firestore.recursiveDelete(firestore.doc(`conversations/${getPairId(handle, otherHandle)}`));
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
    name: "chats",
    login: "maya",
    path: "/chats",
    async play({ page, capture, press, waitForText, setOnline, t }) {
      await waitForText("See you at the terrace");
      await capture("full");
      await press(t("chats:filters.unread"));
      await capture("unread");
      await press(t("chats:filters.all"));
      await page.getByLabel(t("chats:list.search")).fill("zzz");
      await capture("no-match");
      await press(t("actions.clear"));
      await setOnline(false);
      await capture("offline");
      await longPressText(page, "Priya Nair");
      await capture("menu");
    },
  },
  {
    name: "chats-empty",
    login: "finn",
    path: "/chats",
    async play({ page, capture, press, waitForText, t }) {
      await waitForText(t("chats:empty.all.title"));
      await capture("full");
      await press(t("chats:newChat"));
      await page.getByLabel(t("people:search.label")).fill("ma");
      await waitForText("Maya Chen");
      await capture("new-chat");
      await page.route("**/openDirectConversation", (route) => route.abort());
      await press(/Maya Chen/);
      await waitForText(t("failures.offline"));
      await capture("new-chat-error");
    },
  },
  {
    name: "chats-loading",
    login: "finn",
    path: "/chats",
    // Holds back only the requests that add one of the chat listeners.
    prepare: async (page) => {
      await page.route(FIRESTORE_LISTEN_URL, (route) =>
        /recipientIds/.test(route.request().postData() ?? "") ? undefined : route.continue(),
      );
    },
    async play({ capture, waitForText, t }) {
      await waitForText(t("chats:filters.all"));
      await capture("full");
    },
  },
  {
    name: "conversation",
    login: "maya",
    path: getChatPath("maya", "priya"),
    async play({ page, capture, press, waitForText, setOnline, t }) {
      await waitForText("Celebration coffee at five?");
      await capture("full");
      await longPressText(page, "Celebration coffee at five?");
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
    async play({ page, capture, press, waitForText, t }) {
      await waitForText("Who took my oat milk");
      await capture("full");
      await longPressText(page, "garlic bread");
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
