import { readdirSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import type { Browser, Page } from "playwright-core";
import { i18n } from "@/locales/i18n";
import { firestore } from "../../functions/src/core/firebase";
import { launchBrowser, openPhonePage, PHONE_VIEWPORT } from "../preview/browser";
import type { Scene, SceneContext } from "./scene";

const SCENE_DIRECTORY = join(__dirname, "scenes");
/** Lets images decode and sheets finish opening. */
const SETTLE_DELAY_MS = 700;

const VARIANTS = {
  standard: { language: "en", viewport: PHONE_VIEWPORT, colorSchemes: ["light", "dark"] },
  narrow: { language: "fr", viewport: { width: 320, height: 640 }, colorSchemes: ["light"] },
} as const;
type VariantName = keyof typeof VARIANTS;

async function loadScenes(): Promise<Scene[]> {
  const sceneModules: { scenes: Scene[] }[] = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map((fileName) => import(join(SCENE_DIRECTORY, fileName))),
  );
  return sceneModules.flatMap((sceneModule) => sceneModule.scenes);
}

function createSceneContext(page: Page, scene: Scene, variantName: VariantName): SceneContext {
  return {
    page,
    t: i18n.t,
    async capture(stateName) {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      for (const colorScheme of VARIANTS[variantName].colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS / 2);
        const suffix = variantName === "narrow" ? "narrow" : colorScheme;
        await page.screenshot({ path: `screenshots/${scene.name}-${stateName}-${suffix}.png` });
      }
    },
    async press(name) {
      const findByRole = (role: "button" | "tab" | "link") =>
        page.getByRole(role, { name, exact: true });
      await findByRole("button").or(findByRole("tab")).or(findByRole("link")).last().click();
    },
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    setOnline: (isOnline) => page.context().setOffline(!isOnline),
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
    await scene.prepare?.(page);
    if (scene.login) {
      await firestore.doc(`users/${scene.login}`).update({ language });
      await page.addInitScript(`window.name = "login:${scene.login}"`);
    }
    await page.goto(scene.path ?? "/");
    await scene.play(createSceneContext(page, scene, variantName));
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

/** Usage: `[pattern] [--variant standard|narrow]`. The pattern is matched against scene names. */
async function captureScenes(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { variant: { type: "string" } },
    allowPositionals: true,
  });
  const pattern = new RegExp(positionals[0] ?? "");
  const scenes = (await loadScenes()).filter((scene) => pattern.test(scene.name));
  const variantNames = (["narrow", "standard"] as const).filter(
    (name) => (values.variant ?? name) === name,
  );
  const browser = await launchBrowser();
  let failureCount = 0;
  for (const variantName of variantNames) {
    for (const scene of scenes) {
      if (!(await playScene(browser, scene, variantName))) failureCount += 1;
    }
  }
  await browser.close();
  process.exit(failureCount > 0 ? 1 : 0);
}

void captureScenes();
