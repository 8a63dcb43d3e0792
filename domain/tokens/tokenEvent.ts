import { z } from "zod";
import { idSchema, timestampSchema } from "../schemas";

export const tokenReasonSchema = z.enum(["post", "plan_hosted", "plan_attended", "daily_open"]);
export type TokenReason = z.infer<typeof tokenReasonSchema>;

export const AWARD_AMOUNTS: Record<TokenReason, number> = {
  post: 5,
  plan_hosted: 20,
  plan_attended: 10,
  daily_open: 1,
};

export const MAX_DAILY_POST_AWARD_COUNT = 3;
export const MIN_ATTENDEE_COUNT_FOR_HOST_AWARD = 3;

/** `tokenEvents/{eventId}`: written only by the server, read only by its owner. */
export const tokenEventSchema = z.object({
  id: z.string(),
  userId: idSchema,
  reason: tokenReasonSchema,
  /** The id of the post or plan, or the day, that earned the award. */
  sourceId: z.string(),
  amount: z.int(),
  createdAt: timestampSchema,
});
export type TokenEvent = z.infer<typeof tokenEventSchema>;

export function compareTokenEvents(event: TokenEvent, otherEvent: TokenEvent): number {
  return otherEvent.createdAt - event.createdAt || (event.id < otherEvent.id ? 1 : -1);
}
