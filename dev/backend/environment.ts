import { getPorts, LOOPBACK_HOST, PROJECT_ID, type BackendAddress } from "../ports";

/** The variables that point a child process, and the Admin SDK in it, at one local backend. */
export function createBackendEnvironment(portOffset: number): Record<string, string> {
  const ports = getPorts(portOffset);
  return {
    PORT_OFFSET: String(portOffset),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    // Without this, the Admin SDK probes the cloud metadata address.
    METADATA_SERVER_DETECTION: "none",
  };
}

/** The backend of a process that was started with `createBackendEnvironment`. */
export function getBackendAddress(): BackendAddress {
  const portOffset = process.env.PORT_OFFSET;
  if (portOffset === undefined) {
    throw new Error("PORT_OFFSET is not set: run this through its npm script");
  }
  return { host: LOOPBACK_HOST, ports: getPorts(Number(portOffset)) };
}
