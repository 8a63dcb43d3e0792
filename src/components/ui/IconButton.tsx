import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { radii, sizes } from "@/styles/metrics";
import { Badge } from "./Badge";
import { useControlColors, type ControlVariant } from "./controlColors";
import { Icon } from "./Icon";
import type { IconRole } from "./iconGlyphs";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconRole;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: ControlVariant;
  size?: "medium" | "large";
  isDisabled?: boolean;
  unreadCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  size = "medium",
  isDisabled,
  unreadCount = 0,
}: IconButtonProps) {
  const { t } = useTranslation();
  const { fill, onFill } = useControlColors(variant);
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={unreadCount > 0 ? t("unreadCount", { count: unreadCount }) : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor: fill }]}
    >
      <Icon name={icon} size={icon === "back" ? "large" : size} color={onFill} />
      <View style={styles.badge}>
        <Badge count={unreadCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
  medium: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: 64, height: 64 },
  badge: { position: "absolute", top: -3, right: -3 },
});
