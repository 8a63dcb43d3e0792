import { useMemo } from "react";
import { useStore } from "zustand";
import { countRemainingQuestions } from "@domain/assistant/assistant";
import { getDayKey, MINUTE_MS } from "@domain/time";
import { useSession } from "@/hooks/contexts";
import { useUniversity } from "@/hooks/useAccount";
import { useNow } from "@/hooks/useNow";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { getAssistant, getRemoteQuota } from "./assistantStore";
import { mergeExchanges } from "./exchanges";

export function useAssistant() {
  const assistant = getAssistant(useSession());
  const { latestExchange } = useStore(assistant.store);
  const { value: turns, failureReason } = useRemoteValue(assistant.history);
  const exchanges = useMemo(
    () => mergeExchanges(turns ?? [], latestExchange),
    [turns, latestExchange],
  );
  return {
    ...assistant,
    exchanges,
    isLoading: turns === undefined && failureReason === null && exchanges.length === 0,
    isStreaming: latestExchange?.status === "streaming",
    historyFailureReason: failureReason,
  };
}

/** Undefined while it loads. */
export function useRemainingQuestionCount(): number | undefined {
  const session = useSession();
  const quota = useRemoteValue(getRemoteQuota(session, session.userId)).value;
  const university = useUniversity();
  const now = useNow(MINUTE_MS);
  if (quota === undefined || !university) return undefined;
  return countRemainingQuestions(quota, getDayKey(now, university.timeZone));
}
