import type { Session } from "@/services/session/session";

const signingOutSessions = new WeakSet<Session>();

/** Runs a request that revokes this device, so that the loss of access is not reported as remote. */
export async function runOwnRevocation(session: Session, sendRequest: () => Promise<unknown>) {
  signingOutSessions.add(session);
  try {
    await sendRequest();
  } catch (error) {
    signingOutSessions.delete(session);
    throw error;
  }
}

export function isOwnRevocation(session: Session): boolean {
  return signingOutSessions.has(session);
}
