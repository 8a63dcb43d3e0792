import type { Plan } from "@domain/plans/plan";
import { useBlockedUserIds } from "@/hooks/useRelationships";

/** The attendees without blocked users, who still count towards the capacity. */
export function useVisibleAttendeeIds(plan: Plan): string[] {
  const blockedUserIds = useBlockedUserIds();
  return plan.attendeeIds.filter((userId) => !blockedUserIds.has(userId));
}
