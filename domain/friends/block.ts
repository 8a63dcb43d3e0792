import { z } from "zod";
import { idSchema, timestampSchema } from "../schemas";

/** `blocks/{blockerId_blockedId}`: written and read only by the blocker. */
export const blockSchema = z.object({
  id: z.string(),
  blockerId: idSchema,
  blockedId: idSchema,
  /** Copied when the block is made, since it denies the blocker `users/{blockedId}`. */
  blockedName: z.string().default(""),
  blockedHandle: z.string().default(""),
  createdAt: timestampSchema,
});
export type Block = z.infer<typeof blockSchema>;

/**
 * `accounts/{userId}/hiddenUsers/{otherUserId}`: the server writes one on each side of a block.
 * It has no fields. It tells a device whose cached content to drop.
 */
export const hiddenUserSchema = z.object({ id: idSchema });
