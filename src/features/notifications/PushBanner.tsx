import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CATEGORIES_BY_TYPE } from "@domain/notifications/notification";
import { IconButton } from "@/components/ui/IconButton";
import { IconDisc } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { WindowOverlay } from "@/components/ui/WindowOverlay";
import type { PushMessage } from "@/services/push/Push";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { CATEGORY_STYLES } from "./notificationStyles";

interface PushBannerProps {
  message: PushMessage;
  onPress(): void;
  onClose(): void;
}

export function PushBanner({ message, onPress, onClose }: PushBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { icon, accent } = CATEGORY_STYLES[CATEGORIES_BY_TYPE[message.target.type]];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
  }, [message]);

  return (
    <WindowOverlay>
      <Animated.View entering={FadeInUp} style={[styles.banner, { marginTop: top + spacing.sm }]}>
        <Touchable onPress={onPress} style={styles.content}>
          <IconDisc icon={icon} variant={accent} />
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {message.title}
            </Text>
            <Text variant="bodySmall" tone="onSurfaceVariant" numberOfLines={2}>
              {message.body}
            </Text>
          </View>
        </Touchable>
        <IconButton icon="close" label={t("actions.close")} variant="plain" onPress={onClose} />
      </Animated.View>
    </WindowOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.sm,
    paddingRight: spacing.sm,
    borderRadius: radii.media,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
}));
