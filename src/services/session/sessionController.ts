import { onAuthStateChanged, signOut } from "firebase/auth";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { SessionServices } from "../AppServices";
import { eraseDeviceData, loadIdentity, saveIdentity, type Identity } from "./identity";
import { openSession, type Session } from "./session";
import { getRemoteAccount } from "./sharedDocuments";

export type SessionState =
  { status: "restoring" } | { status: "signedOut" } | { status: "signedIn"; session: Session };

export interface SessionController {
  store: StoreApi<SessionState>;
  /** Opens the stored session, if there is one, without waiting for the network. */
  restoreSession(): Promise<void>;
  /** Call this once Firebase Auth is signed in and the device's key is registered. */
  startSession(identity: Identity): Promise<void>;
  /** Signs out on this device and erases its keys, cache and queue. It does not tell the server. */
  endSession(): Promise<void>;
  /** Closes the session and keeps its data, as when the app exits. */
  close(): Promise<void>;
}

/** `startFeatures` begins the work that runs for a whole session, whichever screen is open. */
export function createSessionController(
  services: SessionServices,
  startFeatures: (session: Session) => void,
): SessionController {
  const store = createStore<SessionState>(() => ({ status: "restoring" }));
  let lastTransition = Promise.resolve();

  /** The account stops being readable when this device is revoked or the account is deleted. */
  function watchAccess(session: Session): void {
    const account = getRemoteAccount(session, session.userId);
    session.onClose(account.retain());
    session.onClose(account.store.subscribe(({ value }) => value === null && void endSession()));
    session.onClose(onAuthStateChanged(services.firebase.auth, (user) => user ?? endSession()));
  }

  async function activateSession(identity: Identity): Promise<void> {
    const session = await openSession(services, identity);
    startFeatures(session);
    store.setState({ status: "signedIn", session }, true);
    watchAccess(session);
  }

  async function endSession(): Promise<void> {
    const state = store.getState();
    if (state.status !== "signedIn") return;
    store.setState({ status: "restoring" }, true);
    await state.session.close({ isSignOut: true });
    await signOut(services.firebase.auth);
    await eraseDeviceData(services);
    store.setState({ status: "signedOut" }, true);
  }

  async function restoreSession(): Promise<void> {
    const identity = await loadIdentity(services);
    if (identity) await activateSession(identity);
    else store.setState({ status: "signedOut" }, true);
  }

  async function closeSession(): Promise<void> {
    const state = store.getState();
    if (state.status === "signedIn") await state.session.close();
  }

  return {
    store,
    endSession,
    // In call order, so that a session which is still opening does not outlive `close`.
    restoreSession: () => (lastTransition = lastTransition.then(restoreSession)),
    close: () => (lastTransition = lastTransition.then(closeSession)),
    async startSession(identity) {
      await saveIdentity(services, identity);
      await activateSession(identity);
    },
  };
}
