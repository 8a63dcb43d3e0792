import { disableNetwork, enableNetwork, type Firestore } from "firebase/firestore";
import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { CallableContract } from "@domain/callable";
import type { SessionServices } from "../AppServices";
import { callFunction } from "../firebase/callFunction";
import type { WriteQueue } from "../queue/queueTypes";
import { openWriteQueue } from "../queue/writeQueue";
import { openCache, type Cache } from "../storage/cache";
import type { Identity } from "./identity";

type Cleanup = () => void | Promise<void>;

/** One signed-in device. All of a user's state hangs on it, never on a module. */
export interface Session extends Identity {
  services: SessionServices;
  firestore: Firestore;
  cache: Cache;
  writeQueue: WriteQueue;
  network: StoreApi<{ isOnline: boolean }>;
  call<Contract extends CallableContract>(
    contract: Contract,
    input: z.input<Contract["input"]>,
  ): Promise<z.output<Contract["output"]>>;
  /** Runs `cleanup` when the session closes, or at once if it has. */
  onClose(cleanup: Cleanup): void;
  /** Runs `cleanup` after a sign-out has closed the session, to erase data kept outside `cache`. */
  onSignOut(cleanup: Cleanup): void;
  close(options?: { isSignOut: boolean }): Promise<void>;
}

export async function openSession(services: SessionServices, identity: Identity): Promise<Session> {
  const { firestore } = services.firebase;
  const network = createStore(() => ({ isOnline: true }));
  const unsubscribeFromConnectivity = services.connectivity.subscribe((isOnline) => {
    if (isOnline === network.getState().isOnline) return;
    // Firestore cannot see a phone's link state, and would back off for up to a minute.
    void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
    network.setState({ isOnline });
  });
  // An earlier session may have closed offline: Android keeps the runtime when the activity ends.
  if (network.getState().isOnline) void enableNetwork(firestore);
  const cache = await openCache(services.storage);
  const writeQueue = await openWriteQueue(cache, network);
  const unsubscribeFromResume = services.connectivity.onResume(() => {
    if (!network.getState().isOnline) return;
    // Firestore has no call that only skips its back-off. It runs these two in order, which also
    // replaces a stream that died unnoticed. `enableNetwork` alone would open a second stream.
    void disableNetwork(firestore);
    void enableNetwork(firestore);
    writeQueue.handleReconnect();
  });
  const closeCleanups: Cleanup[] = [
    unsubscribeFromConnectivity,
    unsubscribeFromResume,
    writeQueue.close,
  ];
  const signOutCleanups: Cleanup[] = [];
  let isClosed = false;

  return {
    ...identity,
    services,
    firestore,
    cache,
    writeQueue,
    network,
    call: (contract, input) => callFunction(services.firebase, contract, input),
    onClose(cleanup) {
      if (isClosed) void cleanup();
      else closeCleanups.push(cleanup);
    },
    onSignOut(cleanup) {
      signOutCleanups.push(cleanup);
    },
    async close({ isSignOut } = { isSignOut: false }) {
      if (isClosed) return;
      isClosed = true;
      await Promise.allSettled(closeCleanups.map(async (cleanup) => cleanup()));
      await cache.close();
      if (!isSignOut) return;
      await Promise.allSettled(signOutCleanups.map(async (cleanup) => cleanup()));
    },
  };
}

/** Returns a getter that runs `create` once for each session, on first use. */
export function defineSessionSingleton<Value>(
  create: (session: Session) => Value,
): (session: Session) => Value {
  const values = new WeakMap<Session, Value>();
  return (session) => {
    const value = values.get(session) ?? create(session);
    values.set(session, value);
    return value;
  };
}
