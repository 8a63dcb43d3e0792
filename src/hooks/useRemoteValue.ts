import { useEffect } from "react";
import { useStore } from "zustand";
import type { RemoteState, RemoteValue } from "@/services/session/remoteValue";

/** Keeps `remoteValue` live while the component is mounted. */
export function useRemoteValue<Value>(remoteValue: RemoteValue<Value>): RemoteState<Value> {
  useEffect(() => remoteValue.retain(), [remoteValue]);
  return useStore(remoteValue.store);
}
