import { z } from "zod";
import { idSchema, timestampSchema } from "../schemas";

/** `friendships/{userA_userB}`, with `userA < userB`: written only by the server. */
export const friendshipSchema = z.object({
  id: idSchema,
  userA: idSchema,
  userB: idSchema,
  /** `[userA, userB]`, for `array-contains` queries. */
  userIds: z.array(idSchema),
  requesterId: idSchema,
  state: z.enum(["pending", "accepted"]),
  createdAt: timestampSchema,
});
export type Friendship = z.infer<typeof friendshipSchema>;

/** The same id for a pair of users in either order. User ids contain no underscore. */
export function getPairId(userId: string, otherUserId: string): string {
  return [userId, otherUserId].sort().join("_");
}

/** The id of `blocks/{blockerId_blockedId}`. */
export function getBlockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}
