import type { FirebaseClients } from "@/services/firebase/clients";
import type { MediaServices } from "@/services/media/MediaServices";
import type { BackendAddress } from "../ports";

export function createNodeMediaServices(
  address: BackendAddress,
  firebase: FirebaseClients,
): MediaServices {
  return { store: null };
}
