import { useNavigation } from "@react-navigation/native";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatAge, formatDate, formatDay } from "@/locales/formatTime";
import { spacing } from "@/styles/metrics";
import { ConversationAvatar } from "../ConversationAvatar";
import { useConversationTitle } from "../useNames";
import { useReceiptListener } from "../useReceiptListener";
import { ChatPreview } from "./ChatPreview";
import type { ChatRowData } from "./chatRows";

function formatChatTime(time: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount <= 0) return formatDate(time, "time");
  if (dayCount === 1) return formatDay(time, now);
  return dayCount < 7 ? formatDate(time, "weekday") : formatAge(time, now);
}

interface ChatRowProps extends ChatRowData {
  now: number;
  onOpenMenu(conversationId: string): void;
}

export const ChatRow = memo(function ChatRow({ now, onOpenMenu, ...row }: ChatRowProps) {
  const { t } = useTranslation(["chats", "common"]);
  const navigation = useNavigation();
  const { conversation, unreadCount, isMuted, isPinned } = row;
  const title = useConversationTitle(conversation);
  useReceiptListener(conversation.id, row.partnerId ? row.status : null);

  const states = [
    unreadCount > 0 && t("common:unreadCount", { count: unreadCount }),
    isPinned && t("list.pinned"),
    isMuted && t("list.muted"),
  ].filter(Boolean);

  return (
    <Touchable
      aria-valuetext={states.join(", ") || undefined}
      accessibilityActions={[{ name: "longpress", label: t("common:actions.more") }]}
      onAccessibilityAction={() => onOpenMenu(conversation.id)}
      onPress={() => navigation.navigate("Conversation", { conversationId: conversation.id })}
      onLongPress={() => onOpenMenu(conversation.id)}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.main}>
            {title}
          </Text>
          <Text variant="caption" tone="onSurfaceCaption" maxFontSizeMultiplier={1.3}>
            {formatChatTime(row.time, now)}
          </Text>
        </View>
        <View style={styles.line}>
          <View style={styles.main}>
            <ChatPreview {...row} />
          </View>
          {isMuted && <Icon name="mute" size="small" tone="onSurfaceCaption" />}
          {isPinned && <Icon name="pin" size="small" tone="onSurfaceCaption" />}
          <View aria-hidden>
            <Badge count={unreadCount} />
          </View>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  main: { flex: 1 },
});
