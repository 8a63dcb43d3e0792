import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/styles/metrics";
import { useControlColors, type ControlVariant } from "./controlColors";
import { Icon } from "./Icon";
import type { IconRole } from "./iconGlyphs";
import { Text } from "./Text";

interface TagProps {
  label: string;
  icon?: IconRole;
  variant?: ControlVariant;
}

/** A status pill that cannot be tapped. */
export function Tag({ label, icon, variant = "muted" }: TagProps) {
  const { fill, onFill } = useControlColors(variant);
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size="tiny" color={onFill} />}
      <Text variant="captionStrong" color={onFill} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 30,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
