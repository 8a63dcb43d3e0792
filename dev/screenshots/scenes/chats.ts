import type { Scene } from "../scene";
import { failListeners, holdListeners } from "../sceneListeners";

export const scenes: Scene[] = [
  {
    name: "chats",
    login: "maya",
    path: "/chats",
    async play({ longPressText, page, capture, press, waitForText, setOnline, t }) {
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
      await longPressText("Priya Nair");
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
    prepare: (page) => holdListeners(page, /recipientIds/),
    async play({ capture, waitForText, t }) {
      await waitForText(t("chats:filters.all"));
      await capture("full");
    },
  },
  {
    name: "chats-error",
    login: "maya",
    path: "/chats",
    prepare: (page) => failListeners(page, "conversations"),
    async play({ capture, waitForText, setOnline, t }) {
      await waitForText(t("actions.retry"));
      await capture("full");
      await setOnline(false);
      await capture("offline");
    },
  },
];
