import { playWhileSuspended } from "../playWhileSuspended";
import type { Scene } from "../scene";
import { linkSceneDevices } from "../sceneDevices";
import { failListeners, holdListeners } from "../sceneListeners";

const FIRESTORE_REQUESTS = "**/google.firestore.v1.Firestore/**";
const FIRESTORE_WRITE_URL = /Firestore\/Write/;

export const scenes: Scene[] = [
  {
    name: "settings",
    login: "ruth",
    path: "/profile",
    async play({ page, t, capture, press, waitForText, setOnline }) {
      const pressRow = (title: string) => press(new RegExp(title));
      await press(t("settings:title"));
      await waitForText(t("settings:messagePolicy.title"));
      await capture("full");
      await pressRow(t("settings:profileVisibility.title"));
      await capture("choices");
      await pressRow(t("settings:profileVisibility.options.private.caption"));

      await pressRow(t("settings:devices.title"));
      await waitForText(t("settings:devices.emptyTitle"));
      await capture("devices-empty");
      await press(t("actions.back"));
      await pressRow(t("settings:data.title"));
      await capture("data");
      await press(t("actions.back"));

      await pressRow(t("settings:deletion.title"));
      await capture("deletion");
      await page.getByRole("textbox").fill(t("settings:deletion.confirmationWord"));
      await capture("deletion-confirmed");
      await press(t("actions.back"));

      await setOnline(false);
      await capture("offline");
      await pressRow(t("settings:signOut.action"));
      await capture("sign-out");
    },
  },
  {
    name: "settings-failures",
    login: "finn",
    path: "/settings",
    async play({ page, t, capture, press, waitForText }) {
      const pressRow = (title: string) => press(new RegExp(title));
      await waitForText(t("settings:messagePolicy.title"));
      await playWhileSuspended("finn", async () => {
        await waitForText(t("moderation:suspension.reasons.spam"));
        await capture("suspended");
        await pressRow(t("settings:deletion.title"));
        await waitForText(t("settings:deletion.suspensionStays"));
        await capture("deletion-suspended");
        await press(t("actions.back"));
      });

      // The rules deny the value that this request carries instead.
      await page.route(FIRESTORE_WRITE_URL, (route) =>
        route.fallback({ postData: route.request().postData()?.replaceAll("private", "invalid") }),
      );
      await pressRow(t("settings:profileVisibility.title"));
      await pressRow(t("settings:profileVisibility.options.private.caption"));
      await waitForText(t("settings:saveFailed"));
      await capture("save");

      await failListeners(page, "devices");
      await pressRow(t("settings:devices.title"));
      await waitForText(t("failures.unknown"));
      await capture("devices");
    },
  },
  {
    name: "settings-uncached",
    login: "finn",
    path: "/settings",
    prepare: (page) => holdListeners(page, /users/),
    async play({ t, capture, press, setOnline, waitForText }) {
      await waitForText(t("settings:data.title"));
      await capture("loading");
      await setOnline(false);
      await capture("offline");
      await press(t("actions.back"));
      await press(t("tabs.Profile"));
      await capture("profile-offline");
      await setOnline(true);
      await capture("profile-loading");
    },
  },
  {
    name: "devices",
    login: "marcus",
    path: "/profile",
    prepare: () => linkSceneDevices("marcus"),
    async play({ page, t, capture, press, waitForText, setOnline }) {
      await press(t("settings:title"));
      await waitForText(t("settings:messagePolicy.title"));
      await setOnline(false);
      await press(new RegExp(t("settings:devices.title")));
      await capture("offline");
      await page.route(FIRESTORE_REQUESTS, (route) => route.abort());
      await setOnline(true);
      await capture("loading");
      await page.unroute(FIRESTORE_REQUESTS);
      await waitForText("iPad Air");
      await capture("full");

      await page.route("**/revokeDevice", (route) => route.abort());
      await press(t("settings:devices.signOut", { name: "iPad Air" }));
      await capture("confirm");
      await press(t("settings:devices.confirm"));
      await waitForText(t("failures.offline"));
      await capture("error");
    },
  },
];
