import { memo, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { getPartnerId } from "@domain/chats/conversation";
import { UserAvatar } from "@/components/people/UserAvatar";
import { useSession } from "@/hooks/contexts";
import { spacing } from "@/styles/metrics";
import { isAnswerable } from "../displayedMessages";
import { useReceiptListener } from "../useReceiptListener";
import { Bubble } from "./Bubble";
import { ReactionPills } from "./ReactionPills";
import { RetryNote } from "./RetryNote";
import { SenderName } from "./SenderName";
import { SwipeToReply } from "./SwipeToReply";
import { useThreadActions } from "./threadContext";
import type { MessageRowData } from "./threadRows";

export const MessageRow = memo(function MessageRow(row: MessageRowData) {
  const { userId } = useSession();
  const { conversation, canSend, startReply } = useThreadActions();
  const { message, status, reactions, failedChangeId, startsCluster, endsCluster } = row;
  const { id, senderId, pending } = message;
  const isOwn = senderId === userId;
  const showsSender = !isOwn && senderId !== getPartnerId(conversation, userId);
  const isHost = conversation.type === "plan" && conversation.adminIds.includes(senderId);
  const handleReply = useCallback(() => startReply(message), [startReply, message]);
  // The list mounts only the rows near the screen, so this stops when the message scrolls away.
  useReceiptListener(conversation.id, status);

  return (
    <SwipeToReply
      testId={`reply-${id}`}
      isEnabled={canSend && isAnswerable(message)}
      onReply={handleReply}
    >
      <View style={[styles.row, isOwn && styles.ownRow, startsCluster && styles.clusterStart]}>
        {showsSender && (
          <View style={styles.avatar}>
            {endsCluster && <UserAvatar userId={senderId} size="tiny" />}
          </View>
        )}
        <View style={[styles.column, isOwn && styles.ownColumn]}>
          {showsSender && startsCluster && <SenderName userId={senderId} isHost={isHost} />}
          <Bubble {...row} isOwn={isOwn} />
          {reactions && <ReactionPills key={id} reactions={reactions} />}
          {status === "failed" && (
            <RetryNote itemId={id} reason={pending?.reason ?? "unknown"} isOwn />
          )}
          {failedChangeId && <RetryNote itemId={failedChangeId} reason={null} isOwn={isOwn} />}
        </View>
      </View>
    </SwipeToReply>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxs,
  },
  ownRow: { justifyContent: "flex-end" },
  clusterStart: { paddingTop: spacing.sm },
  avatar: { width: 28 },
  column: { width: "82%", alignItems: "flex-start" },
  ownColumn: { alignItems: "flex-end" },
});
