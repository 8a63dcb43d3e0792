import type { Page } from "playwright-core";
import { FIRESTORE_LISTEN_URL } from "./scene";

/** Holds back the requests that add a listener whose query matches `pattern`, and all later ones. */
export async function holdListeners(page: Page, pattern: RegExp): Promise<void> {
  await page.route(FIRESTORE_LISTEN_URL, (route) =>
    pattern.test(route.request().postData() ?? "") ? undefined : route.fallback(),
  );
}

/**
 * Makes the page's queries of `collectionId` fail, by sending them to a collection that the rules
 * deny. Aborting a request would not do: Firestore retries it and reports no error.
 */
export async function failListeners(page: Page, collectionId: string): Promise<void> {
  const encodeSelector = (id: string) => encodeURIComponent(`"collectionId":"${id}"`);
  await page.route(FIRESTORE_LISTEN_URL, (route) => {
    const postData = route.request().postData();
    return route.fallback({
      postData: postData?.replaceAll(encodeSelector(collectionId), encodeSelector("denied")),
    });
  });
}
