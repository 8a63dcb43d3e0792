import { chromium, type Browser, type BrowserContextOptions, type Page } from "playwright-core";
import { getBackendAddress } from "../backend/environment";
import { findChromium } from "../backend/prerequisites";

/** Metro builds the bundle during the first request. */
const NAVIGATION_TIMEOUT_MS = 300_000;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function launchBrowser(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--use-fake-device-for-media-stream",
      "--autoplay-policy=no-user-gesture-required",
      ...extraArguments,
    ],
  });
}

/** A phone-sized page with storage of its own. `page.goto("/")` opens the preview. */
export async function openPhonePage(
  browser: Browser,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const { host, ports } = getBackendAddress();
  const context = await browser.newContext({
    baseURL: `http://${host}:${ports.metro}`,
    viewport: PHONE_VIEWPORT,
    reducedMotion: "reduce",
    ...options,
  });
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Without Metro's sockets, saving a file does not reload a page that a script is driving.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  return context.newPage();
}
