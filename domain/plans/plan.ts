import { z } from "zod";
import { MAX_MEMBER_COUNT } from "../chats/conversation";
import { audienceSchema, idSchema, timestampSchema, type Coordinates } from "../schemas";

/** The capacity of a plan that sets none, and the largest that a plan can set. */
export const MAX_CAPACITY = 2000;

export const planCategorySchema = z.enum(["study", "sport", "party", "event", "other"]);
export type PlanCategory = z.infer<typeof planCategorySchema>;

/** The fields of a plan that its host edits. */
export const planDetailsSchema = z.object({
  title: z.string(),
  description: z.string(),
  category: planCategorySchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  placeName: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** Counts attendees without the host. */
  capacity: z.int().nullable(),
  visibility: audienceSchema,
});
export type PlanDetails = z.infer<typeof planDetailsSchema>;

/** `plans/{planId}`. Only the server changes `state`, `attendeeIds` and `hidden`. */
export const planSchema = planDetailsSchema.extend({
  id: idSchema,
  hostId: idSchema,
  universityId: idSchema,
  state: z.enum(["open", "full", "cancelled", "past"]),
  /** In order of joining, without the host. */
  attendeeIds: z.array(idSchema),
  hidden: z.boolean(),
  createdAt: timestampSchema,
});
export type Plan = z.infer<typeof planSchema>;
export type PlanState = Plan["state"];

/** The stored states of a plan that has been neither cancelled nor ended. */
export const ACTIVE_PLAN_STATES: PlanState[] = ["open", "full"];

export function getRemainingCapacity(plan: Pick<Plan, "capacity" | "attendeeIds">): number {
  return Math.max(0, (plan.capacity ?? MAX_CAPACITY) - plan.attendeeIds.length);
}

/** The state at `now`. The stored `state` follows it when a Function next handles the plan. */
export function getPlanState(
  plan: Pick<Plan, "state" | "endsAt" | "capacity" | "attendeeIds">,
  now: number,
): PlanState {
  if (!ACTIVE_PLAN_STATES.includes(plan.state)) return plan.state;
  if (now > plan.endsAt) return "past";
  return getRemainingCapacity(plan) === 0 ? "full" : "open";
}

export function isPlanActive(plan: Plan, now: number): boolean {
  return ACTIVE_PLAN_STATES.includes(getPlanState(plan, now));
}

export function getPlanPin({ lat, lng }: Pick<Plan, "lat" | "lng">): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The prefix keeps a plan id, which the client chooses, from naming another conversation. */
export function getPlanConversationId(planId: string): string {
  return `plan-${planId}`;
}

/** The host and the earliest attendees who fit. The others move in as these leave. */
export function listChatMemberIds(plan: Pick<Plan, "hostId" | "attendeeIds">): string[] {
  return [plan.hostId, ...plan.attendeeIds].slice(0, MAX_MEMBER_COUNT);
}

type Participation = "host" | "attendee" | "none";

export function getParticipation(plan: Plan, userId: string): Participation {
  if (plan.hostId === userId) return "host";
  return plan.attendeeIds.includes(userId) ? "attendee" : "none";
}
