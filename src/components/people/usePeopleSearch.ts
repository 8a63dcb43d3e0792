import { useEffect, useState } from "react";
import { MAX_SEARCH_TEXT_LENGTH, searchUsersContract } from "@domain/friends/callables";
import { useSession } from "@/hooks/contexts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getFailureReason } from "@/services/firebase/failureReason";

const DEBOUNCE_MS = 250;

interface SearchOutcome {
  text: string;
  userIds: string[];
  failureReason: string | null;
}

/** Searches once typing pauses. `outcome` is null until there is one for `text`. */
export function usePeopleSearch(text: string) {
  const session = useSession();
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<SearchOutcome | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (text === "" || !isOnline) return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const result = await session
        .call(searchUsersContract, { text: text.slice(0, MAX_SEARCH_TEXT_LENGTH) })
        .then(({ userIds }) => ({ userIds, failureReason: null }))
        .catch((error) => ({ userIds: [], failureReason: getFailureReason(error) }));
      if (isCurrent) setOutcome({ text, ...result });
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [session, text, isOnline, retryCount]);

  return {
    outcome: outcome?.text === text ? outcome : null,
    retry() {
      setOutcome(null);
      setRetryCount(retryCount + 1);
    },
  };
}
