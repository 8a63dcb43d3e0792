import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { Tag } from "@/components/ui/Tag";
import { sizes, spacing } from "@/styles/metrics";

/** A photo's position or a video's length, below the scrim of the card's header. */
export function MediaTag(props: Omit<ComponentProps<typeof Tag>, "variant">) {
  return (
    <View aria-hidden style={styles.corner}>
      <Tag {...props} variant="media" />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    top: sizes.touchTarget + spacing.xxl,
    right: spacing.md,
    pointerEvents: "none",
  },
});
