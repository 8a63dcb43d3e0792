import type { Page, Request } from "playwright-core";
import { getBackendAddress } from "../backend/environment";
import { getMediaUrl } from "../media/mediaUrl";

/** A scene may hold back a download to show a loading state, so the wait is bounded. */
const IMAGE_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 100;

/** Returns a function that waits until the page's media is downloaded and its images are loaded. */
export function trackPendingImages(page: Page): () => Promise<void> {
  const mediaUrl = getMediaUrl(getBackendAddress());
  const downloads = new Set<Request>();
  page.on("request", (request) => {
    const isDownload = request.method() === "GET" && request.resourceType() !== "media";
    if (isDownload && request.url().startsWith(mediaUrl)) downloads.add(request);
  });
  page.on("requestfinished", (request) => downloads.delete(request));
  page.on("requestfailed", (request) => downloads.delete(request));

  const hasLoadingImage = () =>
    page.evaluate(() =>
      Array.from(document.images).some(
        (image) => !image.complete && image.getBoundingClientRect().top < innerHeight,
      ),
    );

  return async () => {
    const deadline = Date.now() + IMAGE_TIMEOUT_MS;
    while (Date.now() < deadline && (downloads.size > 0 || (await hasLoadingImage()))) {
      await page.waitForTimeout(POLL_INTERVAL_MS);
    }
  };
}
