import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MessageStatus } from "@domain/chats/receipt";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { ColorName } from "@/styles/colors";
import { spacing } from "@/styles/metrics";
import type { DisplayedMessage } from "../displayedMessages";
import { STATUS_ICONS } from "../statusIcons";
import { useDescription } from "../useDescription";
import { useShortName } from "../useNames";
import type { ChatRowData } from "./chatRows";

const STATUS_TONES: Partial<Record<MessageStatus, ColorName>> = { read: "link", failed: "error" };

/** The second line of a chat's row: its draft or its latest message. */
export function ChatPreview({ draft, preview, status, partnerId, unreadCount }: ChatRowData) {
  const { t } = useTranslation("chats");
  if (preview && (!draft || unreadCount > 0)) {
    // Receipts of a group are not followed from the list, so its ticks would be out of date.
    const shownStatus = partnerId || preview.pending ? status : null;
    return (
      <MessagePreview
        message={preview}
        status={shownStatus}
        showsSender={partnerId === null && preview.content.kind !== "system"}
        tone={unreadCount > 0 ? "onSurface" : "onSurfaceCaption"}
      />
    );
  }
  return (
    <Text variant="bodySmall" tone="onSurfaceCaption" numberOfLines={1}>
      {draft && (
        <Text variant="label" tone="link">
          {t("list.draft")}{" "}
        </Text>
      )}
      {draft ?? t("list.noMessages")}
    </Text>
  );
}

interface MessagePreviewProps {
  message: DisplayedMessage;
  status: MessageStatus | null;
  showsSender: boolean;
  tone: ColorName;
}

function MessagePreview({ message, status, showsSender, tone }: MessagePreviewProps) {
  const { t } = useTranslation("chats");
  const { text, icon, isAlert } = useDescription(message);
  const name = useShortName(message.senderId);
  return (
    <View style={styles.preview}>
      {status && (
        <View role="img" aria-label={t(`status.${status}`)}>
          <Icon name={STATUS_ICONS[status]} size="small" tone={STATUS_TONES[status] ?? tone} />
        </View>
      )}
      {icon && !showsSender && <Icon name={icon} size="small" tone={isAlert ? "error" : tone} />}
      <Text variant="bodySmall" tone={tone} numberOfLines={1} style={styles.text}>
        {showsSender ? t("list.senderPreview", { name, text }) : text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flex: 1 },
});
