import type { Page } from "playwright-core";
import { DAY_MS } from "@domain/time";
import { firestore } from "../../../functions/src/core/firebase";
import { createTestPost } from "../../../test/support/feedFactories";
import { getSeededIdentity } from "../../seed/students";
import { playWhileSuspended } from "../playWhileSuspended";
import { FIRESTORE_LISTEN_URL, type Scene } from "../scene";
import { failListeners, holdListeners } from "../sceneListeners";
import { createUnloadedScene } from "../unloadedScene";

const NEW_POST_ID = "post-liwei-umbrella";
const HIDDEN_POST_ID = "post-maya-hidden";
const SETTLE_DELAY_MS = 1000;

async function scrollList(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

export const scenes: Scene[] = [
  {
    name: "feed",
    login: "maya",
    async play({ page, capture, press, waitForText, setOnline, t }) {
      await waitForText("Priya Nair");
      await waitForText("Tomás");
      await page.waitForTimeout(SETTLE_DELAY_MS);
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
      await page.getByText(t("feed:newPosts")).waitFor({ state: "hidden" });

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
    name: "feed-unloaded",
    login: "maya",
    prepare: (page) => holdListeners(page, /%2Fposts%2F/),
    async play({ capture, waitForText, setOnline }) {
      await waitForText("Northfield University");
      await capture("loading");
      await setOnline(false);
      await capture("offline");
    },
  },
  {
    name: "feed-failed",
    login: "maya",
    async prepare(page) {
      for (const collectionId of ["feedEntries", "commentEntries", "savedPosts"]) {
        await failListeners(page, collectionId);
      }
    },
    async play({ page, capture, waitForText, t }) {
      await waitForText(t("actions.retry"));
      await capture("list");
      await page.goto("/posts/post-jonas-labcoat");
      await waitForText(t("actions.retry"));
      await capture("comments");
      await page.goto("/saved");
      await waitForText(t("actions.retry"));
      await capture("saved");
    },
  },
  {
    name: "feed-suspended",
    login: "maya",
    play: ({ capture, press, waitForText, t }) =>
      playWhileSuspended("maya", async () => {
        await waitForText("Studio deadline survived");
        await capture("list");
        await press(/^Studio deadline survived/);
        await waitForText("Proud of you");
        await capture("post");
        await press(t("actions.back"));
        await press(t("feed:header.newPost"));
        await capture("composer");
      }),
  },
  {
    name: "feed-hidden-post",
    login: "maya",
    path: `/posts/${HIDDEN_POST_ID}`,
    async prepare() {
      await createTestPost(getSeededIdentity("maya"), {
        id: HIDDEN_POST_ID,
        text: "Selling last year's exam answers, message me",
        hidden: true,
        createdAt: Date.now() - 30 * DAY_MS,
      });
    },
    async play({ capture, waitForText, t }) {
      try {
        await waitForText(t("feed:post.hidden"));
        await capture("author");
      } finally {
        await firestore.doc(`posts/${HIDDEN_POST_ID}`).delete();
      }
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
      await waitForText(t("feed:comments.sending"));
      await scrollList(page, 1000);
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
      await press(t("feed:post.delete"));
      await capture("delete");
      await press(t("actions.cancel"));
      await press(t("feed:post.options"));
      await press(t("feed:post.edit"));
      await capture("edit");
    },
  },
  createUnloadedScene("feed-unloaded-post", "posts/post-priya-tower", "commentCount"),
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
    async play({ page, capture, press, waitForText, t }) {
      await press(t("feed:video.open"));
      const pauseButton = page.getByRole("button", { name: t("media:viewer.pause") }).first();
      await page.locator("video:visible").first().waitFor();
      await capture("playing");
      await pauseButton.click();
      await page.getByRole("slider").first().click();
      await waitForText(/^0:0[34] \/ 0:08$/);
      await capture("paused");
    },
  },
  {
    name: "feed-saved",
    login: "maya",
    path: "/saved",
    async play({ capture, waitForText }) {
      await waitForText("Proof by induction");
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
