import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { createFirebaseClients, type FirebaseClients } from "@/services/firebase/clients";
import { PROJECT_ID, type BackendAddress } from "./ports";

export function createEmulatorClients(
  { host, ports }: BackendAddress,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const clients = createFirebaseClients(
    { projectId: PROJECT_ID, apiKey: "demo" },
    persistence,
    appName,
  );
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
