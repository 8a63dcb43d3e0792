import { createStore } from "zustand/vanilla";
import type { Connectivity } from "@/services/AppServices";

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
  /** Returns the app from a long time in the background. */
  resumeApp(): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore(() => true);
  const resumeListeners = new Set<() => void>();
  return {
    setOnline: (isOnline) => store.setState(isOnline),
    resumeApp: () => resumeListeners.forEach((listener) => listener()),
    onResume(listener) {
      resumeListeners.add(listener);
      return () => resumeListeners.delete(listener);
    },
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe((isOnline) => listener(isOnline));
    },
  };
}
