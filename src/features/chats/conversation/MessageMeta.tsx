import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { formatDate } from "@/locales/formatTime";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { STATUS_ICONS } from "../statusIcons";
import { useThreadActions } from "./threadContext";
import type { MessageRowData } from "./threadRows";

interface MessageMetaProps extends Pick<MessageRowData, "message" | "status" | "isLatestOwn"> {
  isOnMedia: boolean;
}

/** A message's time and status. It is also how a screen reader opens the message's menu. */
export function MessageMeta({ message, status, isLatestOwn, isOnMedia }: MessageMetaProps) {
  const { t } = useTranslation("chats");
  const styles = useStyles();
  const { openMenu } = useThreadActions();
  const time = message.pending ? null : formatDate(message.sentAt, "time");
  const statusText = status && t(`status.${status}`);
  const showsStatusText = isLatestOwn || message.pending !== undefined;
  const tone = status || isOnMedia ? "white" : "onSurfaceCaption";

  return (
    <Pressable
      role="button"
      aria-label={[time, statusText].filter(Boolean).join(", ")}
      accessibilityHint={t("bubble.options")}
      onPress={() => openMenu(message.id)}
      style={[styles.meta, isOnMedia && styles.onMedia]}
    >
      {time && (
        <Text variant="micro" tone={tone}>
          {time}
        </Text>
      )}
      {statusText && showsStatusText && (
        <Text variant="micro" tone={tone}>
          {statusText}
        </Text>
      )}
      {status && (
        <Icon
          name={STATUS_ICONS[status]}
          size="tiny"
          tone={tone}
          color={status === "read" ? accents.lime.fill : undefined}
        />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meta: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-end",
    gap: spacing.xs,
    marginLeft: "auto",
    paddingTop: spacing.xxs,
  },
  onMedia: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
}));
