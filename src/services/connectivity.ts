import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { SECOND_MS } from "@domain/time";
import type { Connectivity } from "./AppServices";

/** In less time, such as for a permission prompt, Firestore's back-off stays within seconds. */
const MIN_BACKGROUND_DURATION_MS = 10 * SECOND_MS;

// The reachability probe would contact a third party's host; the link state needs no request.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const netInfoConnectivity: Connectivity = {
  subscribe(listener) {
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS reports no change of the link state to an app in the background.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  },

  onResume(listener) {
    let backgroundStartTime = Infinity;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") backgroundStartTime = Date.now();
      if (appState !== "active") return;
      if (Date.now() - backgroundStartTime >= MIN_BACKGROUND_DURATION_MS) listener();
      backgroundStartTime = Infinity;
    });
    return () => subscription.remove();
  },
};
