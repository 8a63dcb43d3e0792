import type { StoreApi } from "zustand/vanilla";
import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS } from "@domain/calls/call";
import { refreshCallContract } from "@domain/calls/callables";
import { getFailureReason } from "@/services/firebase/failureReason";
import type { Session } from "@/services/session/session";
import type { CallView } from "./callView";

/** How long a call may have no media link before this device gives up. It outlasts the ringing. */
const CONNECT_TIMEOUT_MS = HEARTBEAT_TIMEOUT_MS;

/** The refusals that a later heartbeat would get too. */
const PERMANENT_REASONS = ["suspended", "signedOut", "notFound"];

// Each function returns the function that stops it.

export function startHeartbeat(
  session: Session,
  callId: string,
  onRefused: (reason: string) => void,
): () => void {
  const timer = setInterval(() => {
    session.call(refreshCallContract, { callId }).catch((error: unknown) => {
      const reason = getFailureReason(error);
      if (PERMANENT_REASONS.includes(reason)) onRefused(reason);
    });
  }, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function watchConnectTimeout(store: StoreApi<CallView>, onTimeout: () => void): () => void {
  const isConnected = ({ peers }: CallView) => peers.some((peer) => peer.isConnected);
  let timer = setTimeout(onTimeout, CONNECT_TIMEOUT_MS);

  const unsubscribe = store.subscribe((view, previous) => {
    if (view.callState === previous.callState && isConnected(view) === isConnected(previous))
      return;
    clearTimeout(timer);
    if (!isConnected(view)) timer = setTimeout(onTimeout, CONNECT_TIMEOUT_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
