import { useMemo } from "react";
import { useStore } from "zustand";
import { useSession } from "@/hooks/contexts";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import { getChatSettings } from "../chatSettings";
import { getConversationList } from "../conversations";
import { getDrafts } from "../drafts";
import { getOutbox } from "../sending/outbox";
import { getSummaries } from "../summaries";
import { createChatRows, type ChatRowData } from "./chatRows";

/** Undefined until the cache or the server has answered. */
export function useChatRows(): ChatRowData[] | undefined {
  const session = useSession();
  const { userId, linkedAt } = session;
  const { conversations } = useStore(getConversationList(session).store);
  const { summaries } = useStore(getSummaries(session).store);
  const { settings } = useStore(getChatSettings(session).store);
  const { drafts } = useStore(getDrafts(session).store);
  const { items: outboxItems } = useStore(getOutbox(session).store);
  const blockedIds = useBlockedUserIds();

  return useMemo(() => {
    const sources = { userId, linkedAt, summaries, settings, drafts, outboxItems, blockedIds };
    return conversations && createChatRows(conversations, sources);
  }, [conversations, userId, linkedAt, summaries, settings, drafts, outboxItems, blockedIds]);
}
