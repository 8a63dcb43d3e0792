import { z } from "zod";

/** A file is encrypted and stored in parts of this size, so that no video is ever in memory whole. */
export const PART_BYTE_COUNT = 2 * 1024 * 1024;
export const MAX_PART_COUNT = 32;

const mimeTypeSchema = z.enum([
  "image/jpeg",
  "video/mp4",
  "audio/mp4",
  "audio/mpeg",
  "audio/wav",
  "audio/webm",
]);
export type MediaMimeType = z.infer<typeof mimeTypeSchema>;

/** `{ownerId}/{random id}`: the prefix of every stored object of one photo, video or voice note. */
export const mediaKeySchema = z.string().regex(/^[\w-]{1,128}\/[A-Za-z0-9-]{20}$/);

const dimensionSchema = z.int().min(0).max(9999);

/**
 * Everything needed to fetch, decrypt and lay out a photo, video or voice note. Whoever can read it
 * can see the content. `isMediaReference` in firestore.rules checks the same limits.
 */
export const mediaReferenceSchema = z.object({
  kind: z.enum(["photo", "video", "voice"]),
  key: mediaKeySchema,
  /** 32 bytes in base64. */
  decryptionKey: z.string().regex(/^[A-Za-z0-9+/]{43}=$/),
  partCount: z.int().min(1).max(MAX_PART_COUNT),
  mimeType: mimeTypeSchema,
  /** In pixels. Both are 0 for a voice note. */
  width: dimensionSchema,
  height: dimensionSchema,
  /** A BlurHash of 4 by 3 components, shown while the picture loads. Null for a voice note. */
  placeholder: z
    .string()
    .regex(/^L[\w#$%*+,.:;=?@[\]^{|}~-]{27}$/)
    .nullable(),
  /** Null for a photo. */
  durationSec: z.number().min(0).max(999).nullable(),
});
export type MediaReference = z.infer<typeof mediaReferenceSchema>;

/** The thumbnail is the small rendition of a photo, or the poster frame of a video. */
export type Rendition = "full" | "thumbnail";

export function isOwnedBy(key: string, ownerId: string): boolean {
  return key.startsWith(`${ownerId}/`);
}

/** Width divided by height, limited to the range that a card or bubble can show. */
export function getAspectRatio(
  { width, height }: Pick<MediaReference, "width" | "height">,
  minRatio: number,
  maxRatio: number,
): number {
  return Math.min(Math.max(width / height || 1, minRatio), maxRatio);
}
