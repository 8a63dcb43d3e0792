import type { Plan } from "../plans/plan";
import { getDayKey } from "../time";
import {
  MAX_DAILY_POST_AWARD_COUNT,
  MIN_ATTENDEE_COUNT_FOR_HOST_AWARD,
  type TokenEvent,
} from "./tokenEvent";

export type Award = Pick<TokenEvent, "userId" | "reason" | "sourceId"> & {
  /** Decides the day and the week. It comes from the source, so that a late trigger agrees. */
  earnedAt: number;
};

/**
 * The ids under which `award` may be stored. Posts share a fixed number of ids for each day, which
 * is what limits them. Every other award has one id.
 */
export function getAwardEventIds(award: Award, timeZone: string): string[] {
  const prefix = `${award.userId}_${award.reason}`;
  if (award.reason !== "post") return [`${prefix}_${award.sourceId}`];
  const dayKey = getDayKey(award.earnedAt, timeZone);
  return Array.from(
    { length: MAX_DAILY_POST_AWARD_COUNT },
    (_, index) => `${prefix}_${dayKey}_${index}`,
  );
}

export function createDailyOpenAward(userId: string, now: number, timeZone: string): Award {
  return { userId, reason: "daily_open", sourceId: getDayKey(now, timeZone), earnedAt: now };
}

/** What a plan earns its host and attendees. Only a past plan that is not hidden earns anything. */
export function listPlanAwards(plan: Plan): Award[] {
  if (plan.state !== "past" || plan.hidden) return [];
  const source = { sourceId: plan.id, earnedAt: plan.endsAt };
  const attendeeAwards = plan.attendeeIds.map((userId): Award => ({
    ...source,
    userId,
    reason: "plan_attended",
  }));
  return plan.attendeeIds.length >= MIN_ATTENDEE_COUNT_FOR_HOST_AWARD
    ? [{ ...source, userId: plan.hostId, reason: "plan_hosted" }, ...attendeeAwards]
    : attendeeAwards;
}
