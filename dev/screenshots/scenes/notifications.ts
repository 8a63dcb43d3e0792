import { setTimeout as delay } from "node:timers/promises";
import type { Route } from "playwright-core";
import { languageSchema } from "@domain/accounts/user";
import { i18n } from "@/locales/i18n";
import { getPushBody } from "../../../functions/src/notifications/pushTexts";
import { seedNotifications } from "../../seed/seedNotifications";
import { FIRESTORE_LISTEN_URL, type Scene } from "../scene";
import { failListeners, holdListeners } from "../sceneListeners";

const PUSH_INTERVAL_MS = 1000;

/** Answers each poll of the stand-in gateway with a push, so that the banner outlasts a capture. */
async function deliverPush(route: Route): Promise<void> {
  await delay(PUSH_INTERVAL_MS);
  const push = {
    title: "Elena Petrova",
    body: getPushBody("friendRequest", languageSchema.parse(i18n.language)),
    data: { type: "friendRequest", targetId: "elena" },
  };
  await route.fulfill({ headers: { "access-control-allow-origin": "*" }, json: [push] });
}

export const scenes: Scene[] = [
  {
    name: "notifications",
    login: "maya",
    path: "/notifications",
    prepare: () => seedNotifications(Date.now()),
    async play({ page, capture, waitForText, setOnline, t }) {
      await waitForText(t("notifications:sections.earlier"));
      await page.locator("img:visible").nth(3).waitFor();
      await capture("full");
      await setOnline(false);
      await capture("offline");
      // The visit marked them as read.
      await page.goto("about:blank");
      await seedNotifications(Date.now());
    },
  },
  {
    name: "notifications-error",
    login: "marcus",
    path: "/notifications",
    prepare: (page) => failListeners(page, "notifications"),
    async play({ page, capture, press, waitForText, t }) {
      await waitForText(t("actions.retry"));
      await capture("full");
      await holdListeners(page, /notifications/);
      await press(t("actions.retry"));
      await capture("loading");
    },
  },
  {
    name: "notification-settings",
    login: "marcus",
    path: "/settings/notifications",
    async play({ page, capture, waitForText, setOnline, t }) {
      await waitForText(t("notifications:settings.caption"));
      await capture("full");
      await setOnline(false);
      await page.getByLabel(t("notifications:categories.calls.title")).click();
      await capture("offline");
      await setOnline(true);

      await page.goto("/settings/notifications?refuse=push");
      await page.getByRole("button", { name: t("notifications:permission.action") }).click();
      await waitForText(t("notifications:permission.refused"));
      await capture("refused");
    },
  },
  {
    name: "no-notifications",
    login: "marcus",
    path: "/notifications",
    async play({ page, capture, waitForText, t }) {
      await waitForText(t("notifications:empty.title"));
      await capture("empty");

      await page.route("**/push/*", deliverPush);
      await page.reload();
      await waitForText(t("notifications:empty.title"));
      await waitForText("Elena Petrova");
      await capture("banner");
      await page.unroute("**/push/*");

      await page.route(FIRESTORE_LISTEN_URL, () => {});
      await page.goto("/settings/notifications");
      await page.getByRole("progressbar").last().waitFor();
      await capture("settings-loading");
    },
  },
];
