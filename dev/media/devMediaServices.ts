import { Platform } from "react-native";
import type { FirebaseClients } from "@/services/firebase/clients";
import { createExpoMediaServices } from "@/services/media/expo/expoMediaServices";
import { createHttpMediaStore } from "@/services/media/httpMediaStore";
import type { MediaServices } from "@/services/media/MediaServices";
import type { BackendAddress } from "../ports";
import { createBrowserMediaServices } from "./browserMediaServices";
import { getMediaUrl } from "./mediaUrl";
import { passthroughTranscoder } from "./passthroughTranscoder";

export function createDevMediaServices(
  address: BackendAddress,
  firebase: FirebaseClients,
): MediaServices {
  const store = createHttpMediaStore(firebase, getMediaUrl(address));
  return Platform.OS === "web"
    ? createBrowserMediaServices(store)
    : createExpoMediaServices(store, passthroughTranscoder);
}
