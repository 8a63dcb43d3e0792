import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MINUTE_MS } from "@domain/time";
import { Text } from "@/components/ui/Text";
import { useNow } from "@/hooks/useNow";
import { formatDay } from "@/locales/formatTime";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export function DayDivider({ time }: { time: number }) {
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
  return (
    <View style={styles.day}>
      <Text role="heading" variant="caption" tone="onSurfaceVariant">
        {formatDay(time, now)}
      </Text>
    </View>
  );
}

export function UnreadDivider({ count }: { count: number }) {
  const { t } = useTranslation("chats");
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <Text role="heading" variant="captionStrong" tone="link">
        {t("thread.unread", { count })}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    alignSelf: "center",
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  unread: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  rule: { flex: 1, height: 1, opacity: 0.4, backgroundColor: colors.link },
}));
