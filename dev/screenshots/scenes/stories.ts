import { firestore } from "../../../functions/src/core/firebase";
import type { Scene, SceneContext } from "../scene";
import { failListeners, holdListeners } from "../sceneListeners";

const VIEWER_ID = "priya";

/** Stories open at the first unseen one, so an earlier run's views must go. */
async function deleteStoryViews(): Promise<void> {
  const views = await firestore.collectionGroup("views").where("userId", "==", VIEWER_ID).get();
  const otherViews = views.docs.filter((view) => view.get("storyId") !== "story-maya-climb");
  await Promise.all(otherViews.map((view) => view.ref.delete()));
}

async function pauseStory({ page, press, t }: SceneContext, text: string): Promise<void> {
  await page.getByText(text).waitFor();
  await page.waitForTimeout(1200);
  await press(t("media:viewer.pause"));
}

function createViewerScene(name: string, authorId: string, play: Scene["play"]): Scene {
  const path = `/stories/${authorId}`;
  return { name: `story-${name}`, login: VIEWER_ID, path, prepare: deleteStoryViews, play };
}

export const scenes: Scene[] = [
  createViewerScene("viewer", "tomas", async (context) => {
    const { page, capture, press, setOnline, t } = context;
    await pauseStory(context, "econometrics");
    await capture("photo");
    await page.getByLabel(t("stories:reply.label")).fill("Save me the corner table?");
    await capture("reply");
    await page.getByLabel(t("stories:reply.label")).fill("");
    await page.getByLabel(t("stories:reply.label")).blur();
    await setOnline(false);
    await press(t("stories:viewer.next"));
    await press(t("media:viewer.pause"));
    await capture("offline");
  }),
  createViewerScene("video", "kwame", async (context) => {
    await pauseStory(context, "Soundcheck");
    await context.capture("paused");
  }),
  createViewerScene("text", "zara", async (context) => {
    await pauseStory(context, "pictures of dogs");
    await context.capture("long");
    await context.press(context.t("stories:viewer.readAll"));
    await context.capture("sheet");
  }),
  createViewerScene("ended", "finn", async ({ capture, waitForText, t }) => {
    await waitForText(t("stories:gone.title"));
    await capture("notice");
  }),
  {
    ...createViewerScene("unreachable", "hana", async ({ page, capture, t }) => {
      await page.getByLabel(t("stories:viewer.next")).waitFor();
      await capture("loading");
      await page
        .getByRole("button", { name: t("media:tapToReload") })
        .last()
        .waitFor();
      await capture("failed");
    }),
    prepare: async (page) =>
      void (await page.route("**/media/**/full-*", (route) => route.abort())),
  },
  {
    ...createViewerScene("unloaded", "tomas", async ({ capture, waitForText, t }) => {
      await waitForText(t("actions.retry"));
      await capture("failed");
    }),
    prepare: (page) => failListeners(page, "feedEntries"),
  },
  {
    name: "story-views-unloaded",
    login: "maya",
    path: "/stories/maya",
    prepare: (page) => failListeners(page, "views"),
    async play(context) {
      const { page, capture, press, setOnline, waitForText, t } = context;
      await pauseStory(context, "The green route finally went");
      await press(t("stories:views.title"));
      await waitForText(t("actions.retry"));
      await capture("failed");
      await holdListeners(page, /views/);
      await press(t("actions.retry"));
      await capture("loading");
      await setOnline(false);
      await capture("offline");
    },
  },
  {
    name: "story-own",
    login: "maya",
    async play(context) {
      const { page, capture, press, waitForText, t } = context;
      await page.getByLabel(t("stories:bar.seenLabel", { name: "Jonas Weber" })).waitFor();
      await capture("bar");
      await press(t("stories:bar.ownLabel"));
      await pauseStory(context, "The green route finally went");
      await capture("photo");
      await press(t("stories:views.count", { count: 8 }));
      await waitForText("@tomas");
      await capture("views");
      await press(t("actions.back"));
      await press(t("stories:viewer.next"));
      await press(t("stories:deletion.action"));
      await capture("delete");
      await press(t("actions.cancel"));
      await press(t("stories:views.count", { count: 0 }));
      await capture("no-views");
    },
  },
];
