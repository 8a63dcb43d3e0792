import { z } from "zod";
import { defineCallable } from "../callable";
import { mediaKeySchema, PART_BYTE_COUNT } from "./mediaReference";

/** AES-GCM adds a 12-byte IV and a 16-byte tag to each part. */
const MAX_OBJECT_BYTE_COUNT = PART_BYTE_COUNT + 28;

/** A media key, then the rendition and the index of one part. */
const objectKeySchema = z
  .string()
  .regex(/^[\w-]{1,128}\/[A-Za-z0-9-]{20}\/(full|thumbnail)-\d{1,2}$/);

const signedUploadSchema = z.object({
  /** Absolute, or relative to the address that media is downloaded from. */
  url: z.string(),
  /** The PUT request must carry exactly these headers. */
  headers: z.record(z.string(), z.string()),
});
export type SignedUpload = z.infer<typeof signedUploadSchema>;

export const signMediaUploadContract = defineCallable({
  name: "signMediaUpload",
  input: z.object({
    objectKey: objectKeySchema,
    byteCount: z.int().min(1).max(MAX_OBJECT_BYTE_COUNT),
  }),
  output: signedUploadSchema,
});

export const removeOwnMediaContract = defineCallable({
  name: "removeOwnMedia",
  input: z.object({ key: mediaKeySchema }),
  output: z.null(),
});
