import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CATEGORIES_BY_TYPE, type StoredNotification } from "@domain/notifications/notification";
import { UserAvatar } from "@/components/people/UserAvatar";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useDisplayName } from "@/hooks/useUser";
import { formatAge } from "@/locales/formatTime";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { CATEGORY_STYLES } from "./notificationStyles";
import { useOpenTarget } from "./useOpenTarget";

function Sentence({ text, emphasis }: { text: string; emphasis: string }) {
  const start = Math.max(0, text.lastIndexOf(emphasis));
  const end = start + emphasis.length;
  return (
    <Text>
      {text.slice(0, start)}
      <Text variant="bodyStrong">{text.slice(start, end)}</Text>
      {text.slice(end)}
    </Text>
  );
}

interface NotificationItemProps {
  notification: StoredNotification;
  otherLikeCount: number;
  isNew: boolean;
  now: number;
}

export function NotificationItem({
  notification,
  otherLikeCount,
  isNew,
  now,
}: NotificationItemProps) {
  const { t } = useTranslation("notifications");
  const styles = useStyles();
  const openTarget = useOpenTarget();
  const { type, actorId, subject, createdAt } = notification;
  const name = useDisplayName(actorId);
  const category = CATEGORIES_BY_TYPE[type];
  const { icon, accent } = CATEGORY_STYLES[category];
  const text =
    otherLikeCount > 0
      ? t("likedWithOthers", { name, count: otherLikeCount })
      : t(`types.${type}`, { name, subject });

  return (
    <Touchable
      onPress={() => openTarget(notification)}
      style={[styles.row, isNew && styles.newRow]}
    >
      <View>
        <UserAvatar userId={actorId} size="medium" />
        <View style={[styles.badge, { backgroundColor: accents[accent].fill }]}>
          <Icon
            name={type === "missedCall" ? "missedCall" : icon}
            size="tiny"
            color={accents[accent].onFill}
          />
        </View>
      </View>
      <View style={styles.texts}>
        <Sentence text={text} emphasis={category === "plans" && subject ? subject : name} />
        <Text variant="caption" tone="onSurfaceCaption">
          {formatAge(createdAt, now)}
        </Text>
      </View>
      {isNew && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gutter,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  newRow: { marginBottom: spacing.xs, backgroundColor: colors.surface },
  badge: {
    position: "absolute",
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
  },
  texts: { flex: 1, gap: spacing.xxs },
  dot: {
    width: 10,
    height: 10,
    marginRight: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: accents.pink.fill,
  },
}));
