import { useEffect, useState } from "react";
import { useSession } from "@/hooks/contexts";
import { getRemoteAccount } from "@/services/session/sharedDocuments";

const CELEBRATION_DURATION_MS = 2500;

/** How much the balance has just risen. It returns to zero shortly after the last award. */
export function useEarnedTokens(): number {
  const session = useSession();
  const [earnedCount, setEarnedCount] = useState(0);

  useEffect(
    () =>
      getRemoteAccount(session, session.userId).store.subscribe((state, previousState) => {
        if (!state.value || !previousState.value) return;
        const increase = state.value.tokenBalance - previousState.value.tokenBalance;
        if (increase > 0) setEarnedCount((count) => count + increase);
      }),
    [session],
  );

  useEffect(() => {
    if (earnedCount === 0) return;
    const timer = setTimeout(() => setEarnedCount(0), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [earnedCount]);

  return earnedCount;
}
