import { useFocusEffect } from "@react-navigation/native";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useSession } from "@/hooks/contexts";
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
  // Others pass the user without changing the user's score, so each focus counts the rank again.
  useFocusEffect(remoteStanding.retain);
  const standing = useStore(remoteStanding.store).value;
  return standing && standing.rank;
}
