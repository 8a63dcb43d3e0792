import { z } from "zod";

/** One encrypted file in the media store. */
const storedFileSchema = z.object({
  key: z.string(),
  decryptionKey: z.string(),
  partCount: z.int(),
  mimeType: z.string(),
});

/** Everything needed to fetch, decrypt and lay out a photo, video or voice note. */
export const mediaReferenceSchema = z.object({
  kind: z.enum(["photo", "video", "voice"]),
  file: storedFileSchema,
  /** The small rendition of a photo, or the poster frame of a video. */
  thumbnail: storedFileSchema.nullable(),
  width: z.int(),
  height: z.int(),
  placeholder: z.string().nullable(),
  durationSec: z.number().nullable(),
});
export type MediaReference = z.infer<typeof mediaReferenceSchema>;
