import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { browserLocalPersistence, getReactNativePersistence } from "firebase/auth";
import { Appearance, Platform } from "react-native";
import type { AppServices } from "@/services/AppServices";
import { netInfoConnectivity } from "@/services/connectivity";
import { expoCipher } from "@/services/crypto/expoCipher";
import { createEncryptedStorage } from "@/services/storage/encryptedStorage";
import { expoSecureStore } from "@/services/storage/expoSecureStore";
import { createFakeCallTransport } from "../../test/fakes/callTransport";
import { createEmulatorClients } from "../emulatorClients";
import { createDevMediaServices } from "../media/devMediaServices";
import { BASE_PORTS, getPorts, type BackendAddress } from "../ports";
import { browserConnectivity } from "../preview/browserConnectivity";
import { createLocalPush } from "../push/localPush";
import { DevDateTimePicker } from "./DevDateTimePicker";
import { TestLogins } from "./TestLogins";

const isBrowser = Platform.OS === "web";
/** The preview opens without a permission given `?refuse=push`, `microphone` or `camera`. */
const refusedPermission = isBrowser ? new URLSearchParams(location.search).get("refuse") : null;

/** The backend runs on the computer that serves the bundle, at the same port offset as Metro. */
function findBackendAddress(): BackendAddress {
  const metroUrl = new URL(`http://${isBrowser ? location.host : Constants.expoConfig?.hostUri}`);
  return { host: metroUrl.hostname, ports: getPorts(Number(metroUrl.port) - BASE_PORTS.metro) };
}

export function createDevServices(): AppServices {
  const address = findBackendAddress();
  // A browser has no keychain, so the preview keeps its keys beside its data.
  const secureStore = isBrowser ? AsyncStorage : expoSecureStore;
  const storage = createEncryptedStorage(AsyncStorage, secureStore, expoCipher);
  const persistence = isBrowser ? browserLocalPersistence : getReactNativePersistence(storage);
  const firebase = createEmulatorClients(address, persistence);
  return {
    firebase,
    storage,
    secureStore,
    cipher: expoCipher,
    connectivity: isBrowser ? browserConnectivity : netInfoConnectivity,
    media: createDevMediaServices(address, firebase),
    push: createLocalPush(address, refusedPermission === "push" ? "refused" : "granted"),
    callTransport: createFakeCallTransport({ refusedPermission }),
    setColorScheme: isBrowser ? () => {} : Appearance.setColorScheme,
    DateTimePicker: DevDateTimePicker,
    WelcomeFooter: TestLogins,
  };
}
