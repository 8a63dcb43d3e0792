import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { Icon } from "./Icon";
import type { IconRole } from "./iconGlyphs";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconRole;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({ label, onPress, icon, isSelected, isDisabled }: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? "background" : "onSurface";
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size="small" tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips, from edge to edge of the screen. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: 38,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.onSurface, backgroundColor: colors.onSurface },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));
