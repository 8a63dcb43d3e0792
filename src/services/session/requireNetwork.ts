import { Failure } from "@domain/failure";
import type { Session } from "./session";

/** Refuses a write that is not queued. Offline, Firestore would hold it in memory and never answer. */
export function requireNetwork(session: Session): void {
  if (!session.network.getState().isOnline) {
    throw new Failure("offline", "the action requires a network connection");
  }
}
