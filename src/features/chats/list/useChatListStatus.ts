import { useState } from "react";
import { useStore } from "zustand";
import { useSession } from "@/hooks/contexts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { reloadChats } from "../chatEngine";
import { getConversationList } from "../conversations";
import { getMessageSync } from "../receiving/messageSync";

export function useChatListStatus() {
  const session = useSession();
  const isOnline = useIsOnline();
  const listStatus = useStore(getConversationList(session).statusStore);
  const syncStatus = useStore(getMessageSync(session).statusStore);
  const [wasPulled, setWasPulled] = useState(false);

  // Offline, a retry could not succeed, and the offline note says why.
  const failureReason = isOnline ? (listStatus.failureReason ?? syncStatus.failureReason) : null;
  const isSyncing = isOnline && failureReason === null && !syncStatus.isCaughtUp;
  if (wasPulled && !isSyncing) setWasPulled(false);

  function refreshChats(): void {
    reloadChats(session);
    setWasPulled(true);
  }

  return { failureReason, isSyncing, isRefreshing: wasPulled, refreshChats };
}
