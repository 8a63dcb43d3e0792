import { View } from "react-native";
import { formatDuration } from "@/locales/formatTime";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

/** A play sign and the duration, in the bottom left corner of a poster frame. */
export function VideoBadge({ durationSec }: { durationSec: number }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name="play" size="tiny" tone="onMedia" />
      <Text variant="micro" tone="onMedia">
        {formatDuration(durationSec)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: "absolute",
    left: spacing.sm,
    bottom: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    paddingVertical: spacing.xxs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.mediaControl,
  },
}));
