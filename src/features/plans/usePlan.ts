import type { Plan } from "@domain/plans/plan";
import { useSession } from "@/hooks/contexts";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { getRemotePlan } from "./planDocuments";

/** `plan` is undefined while it loads, and null when it is missing or the user may not see it. */
export function usePlan(planId: string) {
  const remotePlan = getRemotePlan(useSession(), planId);
  const { value, failureReason } = useRemoteValue(remotePlan);
  const blockedUserIds = useBlockedUserIds();
  const plan: Plan | null | undefined = value && blockedUserIds.has(value.hostId) ? null : value;
  return { plan, failureReason, reload: remotePlan.reload };
}
