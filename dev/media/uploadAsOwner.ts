import type { MediaReference } from "@domain/media/mediaReference";
import { encryptAndUpload } from "@/services/media/encryptAndUpload";
import type { MediaServices, MediaStore, PickedMedia } from "@/services/media/MediaServices";
import { stageMedia, type RecordedVoice } from "@/services/media/stagedMedia";
import { uploadObject } from "@/services/media/transferObject";
import { nodeCipher } from "../../test/fakes/nodeCipher";
import { getBackendAddress } from "../backend/environment";
import { createDiskMediaStorage } from "./diskMediaStorage";
import { getMediaUrl } from "./mediaUrl";
import { createNodeMediaServices } from "./nodeMediaServices";

/** A store that signs its own uploads, as the Functions would. */
function createAdminMediaStore(): MediaStore {
  const address = getBackendAddress();
  const storage = createDiskMediaStorage(address);
  const baseUrl = getMediaUrl(address);
  return {
    upload: async (bytes, key) =>
      uploadObject(baseUrl, await storage.signUpload(key, bytes.length), bytes),
    getUrl: async (key) => baseUrl + key,
    remove: async (key) => storage.removeObjects(await storage.listObjects(`${key}/`)),
  };
}

/** Runs the app's pipeline for `ownerId` without a sign-in. `source.uri` may be a path. */
export async function uploadAsOwner(
  ownerId: string,
  source: PickedMedia | RecordedVoice,
  overrides: Partial<MediaServices> = {},
): Promise<MediaReference> {
  const media = { ...createNodeMediaServices(createAdminMediaStore()), ...overrides };
  const context = { userId: ownerId, services: { cipher: nodeCipher, media } };
  return encryptAndUpload(context, await stageMedia(context, source));
}
