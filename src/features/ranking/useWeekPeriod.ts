import { MINUTE_MS } from "@domain/time";
import { getWeekPeriod } from "@domain/tokens/ranking";
import { useUniversity } from "@/hooks/useAccount";
import { useNow } from "@/hooks/useNow";

/** The current week's ranking period. UTC stands in for the moment before the university loads. */
export function useWeekPeriod(): string {
  return getWeekPeriod(useNow(MINUTE_MS), useUniversity()?.timeZone ?? "UTC");
}
