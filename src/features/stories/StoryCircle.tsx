import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const STORY_CIRCLE_DIAMETER = 70;

interface StoryCircleProps {
  ring: "unseen" | "seen" | "own" | "add";
  name: string;
  accessibilityLabel: string;
  onPress(): void;
  children: ReactNode;
}

/** One item of the stories bar: a picture in a ring, above a name. */
export function StoryCircle({
  ring,
  name,
  accessibilityLabel,
  onPress,
  children,
}: StoryCircleProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.item}>
      <View style={[styles.ring, styles[ring]]}>{children}</View>
      <Text
        variant={ring === "unseen" ? "captionStrong" : "caption"}
        tone={ring === "seen" ? "onSurfaceCaption" : "onSurface"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { width: STORY_CIRCLE_DIAMETER + spacing.sm, alignItems: "center", gap: spacing.xs },
  ring: {
    width: STORY_CIRCLE_DIAMETER,
    height: STORY_CIRCLE_DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  unseen: { borderWidth: 3, borderColor: accents.pink.fill },
  own: { borderWidth: 3, borderColor: accents.violet.fill },
  seen: { borderWidth: 2, borderColor: colors.outline },
  add: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.onSurfaceCaption },
}));
