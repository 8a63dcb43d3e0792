import { createStore } from "zustand/vanilla";
import type { Connectivity } from "@/services/AppServices";

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore(() => true);
  return {
    setOnline: (isOnline) => store.setState(isOnline),
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe((isOnline) => listener(isOnline));
    },
  };
}
