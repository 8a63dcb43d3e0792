import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useSession } from "@/hooks/contexts";
import { getSummaries } from "../summaries";
import { listenToTyping } from "../typing";

/** Always false for a null `partnerId`. The partner's message ends their typing. */
export function useIsPartnerTyping(conversationId: string, partnerId: string | null): boolean {
  const session = useSession();
  const [typedAt, setTypedAt] = useState<number | null>(null);
  const lastReceivedAt = useStore(
    getSummaries(session).store,
    ({ summaries }) => summaries[conversationId]?.ownWatermarks.deliveredAt ?? 0,
  );

  useEffect(
    () => (partnerId ? listenToTyping(session, conversationId, partnerId, setTypedAt) : undefined),
    [session, conversationId, partnerId],
  );

  return typedAt !== null && typedAt > lastReceivedAt;
}
