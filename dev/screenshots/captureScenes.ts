import { readdirSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import type { Browser, Page } from "playwright-core";
import { claimDailyOpenContract } from "@domain/tokens/callables";
import { i18n } from "@/locales/i18n";
import { firestore } from "../../functions/src/core/firebase";
import { launchBrowser, openPhonePage, PHONE_VIEWPORT } from "../preview/browser";
import { enlargeText, restoreTextSize } from "./fontScale";
import { trackPendingImages } from "./pendingImages";
import type { Scene, SceneContext } from "./scene";
import { findUnnamedControls } from "./unnamedControls";

const SCENE_DIRECTORY = join(__dirname, "scenes");
/** Lets sheets finish opening, lists measure their rows and images fade in. */
const SETTLE_DELAY_MS = 350;
const LONG_PRESS_DURATION_MS = 1000;

const VARIANTS = {
  standard: { language: "en", viewport: PHONE_VIEWPORT },
  narrow: { language: "fr", viewport: { width: 320, height: 640 } },
} as const;
type VariantName = keyof typeof VARIANTS;

async function loadScenes(): Promise<Scene[]> {
  const sceneModules: { scenes: Scene[] }[] = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map((fileName) => import(join(SCENE_DIRECTORY, fileName))),
  );
  return sceneModules.flatMap((sceneModule) => sceneModule.scenes);
}

function createSceneContext(page: Page, scene: Scene, variantName: VariantName): SceneContext {
  const waitForImages = trackPendingImages(page);

  async function waitUntilSettled(): Promise<void> {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await waitForImages();
    await page.waitForTimeout(SETTLE_DELAY_MS);
  }

  async function saveScreenshot(fileName: string): Promise<void> {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${fileName}.png` });
  }

  return {
    page,
    t: i18n.t,
    async capture(stateName) {
      const baseName = `${scene.name}-${stateName}`;
      await waitUntilSettled();
      if (variantName === "narrow") return saveScreenshot(`${baseName}-narrow`);

      await saveScreenshot(`${baseName}-light`);
      await page.emulateMedia({ colorScheme: "dark" });
      await saveScreenshot(`${baseName}-dark`);
      await page.emulateMedia({ colorScheme: "light" });
      await enlargeText(page);
      await saveScreenshot(`${baseName}-large`);
      await restoreTextSize(page);
      for (const control of await findUnnamedControls(page)) {
        console.warn(`unnamed control in ${baseName}: ${control}`);
      }
    },
    async press(name) {
      const findByRole = (role: "button" | "tab" | "link") =>
        page.getByRole(role, { name, exact: true });
      await findByRole("button").or(findByRole("tab")).or(findByRole("link")).last().click();
    },
    async longPressText(text) {
      const element = page.getByText(text).filter({ visible: true }).last();
      await element.hover();
      // A list that still scrolls would cancel the press.
      await waitUntilSettled();
      await element.click({ delay: LONG_PRESS_DURATION_MS });
    },
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async setOnline(isOnline) {
      if (!isOnline) await waitUntilSettled();
      await page.context().setOffline(!isOnline);
    },
  };
}

async function playScene(
  browser: Browser,
  scene: Scene,
  variantName: VariantName,
): Promise<boolean> {
  const { language, viewport } = VARIANTS[variantName];
  const page = await openPhonePage(browser, { viewport, locale: language });
  page.on("pageerror", (error) => console.error(`${scene.name}: ${error.stack}`));
  try {
    await i18n.changeLanguage(language);
    // The daily award would change the seeded balances and put its celebration in the picture.
    await page.route(`**/${claimDailyOpenContract.name}`, (route) => route.abort());
    await scene.prepare?.(page);
    if (scene.login) {
      await firestore.doc(`users/${scene.login}`).update({ language });
      await page.addInitScript(`window.name = "login:${scene.login}"`);
    }
    const context = createSceneContext(page, scene, variantName);
    await page.goto(scene.path ?? "/");
    await scene.play(context);
    console.log(`captured ${scene.name} (${variantName})`);
    return true;
  } catch (error) {
    console.error(`failed ${scene.name} (${variantName}):`, error);
    await page.screenshot({ path: `screenshots/failed/${scene.name}.png` });
    return false;
  } finally {
    await page.context().close();
  }
}

/**
 * Usage: `[pattern] [--variant standard|narrow]`. The pattern is matched against scene names.
 * Of `--shard-count` processes, each plays the scenes of its `--shard-index`.
 */
async function captureScenes(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      variant: { type: "string" },
      "shard-index": { type: "string", default: "0" },
      "shard-count": { type: "string", default: "1" },
    },
    allowPositionals: true,
  });
  const pattern = new RegExp(positionals[0] ?? "");
  const scenes = (await loadScenes()).filter((scene) => pattern.test(scene.name));
  const plays = (["narrow", "standard"] as const)
    .filter((variantName) => (values.variant ?? variantName) === variantName)
    .flatMap((variantName) => scenes.map((scene) => ({ scene, variantName })))
    .filter((_, index) => index % Number(values["shard-count"]) === Number(values["shard-index"]));
  const browser = await launchBrowser();
  let failureCount = 0;
  for (const { scene, variantName } of plays) {
    if (!(await playScene(browser, scene, variantName))) failureCount += 1;
  }
  await browser.close();
  process.exit(failureCount > 0 ? 1 : 0);
}

void captureScenes();
