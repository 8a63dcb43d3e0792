export const PROJECT_ID = "demo-quadside";
export const LOOPBACK_HOST = "127.0.0.1";

export const BASE_PORTS = {
  smtp: 1025,
  inbox: 1080,
  hub: 4400,
  logging: 4500,
  functions: 5001,
  firestore: 8080,
  metro: 8081,
  auth: 9099,
  firestoreWebSocket: 9150,
  standIns: 9199,
  inspector: 9231,
  eventarc: 9299,
  tasks: 9499,
};
export type Ports = typeof BASE_PORTS;

/** Every port moves by the same offset, so tests can run beside `npm run dev`. */
export function getPorts(portOffset: number): Ports {
  const entries = Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]);
  return Object.fromEntries(entries);
}

/** Where a client reaches the emulators and the stand-in server. */
export interface BackendAddress {
  host: string;
  ports: Ports;
}
