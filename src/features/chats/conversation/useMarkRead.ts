import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useSession } from "@/hooks/contexts";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import { getSummaries, markConversationRead } from "../summaries";
import { countUnread, EMPTY_SUMMARY } from "../summary";

/** Marks messages as read while the user can see them arrive. Returns how many are still unread. */
export function useMarkRead(conversationId: string, isAtEnd: boolean): number {
  const session = useSession();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const blockedIds = useBlockedUserIds();
  const summary = useStore(
    getSummaries(session).store,
    ({ summaries }) => summaries[conversationId] ?? EMPTY_SUMMARY,
  );
  const { deliveredAt } = summary.ownWatermarks;
  const isReading = isFocused && isAppActive && isAtEnd;

  useEffect(() => {
    if (isReading) markConversationRead(session, conversationId);
  }, [session, conversationId, isReading, deliveredAt]);

  return countUnread(summary, blockedIds);
}
