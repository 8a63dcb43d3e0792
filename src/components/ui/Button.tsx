import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { radii, sizes, spacing } from "@/styles/metrics";
import { useControlColors, type ControlVariant } from "./controlColors";
import { Icon } from "./Icon";
import type { IconRole } from "./iconGlyphs";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ControlVariant;
  size?: "large" | "small";
  icon?: IconRole;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "violet",
  size = "large",
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { fill, onFill } = useControlColors(variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[size], { backgroundColor: fill }, style]}
    >
      {isLoading && <ActivityIndicator size={18} color={onFill} />}
      {!isLoading && icon && <Icon name={icon} size="small" color={onFill} />}
      <Text
        variant={size === "large" ? "bodyStrong" : "label"}
        color={onFill}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  large: { minHeight: sizes.primaryButton, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter },
  label: { flexShrink: 1 },
});
