import type { Connectivity } from "@/services/AppServices";

/** NetInfo misses the `online` and `offline` events in Chromium, which its developer tools fire. */
export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const abortController = new AbortController();
    addEventListener("online", notifyListener, abortController);
    addEventListener("offline", notifyListener, abortController);
    notifyListener();
    return () => abortController.abort();
  },
  // A browser keeps a hidden tab's connections open.
  onResume: () => () => {},
};
