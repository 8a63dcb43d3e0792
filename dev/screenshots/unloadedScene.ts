import { playWhileMalformed } from "./playWhileMalformed";
import { FIRESTORE_LISTEN_URL, type Scene } from "./scene";
import { holdListeners } from "./sceneListeners";

/**
 * The loading, offline and error states of the screen whose link path is `documentPath`.
 * `fieldName` is made malformed, so it must be one that no trigger copies.
 */
export function createUnloadedScene(name: string, documentPath: string, fieldName: string): Scene {
  return {
    name,
    login: "finn",
    path: `/${documentPath}`,
    prepare: (page) => holdListeners(page, /./),
    async play({ capture, page, setOnline, waitForText, t }) {
      await page.getByRole("progressbar").last().waitFor();
      await capture("loading");
      await setOnline(false);
      await capture("offline");
      await playWhileMalformed(documentPath, fieldName, async () => {
        await page.unroute(FIRESTORE_LISTEN_URL);
        await setOnline(true);
        await waitForText(t("actions.retry"));
        await capture("failed");
      });
    },
  };
}
