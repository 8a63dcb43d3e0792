import { z } from "zod";
import { decodeUtf8, encodeUtf8 } from "../encoding";
import { mediaReferenceSchema } from "../media/mediaReference";
import { createTextSchema, idSchema } from "../schemas";
import { decodeUntrustedBase64, decryptContent } from "./contentCipher";

const PAYLOAD_VERSION = 1;

export const MAX_MESSAGE_LENGTH = 4000;
const MAX_WAVEFORM_LENGTH = 128;

const replyToIdSchema = idSchema.optional();

export const textContentSchema = z.object({
  kind: z.literal("text"),
  text: createTextSchema(MAX_MESSAGE_LENGTH).min(1, "required"),
  replyToId: replyToIdSchema,
  /** Set when the text answers one of the recipient's stories. */
  storyId: idSchema.optional(),
});

export const visualContentSchema = z.object({
  kind: z.enum(["photo", "video"]),
  media: mediaReferenceSchema,
  replyToId: replyToIdSchema,
});

export const voiceContentSchema = z.object({
  kind: z.literal("voice"),
  media: mediaReferenceSchema,
  /** Recorded levels from 0 to 1. */
  waveform: z.array(z.number().min(0).max(1)).max(MAX_WAVEFORM_LENGTH),
  replyToId: replyToIdSchema,
});

/** Replaces the sender's earlier reaction to `targetId`. A null `emoji` withdraws it. */
export const reactionContentSchema = z.object({
  kind: z.literal("reaction"),
  targetId: idSchema,
  emoji: createTextSchema(1).min(1).nullable(),
});

/** What a message's ciphertext holds. */
export const messageContentSchema = z.discriminatedUnion("kind", [
  textContentSchema,
  visualContentSchema,
  voiceContentSchema,
  reactionContentSchema,
]);
export type MessageContent = z.infer<typeof messageContentSchema>;

const payloadSchema = z.object({
  version: z.literal(PAYLOAD_VERSION),
  content: messageContentSchema,
});

export function encodePayload(content: MessageContent): Uint8Array {
  return encodeUtf8(JSON.stringify({ version: PAYLOAD_VERSION, content }));
}

/** Returns null for malformed bytes and for an unknown payload version. */
export function decodePayload(bytes: Uint8Array): MessageContent | null {
  try {
    return payloadSchema.parse(JSON.parse(decodeUtf8(bytes))).content;
  } catch {
    return null;
  }
}

/** Reads a stored `ciphertext` with its base64 `contentKey`. Returns null when they do not match. */
export function decryptPayload(ciphertext: string, contentKey: string): MessageContent | null {
  const key = decodeUntrustedBase64(contentKey);
  const bytes = key && decryptContent(ciphertext, key);
  return bytes && decodePayload(bytes);
}
