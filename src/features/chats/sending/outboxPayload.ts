import { z } from "zod";
import {
  messageContentSchema,
  reactionContentSchema,
  textContentSchema,
  visualContentSchema,
  voiceContentSchema,
} from "@domain/chats/payload";
import { mediaReferenceSchema } from "@domain/media/mediaReference";
import { stagedMediaSchema } from "@/services/media/stagedMedia";
import type { QueueItem } from "@/services/queue/queueTypes";

/** What a user can send. Media is still on this device, as `staged`. */
export const outgoingContentSchema = z.discriminatedUnion("kind", [
  textContentSchema,
  reactionContentSchema,
  visualContentSchema.omit({ media: true }).extend({ staged: stagedMediaSchema }),
  voiceContentSchema.omit({ media: true }).extend({ staged: stagedMediaSchema }),
]);
export type OutgoingContent = z.infer<typeof outgoingContentSchema>;

export const outboxPayloadSchema = z.discriminatedUnion("action", [
  /** The item's id becomes the message's id. A finished upload replaces `staged` with `media`. */
  z.object({
    action: z.literal("send"),
    conversationId: z.string(),
    content: z.union([outgoingContentSchema, messageContentSchema]),
  }),
  z.object({
    action: z.literal("delete"),
    conversationId: z.string(),
    messageId: z.string(),
    media: mediaReferenceSchema.nullable(),
  }),
]);
export type OutboxPayload = z.infer<typeof outboxPayloadSchema>;
export type OutboxItem = QueueItem<OutboxPayload>;
