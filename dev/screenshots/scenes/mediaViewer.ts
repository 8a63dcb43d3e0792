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
];
