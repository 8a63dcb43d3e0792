import type { Route } from "playwright-core";
import { drawCafe, drawLibrary } from "../../seed/pictures/indoors";
import { drawTowerAtNight } from "../../seed/pictures/outdoors";
import type { Scene, SceneContext } from "../scene";

const UPLOAD_URL = "**/signMediaUpload";

async function pickPhotos({ page, press, t }: SceneContext): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await press(t("feed:composer.library"));
  const files = [drawLibrary(), drawCafe(), drawTowerAtNight()].map((svg, index) => ({
    name: `photo-${index}.svg`,
    mimeType: "image/svg+xml",
    buffer: Buffer.from(svg),
  }));
  await (await fileChooser).setFiles(files);
  await page.getByLabel(t("feed:composer.removePhoto", { position: files.length })).waitFor();
}

// The uploads never finish, so that this scene publishes nothing.
export const scenes: Scene[] = [
  {
    name: "composer",
    login: "maya",
    async play(context) {
      const { page, capture, press, waitForText, setOnline, t } = context;
      const textField = page.getByLabel(t("feed:composer.text"));
      const storySwitch = page.getByRole("switch").first();
      await press(t("feed:header.newPost"));
      await waitForText(t("feed:audience.university"));
      await capture("empty");
      await textField.fill("So many words. ".repeat(134));
      await capture("too-long");
      await textField.fill("Library, café, library again. Week three is going well.");
      await pickPhotos(context);
      await storySwitch.click();
      await capture("story");
      await storySwitch.click();
      await press(t("feed:audience.university"));
      await capture("audience");
      await press(new RegExp(t("feed:audience.friends")));
      await press(t("actions.close"));
      await press(t("feed:header.newPost"));
      await capture("restored");

      const heldRoutes: Route[] = [];
      await page.route(UPLOAD_URL, (route) => heldRoutes.push(route));
      await press(t("feed:composer.submit"));
      await waitForText(t("feed:pending.post.sending"));
      await capture("uploading");
      await press(t("feed:pending.cancel"));
      await capture("cancelled");
      await page.route(UPLOAD_URL, (route) => route.abort());
      await Promise.all(heldRoutes.map((route) => route.abort()));
      await press(t("actions.retry"));
      await waitForText(t("feed:pending.post.failed"));
      await capture("failed");
      await setOnline(false);
      await press(t("actions.retry"));
      await capture("waiting");
    },
  },
];
