import { deleteApp, initializeApp } from "firebase/app";
import {
  connectFirestoreEmulator,
  disableNetwork,
  getFirestore,
  terminate,
  type Firestore,
} from "firebase/firestore";
import type { CallableFunction, CallableRequest } from "firebase-functions/https";
import type { Identity } from "@/services/session/identity";
import type { Session } from "@/services/session/session";
import { getBackendAddress } from "../../dev/backend/environment";
import {
  createHeadlessServices,
  openHeadlessSession,
  type DeviceDisk,
  type HeadlessServices,
} from "../../dev/headless/headlessServices";
import { PROJECT_ID, type BackendAddress } from "../../dev/ports";
import { addCleanup, addFileCleanup } from "./cleanup";
import { createTestId } from "./factories";

/** A Firestore client that the rules see as `user`, or as signed out for null. */
export function connectAs(user: Pick<Identity, "userId" | "deviceId"> | null): Firestore {
  const { host, ports } = getBackendAddress();
  const app = initializeApp({ projectId: PROJECT_ID }, createTestId());
  const firestore = getFirestore(app);
  const mockUserToken = user ? { sub: user.userId, deviceId: user.deviceId } : undefined;
  connectFirestoreEmulator(firestore, host, ports.firestore, { mockUserToken });
  addCleanup(() => terminate(firestore).then(() => deleteApp(app)));
  return firestore;
}

export function createTestServices(disk?: DeviceDisk, address?: BackendAddress): HeadlessServices {
  const services = createHeadlessServices(disk, address);
  // Work that the test left running would throw on a terminated client, and fail the next test.
  addCleanup(() => disableNetwork(services.firebase.firestore));
  addFileCleanup(services.dispose);
  return services;
}

/** The app's real session for `user`, without screens. `session.call` reaches the Functions emulator. */
export async function openTestSession(
  user: Identity,
  services = createTestServices(),
): Promise<Session> {
  const session = await openHeadlessSession(user, services);
  addCleanup(() => session.close());
  return session;
}

/**
 * Runs a callable, with its guard, in this process. The emulator serves one request at a time, so
 * tests of parallel requests use this, as do tests that hand in their own `FunctionServices`.
 */
export async function runCallable<Result>(
  callable: CallableFunction<unknown, Result>,
  user: Identity | null,
  data: unknown,
): Promise<Awaited<Result>> {
  const auth = user && { uid: user.userId, token: { deviceId: user.deviceId } };
  const request = {
    data,
    auth,
    rawRequest: { ip: createTestId(), headers: {} },
    acceptsStreaming: false,
  };
  return await callable.run(request as unknown as CallableRequest<unknown>);
}

/** Matches a callable's refusal: `await expect(call).rejects.toMatchObject(matchRefusal("notFound"))`. */
export function matchRefusal(reason: string) {
  return { details: { reason } };
}
