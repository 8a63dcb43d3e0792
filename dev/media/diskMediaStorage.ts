import type { MediaStorage } from "../../functions/src/media/MediaStorage";
import type { BackendAddress } from "../ports";

export function createDiskMediaStorage(address: BackendAddress): MediaStorage | null {
  return null;
}
