import AsyncStorage from "@react-native-async-storage/async-storage";
import { getReactNativePersistence } from "firebase/auth";
import { Appearance } from "react-native";
import { loadAppConfig } from "./config";
import type { AppServices } from "./services/AppServices";
import { createWebRtcCallTransport } from "./services/calls/webRtcCallTransport";
import { netInfoConnectivity } from "./services/connectivity";
import { expoCipher } from "./services/crypto/expoCipher";
import { NativeDateTimePicker } from "./services/dateTimePicker/NativeDateTimePicker";
import { createFirebaseClients } from "./services/firebase/clients";
import { compressorVideoTranscoder } from "./services/media/compressorVideoTranscoder";
import { createExpoMediaServices } from "./services/media/expo/expoMediaServices";
import { createHttpMediaStore } from "./services/media/httpMediaStore";
import { unavailableMediaStore } from "./services/media/unavailableMediaStore";
import { expoPush } from "./services/push/expoPush";
import { createEncryptedStorage } from "./services/storage/encryptedStorage";
import { expoSecureStore } from "./services/storage/expoSecureStore";

export function createReleaseServices(): AppServices {
  const config = loadAppConfig();
  const storage = createEncryptedStorage(AsyncStorage, expoSecureStore, expoCipher);
  const firebase = createFirebaseClients(
    {
      apiKey: config.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: config.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    getReactNativePersistence(storage),
  );
  const mediaUrl = config.EXPO_PUBLIC_MEDIA_URL;
  const mediaStore = mediaUrl ? createHttpMediaStore(firebase, mediaUrl) : unavailableMediaStore;
  return {
    firebase,
    storage,
    secureStore: expoSecureStore,
    cipher: expoCipher,
    connectivity: netInfoConnectivity,
    media: createExpoMediaServices(mediaStore, compressorVideoTranscoder),
    push: expoPush,
    callTransport: createWebRtcCallTransport(),
    setColorScheme: Appearance.setColorScheme,
    DateTimePicker: NativeDateTimePicker,
  };
}
