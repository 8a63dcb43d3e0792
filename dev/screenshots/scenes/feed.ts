import type { Page } from "playwright-core";
import { firestore } from "../../../functions/src/core/firebase";
import { createTestPost } from "../../../test/support/feedFactories";
import { getSeededIdentity } from "../../seed/students";
import { FIRESTORE_LISTEN_URL, type Scene } from "../scene";

const NEW_POST_ID = "post-liwei-umbrella";
const PICTURE_LOAD_MS = 2000;

async function scrollList(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(PICTURE_LOAD_MS);
}

export const scenes: Scene[] = [
  {
    name: "feed",
    login: "maya",
    async play({ page, capture, press, waitForText, setOnline, t }) {
      await waitForText("Studio deadline survived");
      await page.waitForTimeout(PICTURE_LOAD_MS);
      await capture("full");
      await scrollList(page, 700);
      await capture("video");
      await scrollList(page, 640);
      await capture("carousel");

      await createTestPost(getSeededIdentity("liwei"), {
        id: NEW_POST_ID,
        text: "Lost: one umbrella",
      });
      await waitForText(t("feed:newPosts"));
      await scrollList(page, 1000);
      await capture("new-posts");
      await firestore.doc(`posts/${NEW_POST_ID}`).delete();

      await setOnline(false);
      await scrollList(page, 700);
      await capture("offline");
      await press(t("feed:post.options"));
      await capture("menu");
    },
  },
  {
    name: "feed-empty",
    login: "elena",
    async play({ capture, waitForText, t }) {
      await waitForText(t("feed:empty.title"));
      await capture("full");
    },
  },
  {
    name: "feed-post",
    login: "maya",
    path: "/posts/post-priya-tower",
    async play({ page, capture, press, waitForText, setOnline, t }) {
      await waitForText("Proud of you");
      await capture("full");
      await setOnline(false);
      await page.getByLabel(t("feed:comments.input")).fill("Framing this one.");
      await press(t("actions.send"));
      await capture("pending-comment");
    },
  },
  {
    name: "feed-own-post",
    login: "maya",
    path: "/posts/post-maya-6b",
    async play({ capture, press, waitForText, t }) {
      await waitForText(t("feed:comments.empty"));
      await capture("no-comments");
      await press(t("feed:post.options"));
      await capture("menu");
      await press(t("feed:post.edit"));
      await capture("edit");
    },
  },
  {
    name: "feed-missing-post",
    login: "maya",
    path: "/posts/deleted",
    async play({ capture, waitForText, t }) {
      await waitForText(t("feed:post.notFoundTitle"));
      await capture("not-found");
    },
  },
  {
    name: "feed-video",
    login: "maya",
    path: "/posts/post-kwame-gig",
    async play({ page, capture, press, t }) {
      await press(t("feed:video.open"));
      const pauseButton = page.getByRole("button", { name: t("media:viewer.pause") }).first();
      await page.locator("video:visible").first().waitFor();
      await capture("playing");
      await pauseButton.click();
      await capture("paused");
    },
  },
  {
    name: "feed-saved",
    login: "maya",
    path: "/saved",
    async play({ page, capture, waitForText }) {
      await waitForText("Proof by induction");
      await page.waitForTimeout(PICTURE_LOAD_MS);
      await capture("full");
    },
  },
  {
    name: "feed-saved-empty",
    login: "finn",
    path: "/profile",
    async play({ page, capture, press, waitForText, setOnline, t }) {
      await waitForText(t("feed:grid.emptyTitle"));
      await page.route(FIRESTORE_LISTEN_URL, (route) => route.abort());
      await press(t("people:profile.saved"));
      await capture("loading");
      await setOnline(false);
      await capture("offline");
      await page.unroute(FIRESTORE_LISTEN_URL);
      await setOnline(true);
      await waitForText(t("feed:saved.emptyTitle"));
      await capture("full");
    },
  },
];
