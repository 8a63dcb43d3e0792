import { decodeBase64, encodeUtf8 } from "@domain/encoding";
import { Failure } from "@domain/failure";
import type { MediaReference, Rendition } from "@domain/media/mediaReference";
import type { Cipher } from "../crypto/Cipher";

/** One stored object: the `index`th of the `partCount` parts of a rendition. */
export interface MediaPart {
  objectKey: string;
  index: number;
  partCount: number;
  decryptionKey: string;
}

export function listRenditions({ kind }: Pick<MediaReference, "kind">): Rendition[] {
  return kind === "voice" ? ["full"] : ["thumbnail", "full"];
}

export function listParts(reference: MediaReference, rendition: Rendition): MediaPart[] {
  const partCount = rendition === "full" ? reference.partCount : 1;
  return Array.from({ length: partCount }, (_, index) => ({
    objectKey: `${reference.key}/${rendition}-${index}`,
    index,
    partCount,
    decryptionKey: reference.decryptionKey,
  }));
}

/** `objectKey` ends in the index, so a part that is moved, and a list that is cut short, both fail. */
function getAdditionalData({ objectKey, partCount }: MediaPart): Uint8Array {
  return encodeUtf8(`${objectKey}/${partCount}`);
}

export function encryptPart(cipher: Cipher, part: MediaPart, plaintext: Uint8Array) {
  return cipher.encrypt(decodeBase64(part.decryptionKey), plaintext, getAdditionalData(part));
}

export async function decryptPart(cipher: Cipher, part: MediaPart, sealed: Uint8Array) {
  try {
    return await cipher.decrypt(decodeBase64(part.decryptionKey), sealed, getAdditionalData(part));
  } catch {
    throw new Failure("mediaCorrupt", `objectKey ${part.objectKey} failed authentication`);
  }
}
