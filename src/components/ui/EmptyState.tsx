import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { accents, type AccentName } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { ColorBlock } from "./ColorBlock";
import { Icon } from "./Icon";
import type { IconRole } from "./iconGlyphs";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconRole;
  accent: AccentName;
  title: string;
  message?: string;
  /** The action that fills the screen, usually one small `Button`. */
  children?: ReactNode;
}

/** An illustration tile with a title: for empty, locked and not-found states. */
export function EmptyState({ icon, accent, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <ColorBlock accent={accent} style={styles.tile}>
        <Icon name={icon} size="huge" color={accents[accent].onFill} />
      </ColorBlock>
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      {message && (
        <Text tone="onSurfaceVariant" align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  tile: {
    width: 124,
    height: 124,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.gutter,
    borderRadius: radii.media + spacing.sm,
    transform: [{ rotate: "-6deg" }],
  },
  actions: { alignItems: "center", gap: spacing.sm, marginTop: spacing.sm, maxWidth: "100%" },
});
