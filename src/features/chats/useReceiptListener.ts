import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import type { MessageStatus } from "@domain/chats/receipt";
import { useSession } from "@/hooks/contexts";
import { getRemoteReceipts } from "./receipts";

/** Listens to a conversation's receipts only while a shown `status` can still advance. */
export function useReceiptListener(conversationId: string, status: MessageStatus | null): void {
  const session = useSession();
  const isAwaitingReceipt = status === "sent" || status === "delivered";
  useFocusEffect(
    useCallback(
      () => (isAwaitingReceipt ? getRemoteReceipts(session, conversationId).retain() : undefined),
      [session, conversationId, isAwaitingReceipt],
    ),
  );
}
