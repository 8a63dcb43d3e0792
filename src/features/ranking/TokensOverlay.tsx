import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeOut, ZoomIn } from "react-native-reanimated";
import { Icon } from "@/components/ui/Icon";
import { useTabBarInset } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { useDailyOpen } from "./useDailyOpen";
import { useEarnedTokens } from "./useEarnedTokens";

/** Claims the daily award, and celebrates every award above the tab capsule without taking touches. */
export function TokensOverlay() {
  const { t } = useTranslation("tokens");
  const styles = useStyles();
  const bottom = useTabBarInset();
  const earnedCount = useEarnedTokens();
  const message = earnedCount > 0 ? t("earned", { count: earnedCount }) : undefined;
  useAnnouncement(message);
  useDailyOpen();

  return (
    <View aria-live="polite" style={[styles.overlay, { bottom }]}>
      {message !== undefined && (
        <Animated.View entering={ZoomIn.springify()} exiting={FadeOut} style={styles.pill}>
          <Icon name="tokens" size="large" tone="ink" />
          <Text variant="subtitle" tone="ink">
            {message}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: "absolute", left: 0, right: 0, alignItems: "center", pointerEvents: "none" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: accents.lime.fill,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
}));
