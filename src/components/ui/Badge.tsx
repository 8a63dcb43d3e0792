import { StyleSheet, View } from "react-native";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { Text } from "./Text";

const MAX_SHOWN_COUNT = 99;

/** An unread count. Renders nothing for zero. */
export function Badge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="micro" color={accents.pink.onFill} maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: accents.pink.fill,
  },
});
