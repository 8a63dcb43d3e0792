import { randomUUID } from "node:crypto";
import { deleteApp } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";
import { terminate } from "firebase/firestore";
import type { SessionServices } from "@/services/AppServices";
import { createHttpMediaStore } from "@/services/media/httpMediaStore";
import type { Identity } from "@/services/session/identity";
import { openSession, type Session } from "@/services/session/session";
import { createEncryptedStorage } from "@/services/storage/encryptedStorage";
import { createFakeConnectivity, type FakeConnectivity } from "../../test/fakes/connectivity";
import { createMemoryStorage, type MemoryStorage } from "../../test/fakes/memoryStorage";
import { nodeCipher } from "../../test/fakes/nodeCipher";
import { storeTestLogin } from "../accounts/testLogin";
import { getBackendAddress } from "../backend/environment";
import { createEmulatorClients } from "../emulatorClients";
import { getMediaUrl } from "../media/mediaUrl";
import {
  createMemoryDirectories,
  createNodeMediaServices,
  type MediaDirectories,
} from "../media/nodeMediaServices";
import type { BackendAddress } from "../ports";

/** What a phone keeps across a restart of the app. */
export interface DeviceDisk {
  plainStorage: MemoryStorage;
  secureStore: MemoryStorage;
  mediaDirectories: MediaDirectories;
}

export interface HeadlessServices extends SessionServices {
  connectivity: FakeConnectivity;
  dispose(): Promise<void>;
}

export function createDeviceDisk(): DeviceDisk {
  return {
    plainStorage: createMemoryStorage(),
    secureStore: createMemoryStorage(),
    mediaDirectories: createMemoryDirectories(),
  };
}

/** The services of one run of the app in Node, for the seed, benchmarks and tests. */
export function createHeadlessServices(
  { plainStorage, secureStore, mediaDirectories }: DeviceDisk = createDeviceDisk(),
  address: BackendAddress = getBackendAddress(),
): HeadlessServices {
  const firebase = createEmulatorClients(address, inMemoryPersistence, randomUUID());
  return {
    firebase,
    secureStore,
    storage: createEncryptedStorage(plainStorage, secureStore, nodeCipher),
    cipher: nodeCipher,
    connectivity: createFakeConnectivity(),
    media: createNodeMediaServices(
      createHttpMediaStore(firebase, getMediaUrl(address)),
      mediaDirectories,
    ),
    async dispose() {
      await terminate(firebase.firestore);
      await deleteApp(firebase.app);
    },
  };
}

/** Signs `identity` in and opens the app's real session, with no screens and no feature started. */
export async function openHeadlessSession(
  identity: Identity,
  services: SessionServices = createHeadlessServices(),
): Promise<Session> {
  await storeTestLogin(services, identity);
  return openSession(services, identity);
}
