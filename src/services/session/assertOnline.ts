import { Failure } from "@domain/failure";
import type { Session } from "./session";

/** Call it before a Firestore write that is not queued: offline, such a write would never settle. */
export function assertOnline(session: Session): void {
  if (!session.network.getState().isOnline) {
    throw new Failure("offline", "the write requires a connection");
  }
}
