import { useStore } from "zustand";
import { useSession } from "./contexts";

export function useIsOnline(): boolean {
  return useStore(useSession().network, (state) => state.isOnline);
}
