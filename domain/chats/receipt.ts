import { z } from "zod";
import { idSchema, timestampSchema } from "../schemas";

/** Every message with a `sentAt` up to these times was delivered, and read. */
export const watermarksSchema = z.object({ deliveredAt: timestampSchema, readAt: timestampSchema });
export type Watermarks = z.infer<typeof watermarksSchema>;

export const EMPTY_WATERMARKS: Watermarks = { deliveredAt: 0, readAt: 0 };

/** `conversations/{conversationId}/receipts/{userId}`: written by that user, read by the members. */
export const receiptSchema = watermarksSchema.extend({
  userId: idSchema,
  conversationId: idSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export type MessageStatus = "sending" | "failed" | "sent" | "delivered" | "read";

/** Applies a receipt. A late or repeated one changes nothing, and returns `current` itself. */
export function mergeWatermarks(current: Watermarks, receipt: Partial<Watermarks>): Watermarks {
  const readAt = Math.max(current.readAt, receipt.readAt ?? 0);
  const deliveredAt = Math.max(current.deliveredAt, receipt.deliveredAt ?? 0, readAt);
  const isUnchanged = readAt === current.readAt && deliveredAt === current.deliveredAt;
  return isUnchanged ? current : { deliveredAt, readAt };
}

/** The status of a stored message, given the merged receipts of the other members. */
export function getMessageStatus(sentAt: number, watermarks: Watermarks): MessageStatus {
  if (sentAt <= watermarks.readAt) return "read";
  return sentAt <= watermarks.deliveredAt ? "delivered" : "sent";
}
