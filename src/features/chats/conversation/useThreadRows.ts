import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Conversation } from "@domain/chats/conversation";
import { EMPTY_WATERMARKS } from "@domain/chats/receipt";
import { useSession } from "@/hooks/contexts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import { getKnownKeys } from "../knownKeys";
import { getRemoteReceipts } from "../receipts";
import { getOutbox } from "../sending/outbox";
import { getSummaries, getSummary } from "../summaries";
import { getThread } from "../threads";
import { addKeyNotices } from "./keyNotices";
import { createThreadRows, type UnreadMarker } from "./threadRows";

/** With fewer rows the list cannot scroll, so it would never ask for earlier ones. */
const MIN_ROW_COUNT = 25;

/** Where the unread messages began when the screen opened. */
function useUnreadMarker(conversationId: string): UnreadMarker | null {
  const session = useSession();
  const blockedIds = useBlockedUserIds();
  const [marker] = useState(() => {
    const { unread } = getSummary(session, conversationId);
    const visible = unread.filter(({ senderId }) => !blockedIds.has(senderId));
    return visible[0] ? { messageId: visible[0].id, count: visible.length } : null;
  });
  return marker;
}

export function useThreadRows(conversation: Conversation) {
  const session = useSession();
  const { userId } = session;
  const isOnline = useIsOnline();
  const thread = getThread(session, conversation.id);
  const { messages, detachedMessages, ...state } = useStore(thread.store);
  const { hasFullHistory, isLoaded, isLoadingOlder, failureReason } = state;
  const { keysByUser } = useStore(getKnownKeys(session).store);
  const blockedIds = useBlockedUserIds();
  const unreadMarker = useUnreadMarker(conversation.id);
  const peerWatermarks = useStore(
    getSummaries(session).store,
    ({ summaries }) => summaries[conversation.id]?.peerWatermarks ?? EMPTY_WATERMARKS,
  );
  // Not retained here: a row listens while its status can still advance.
  const receipts = useStore(getRemoteReceipts(session, conversation.id).store).value;
  const outboxItems = useStore(
    getOutbox(session).store,
    useShallow(({ items }) =>
      items.filter((item) => item.payload.conversationId === conversation.id),
    ),
  );

  const messagesWithNotices = useMemo(
    () => addKeyNotices(messages, hasFullHistory, conversation, keysByUser),
    [messages, hasFullHistory, conversation, keysByUser],
  );
  const rows = useMemo(
    () =>
      createThreadRows({
        userId,
        messages: messagesWithNotices,
        detachedMessages,
        outboxItems,
        blockedIds,
        peerWatermarks,
        receipts: receipts ?? [],
        unreadMarker,
      }),
    [
      userId,
      messagesWithNotices,
      detachedMessages,
      outboxItems,
      blockedIds,
      peerWatermarks,
      receipts,
      unreadMarker,
    ],
  );

  useEffect(() => thread.retain(), [thread]);

  const canLoadOlder = isLoaded && isOnline && !hasFullHistory && !isLoadingOlder;
  const needsMoreRows = canLoadOlder && failureReason === null && rows.length < MIN_ROW_COUNT;
  useEffect(() => {
    if (needsMoreRows) void thread.loadOlder();
  }, [thread, needsMoreRows]);

  // A page that failed while the connection dropped loads again when it returns.
  useEffect(() => {
    if (isOnline && thread.store.getState().failureReason) void thread.loadOlder();
  }, [thread, isOnline]);

  return {
    ...state,
    rows,
    loadOlder() {
      if (canLoadOlder) void thread.loadOlder();
    },
  };
}
