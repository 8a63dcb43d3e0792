import { useStore } from "zustand";
import { useSession } from "@/hooks/contexts";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import { getChatSettings } from "./chatSettings";
import { getConversationList } from "./conversations";
import { getSummaries } from "./summaries";
import { countUnread, EMPTY_SUMMARY } from "./summary";

/** How many chats have unread messages, not counting muted ones. */
export function useUnreadChatCount(): number {
  const session = useSession();
  const blockedIds = useBlockedUserIds();
  const { conversations = [] } = useStore(getConversationList(session).store);
  const { settings } = useStore(getChatSettings(session).store);
  return useStore(
    getSummaries(session).store,
    ({ summaries }) =>
      conversations.filter(
        ({ id }) =>
          !settings[id]?.isMuted && countUnread(summaries[id] ?? EMPTY_SUMMARY, blockedIds) > 0,
      ).length,
  );
}
