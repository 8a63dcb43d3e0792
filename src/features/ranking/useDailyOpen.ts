import { useEffect } from "react";
import { getDayKey } from "@domain/time";
import { useSession } from "@/hooks/contexts";
import { useUniversity } from "@/hooks/useAccount";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useIsOnline } from "@/hooks/useIsOnline";
import { claimDailyOpen } from "./dailyOpen";

/** Claims the daily award at launch, on each return to the foreground and on reconnecting. */
export function useDailyOpen(): void {
  const session = useSession();
  const timeZone = useUniversity()?.timeZone;
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (timeZone === undefined || !isAppActive || !isOnline) return;
    // A failed claim is not recorded, so the next of those events repeats it.
    claimDailyOpen(session, getDayKey(Date.now(), timeZone)).catch(() => undefined);
  }, [session, timeZone, isAppActive, isOnline]);
}
