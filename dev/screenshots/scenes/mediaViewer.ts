import type { Scene } from "../scene";

const MAX_SCROLL_COUNT = 30;

export const scenes: Scene[] = [
  {
    name: "media-viewer",
    login: "maya",
    async play({ page, capture, press, waitForText, t }) {
      const firstPhoto = page.getByLabel(t("feed:post.photo", { position: 1, total: 3 })).first();
      await page.getByLabel(t("feed:post.options")).first().hover();
      for (let index = 0; index < MAX_SCROLL_COUNT && !(await firstPhoto.count()); index += 1) {
        await page.mouse.wheel(0, 400);
        await page.waitForTimeout(300);
      }
      await firstPhoto.click();
      await press(t("media:viewer.next"));
      await waitForText(t("media:viewer.position", { position: 2, total: 3 }));
      await capture("photo");
      await page.mouse.dblclick(160, 340, { delay: 40 });
      await capture("zoomed");
    },
  },
];
