import { getPairId } from "@domain/friends/relationship";
import type { Scene } from "../scene";

export const scenes: Scene[] = [
  {
    name: "media-viewer",
    login: "maya",
    path: "/posts/post-hana-greenhouse",
    async play({ page, capture, press, waitForText, t }) {
      await press(t("feed:post.photo", { position: 1, total: 3 }));
      await press(t("media:viewer.next"));
      await waitForText(t("media:viewer.position", { position: 2, total: 3 }));
      await capture("photo");
      await page.mouse.dblclick(160, 340, { delay: 40 });
      await capture("zoomed");
    },
  },
  {
    name: "media-viewer-unreachable",
    login: "maya",
    path: "/posts/post-priya-tower",
    prepare: async (page) =>
      void (await page.route("**/media/**/full-*", (route) => route.abort())),
    async play({ page, capture, press, t }) {
      await press(t("feed:post.photo", { position: 1, total: 1 }));
      await capture("loading");
      await page.getByText(t("media:tapToReload")).filter({ visible: true }).last().waitFor();
      await capture("failed");
      await press(t("actions.close"));
      await capture("post");
    },
  },
  {
    name: "media-viewer-video",
    login: "tomas",
    path: `/chats/${getPairId("maya", "tomas")}`,
    async play({ page, capture, press, t }) {
      await press(t("attachments:visual.playVideo"));
      await page.waitForTimeout(2500);
      await press(t("media:viewer.pause"));
      await capture("paused");
    },
  },
];
