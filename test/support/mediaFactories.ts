import { randomBytes } from "node:crypto";
import sharp from "sharp";
import type { MediaReference } from "@domain/media/mediaReference";
import type { AppServices } from "@/services/AppServices";
import type { MediaPicker, PickedMedia } from "@/services/media/MediaServices";
import { getBackendAddress } from "../../dev/backend/environment";
import { createDiskMediaStorage } from "../../dev/media/diskMediaStorage";
import { createDataUri } from "../../dev/media/nodeUris";
import { uploadAsOwner } from "../../dev/media/uploadAsOwner";

interface Owner {
  userId: string;
}

/** A valid reference with nothing stored behind it, for tests of rules and layout. */
export function createTestMediaReference(
  { userId }: Owner,
  overrides: Partial<MediaReference> = {},
): MediaReference {
  return {
    kind: "photo",
    key: `${userId}/${randomBytes(10).toString("hex")}`,
    decryptionKey: randomBytes(32).toString("base64"),
    partCount: 1,
    mimeType: "image/jpeg",
    width: 1536,
    height: 2048,
    placeholder: "LEHV6nWB2yk8pyo0adR*.7kCMdnj",
    durationSec: null,
    ...overrides,
  };
}

export async function createPickedPhoto(width = 80, height = 60): Promise<PickedMedia> {
  const bytes = await sharp({ create: { width, height, channels: 3, background: "#FF4D8D" } })
    .jpeg()
    .toBuffer();
  return { kind: "photo", uri: createDataUri(bytes), byteCount: bytes.length };
}

/** Its content is random bytes: nothing decodes a video in tests. */
export function createPickedVideo(durationSec = 20, byteCount = 1000): PickedMedia {
  return { kind: "video", uri: createDataUri(randomBytes(byteCount)), byteCount, durationSec };
}

export async function uploadTestPhoto({ userId }: Owner): Promise<MediaReference> {
  return uploadAsOwner(userId, await createPickedPhoto());
}

export function uploadTestVideo({ userId }: Owner, durationSec = 20): Promise<MediaReference> {
  return uploadAsOwner(userId, createPickedVideo(durationSec));
}

export async function isMediaStored({ key }: Pick<MediaReference, "key">): Promise<boolean> {
  const objectKeys = await createDiskMediaStorage(getBackendAddress()).listObjects(`${key}/`);
  return objectKeys.length > 0;
}

/** For `renderApp`'s `overrideServices`: the library and the camera answer with `pick`. */
export function overridePicker(pick: MediaPicker["pick"]) {
  return ({ media }: AppServices) => ({ media: { ...media, picker: { pick } } });
}
