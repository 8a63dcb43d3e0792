import { useMemo } from "react";
import { useSession } from "@/hooks/contexts";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { createRemoteStanding } from "./rankingQueries";
import { useWeekPeriod } from "./useWeekPeriod";

/** The 1-based rank this week. Undefined while it loads, and null with no tokens this week. */
export function useWeeklyRank(userId: string): number | null | undefined {
  const session = useSession();
  const period = useWeekPeriod();
  const remoteStanding = useMemo(
    () => createRemoteStanding(session, period, userId),
    [session, period, userId],
  );
  const standing = useRemoteValue(remoteStanding).value;
  return standing && standing.rank;
}
