import { StyleSheet, View } from "react-native";
import { useControlColors, type ControlVariant } from "@/components/ui/controlColors";
import { Icon } from "@/components/ui/Icon";
import type { IconRole } from "@/components/ui/iconGlyphs";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { playSelectionHaptic } from "@/services/haptics";
import { radii, spacing } from "@/styles/metrics";

interface RoundControlProps {
  icon: IconRole;
  label: string;
  onPress(): void;
  /** Makes it a switch. */
  isOn?: boolean;
  variant?: ControlVariant;
  size?: "medium" | "large";
  isDisabled?: boolean;
}

/** A round button with its label below. */
export function RoundControl({
  icon,
  label,
  onPress,
  isOn,
  variant = isOn ? "inverse" : "muted",
  size = "medium",
  isDisabled,
}: RoundControlProps) {
  const { fill, onFill } = useControlColors(variant);

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.control}
    >
      <View style={[styles.disc, styles[size], { backgroundColor: fill }]}>
        <Icon name={icon} size={size} color={onFill} />
      </View>
      <Text
        variant={size === "large" ? "label" : "micro"}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: "center", gap: spacing.sm },
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
  medium: { width: 50, height: 50 },
  large: { width: 72, height: 72 },
});
