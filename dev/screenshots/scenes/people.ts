import { playWhileMalformed } from "../playWhileMalformed";
import { playWhileSuspended } from "../playWhileSuspended";
import { FIRESTORE_LISTEN_URL, type Scene } from "../scene";
import { failListeners, holdListeners } from "../sceneListeners";

export const scenes: Scene[] = [
  {
    name: "profile-own",
    login: "maya",
    path: "/profile",
    async play({ capture, page, press, setOnline, waitForText, t }) {
      await waitForText("climb.example");
      await capture("full");
      await press(t("people:profile.edit"));
      await capture("edit");
      await press(t("people:picture.avatar.change"));
      await capture("edit-picture");
      await page.mouse.click(160, 40);
      await page
        .getByLabel(t("people:edit.link", { number: 2 }), { exact: true })
        .fill("http://a.example");
      await setOnline(false);
      await press(t("actions.save"));
      await waitForText(t("people:edit.notHttps"));
      await page.getByText(t("people:edit.notHttps")).scrollIntoViewIfNeeded();
      await capture("edit-invalid");
      await press(t("actions.back"));
      await capture("edit-discard");
    },
  },
  {
    name: "profile-new",
    login: "finn",
    path: "/profile",
    async play({ capture, press, waitForText, t }) {
      await waitForText(t("feed:grid.emptyTitle"));
      await capture("empty");
      await playWhileSuspended("finn", async () => {
        await waitForText(t("moderation:suspension.reasons.spam"));
        await capture("suspended");
        await press(t("people:profile.edit"));
        await capture("edit-suspended");
        await press(t("actions.back"));
      });
      await press(new RegExp(`^${t("people:profile.stats.friends")}:`));
      await waitForText(t("people:friends.empty.title"));
      await capture("friends");
      await press(t("people:search.title"));
      await waitForText(t("people:search.prompt.title"));
      await capture("search");
    },
  },
  {
    name: "friends",
    login: "maya",
    path: "/friends",
    async play({ capture, page, press, setOnline, waitForText, t }) {
      await waitForText("Zara Ahmed");
      await capture("full");
      await press(/^Zara Ahmed/);
      await waitForText(t("people:friends.decline"));
      await capture("request");
      await press(t("actions.back"));
      await press(t("people:search.title"));
      const field = page.getByLabel(t("people:search.label"));
      await page.route("**/searchUsers", () => {}, { times: 1 });
      await field.fill("o");
      await capture("search-loading");
      await field.fill("n");
      await waitForText("Noah Williams");
      await capture("search-results");
      await field.fill("xyz");
      await waitForText(t("people:search.noMatch.title"));
      await capture("search-empty");
      await page.route("**/searchUsers", (route) => route.abort());
      await field.fill("ort");
      await waitForText(t("actions.retry"));
      await capture("search-error");
      await setOnline(false);
      await field.fill("orte");
      await capture("search-offline");
    },
  },
  {
    name: "friends-error",
    login: "maya",
    path: "/friends",
    prepare: (page) => failListeners(page, "friendships"),
    async play({ capture, waitForText, t }) {
      await waitForText(t("actions.retry"));
      await capture("list");
    },
  },
  {
    name: "friends-uncached",
    login: "maya",
    path: "/friends",
    prepare: (page) => holdListeners(page, /friendships/),
    async play({ capture, setOnline, waitForText, t }) {
      await waitForText(t("people:friends.title"));
      await capture("loading");
      await setOnline(false);
      await capture("offline");
    },
  },
  {
    name: "profile-other",
    login: "finn",
    path: "/people/priya",
    async play({ capture, page, press, waitForText, t }) {
      await waitForText("priyabuilds.example");
      await page
        .getByRole("button", { name: /^Studio deadline/ })
        .last()
        .waitFor();
      await capture("full");
      await press(t("actions.more"));
      await capture("menu");
      await press(t("people:blocks.block"));
      await capture("block-dialog");
      await press(t("people:blocks.block"));
      await waitForText(t("people:blocks.profile.message"));
      await capture("blocked");
      await page.goto("/blocked");
      await waitForText("@priya");
      await capture("blocked-list");
      await press(t("people:blocks.unblock"));
      await waitForText(t("people:blocks.empty.title"));
      await capture("blocked-list-empty");
    },
  },
  {
    name: "blocked-error",
    login: "finn",
    path: "/blocked",
    prepare: (page) => failListeners(page, "blocks"),
    async play({ capture, waitForText, t }) {
      await waitForText(t("actions.retry"));
      await capture("list");
    },
  },
  {
    name: "blocked-uncached",
    login: "finn",
    path: "/blocked",
    prepare: (page) => holdListeners(page, /blocks/),
    async play({ capture, setOnline, waitForText, t }) {
      await waitForText(t("people:blocks.title"));
      await capture("loading");
      await setOnline(false);
      await capture("offline");
    },
  },
  {
    name: "profile-edit-uncached",
    login: "finn",
    path: "/friends",
    async play({ capture, page, press, setOnline, waitForText, t }) {
      await waitForText(t("people:friends.empty.title"));
      await holdListeners(page, /profiles/);
      await press(t("actions.back"));
      await press(t("tabs.Profile"));
      await press(t("people:profile.edit"));
      await capture("loading");
      await setOnline(false);
      await capture("offline");
    },
  },
  {
    name: "profile-error",
    login: "finn",
    play: ({ capture, press, waitForText, t }) =>
      playWhileMalformed("profiles/finn", "links", async () => {
        await press(t("tabs.Profile"));
        await waitForText(t("actions.retry"));
        await capture("own");
        await press(t("people:profile.edit"));
        await capture("edit");
      }),
  },
  {
    name: "profile-locked",
    login: "maya",
    path: "/people/ines",
    async play({ capture, page, waitForText, t }) {
      await waitForText(t("people:profile.locked.friends.title"));
      await capture("friends-only");
      await page.goto("/people/nobody");
      await waitForText(t("people:profile.notFound.title"));
      await capture("not-found");
    },
  },
  {
    name: "profile-offline",
    login: "maya",
    path: "/friends",
    async play({ capture, press, setOnline, waitForText }) {
      await waitForText("Zara Ahmed");
      await setOnline(false);
      await capture("friends");
      await press(/^Zara Ahmed/);
      await capture("uncached");
    },
  },
  {
    name: "profile-loading",
    login: "finn",
    path: "/search",
    async play({ capture, page, press, waitForText, t }) {
      await waitForText(t("people:search.prompt.title"));
      await page.route(FIRESTORE_LISTEN_URL, () => {});
      // Felix has no story and no recent post, so the Feed below has not loaded him.
      await page.getByLabel(t("people:search.label")).fill("felix");
      await press(t("loading"));
      await capture("skeleton");
    },
  },
];
