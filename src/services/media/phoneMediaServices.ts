import type { FirebaseClients } from "../firebase/clients";
import { compressorVideoTranscoder } from "./compressorVideoTranscoder";
import { createExpoMediaServices } from "./expo/expoMediaServices";
import { createHttpMediaStore } from "./httpMediaStore";
import type { MediaServices } from "./MediaServices";

/** `downloadUrl` is the address at which the operator's bucket serves its objects. */
export function createPhoneMediaServices(
  firebase: FirebaseClients,
  downloadUrl: string,
): MediaServices {
  return createExpoMediaServices(
    createHttpMediaStore(firebase, downloadUrl),
    compressorVideoTranscoder,
  );
}
