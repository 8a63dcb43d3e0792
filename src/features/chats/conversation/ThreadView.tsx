import type { FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { Conversation } from "@domain/chats/conversation";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { OfflineNotice } from "@/components/ui/Notice";
import { useStopVoicePlaybackOnRemoval } from "@/features/attachments/useVoicePlayback";
import { LiveCallBanner } from "@/features/calls/LiveCallBanner";
import { SafetyNumberWarning } from "@/features/groups/SafetyNumberWarning";
import { useIsOnline } from "@/hooks/useIsOnline";
import { playSelectionHaptic } from "@/services/haptics";
import { spacing } from "@/styles/metrics";
import { isAnswerable } from "../displayedMessages";
import { EmptyThread } from "./EmptyThread";
import { HistoryStart } from "./HistoryStart";
import { MessageComposer } from "./MessageComposer";
import { MessageList } from "./MessageList";
import { MessageMenu } from "./MessageMenu";
import { SendingNotice } from "./SendingNotice";
import { ThreadContext, type ThreadActions } from "./threadContext";
import type { MessageRowData, ThreadRow } from "./threadRows";
import { ThreadSkeleton } from "./ThreadSkeleton";
import { useSendRestriction } from "./useSendRestriction";
import { useThreadRows } from "./useThreadRows";

function listVoiceNoteIds(rows: ThreadRow[]): string[] {
  return rows
    .filter((row) => row.type === "message" && row.data.message.content.kind === "voice")
    .map(({ key }) => key);
}

function findMessageRow(rows: ThreadRow[], messageId: string | null): MessageRowData | undefined {
  const row = rows.find(({ key }) => key === messageId);
  return row?.type === "message" ? row.data : undefined;
}

/** Everything below a conversation's header. */
export function ThreadView({ conversation }: { conversation: Conversation }) {
  const isOnline = useIsOnline();
  const { rows, isLoaded, hasFullHistory, failureReason, loadOlder } = useThreadRows(conversation);
  const restriction = useSendRestriction(conversation);
  const canSend = restriction === null;
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [menuId, setMenuId] = useState<string | null>(null);
  const [replyToId, setReplyToId] = useState<string | null>(null);
  const quoted = findMessageRow(rows, replyToId)?.message;
  const replyTarget = quoted && isAnswerable(quoted) ? quoted : null;
  useStopVoicePlaybackOnRemoval(useMemo(() => listVoiceNoteIds(rows), [rows]));

  const actions = useMemo<ThreadActions>(
    () => ({
      conversation,
      canSend,
      openMenu(messageId) {
        playSelectionHaptic();
        setMenuId(messageId);
      },
      startReply(message) {
        playSelectionHaptic();
        setReplyToId(message.id);
      },
      scrollToMessage(messageId) {
        const index = listRef.current?.props.data?.findIndex(({ key }) => key === messageId) ?? -1;
        if (index >= 0)
          void listRef.current?.scrollToIndex({ index, animated: true, viewPosition: 0.5 });
      },
    }),
    [conversation, canSend],
  );

  function renderMessages() {
    const header = (
      <HistoryStart
        conversation={conversation}
        hasFullHistory={hasFullHistory}
        failureReason={failureReason}
        onRetry={loadOlder}
      />
    );
    if (!isLoaded) return <ThreadSkeleton />;
    if (rows.length > 0) {
      return (
        <MessageList listRef={listRef} rows={rows} header={header} onStartReached={loadOlder} />
      );
    }
    if (hasFullHistory) return <EmptyThread conversation={conversation} canSend={canSend} />;
    if (isOnline && failureReason) return header;
    return (
      <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.placeholder}>
        <LoadingPlaceholder failureReason={null} skeleton={<ThreadSkeleton />} />
      </ScrollView>
    );
  }

  return (
    <ThreadContext value={actions}>
      {canSend && conversation.type !== "direct" && <LiveCallBanner group={conversation} />}
      <View style={!isOnline && styles.offline}>
        <OfflineNotice />
      </View>
      <View style={styles.messages}>{renderMessages()}</View>
      <SafetyNumberWarning conversation={conversation} />
      <SendingNotice conversation={conversation} restriction={restriction} />
      {canSend && (
        <MessageComposer
          conversation={conversation}
          replyTarget={replyTarget}
          onClearReply={() => setReplyToId(null)}
        />
      )}
      <MessageMenu row={findMessageRow(rows, menuId)} onClose={() => setMenuId(null)} />
    </ThreadContext>
  );
}

const styles = StyleSheet.create({
  offline: { paddingTop: spacing.sm },
  messages: { flex: 1 },
  placeholder: { flexGrow: 1 },
});
