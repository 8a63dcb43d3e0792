import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "@/styles/theme";

const FADE_HEIGHT = 40;

interface ScrimProps {
  edge: "top" | "bottom";
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Darkens the media under its children, however tall their text grows, and fades out beyond them.
 * Touches beside the children reach the media.
 */
export function Scrim({ edge, style, children }: ScrimProps) {
  const { colors } = useTheme();
  const isTop = edge === "top";
  const direction = { start: { x: 0.5, y: isTop ? 0 : 1 }, end: { x: 0.5, y: isTop ? 1 : 0 } };
  return (
    <View style={[styles.scrim, style]}>
      <View style={[styles.gradients, styles[edge]]}>
        <LinearGradient
          {...direction}
          colors={[colors.scrim, colors.mediaControl]}
          style={styles.body}
        />
        <LinearGradient
          {...direction}
          colors={[colors.mediaControl, colors.transparent]}
          style={styles.fade}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { pointerEvents: "box-none" },
  gradients: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  top: { top: 0, bottom: -FADE_HEIGHT },
  bottom: { top: -FADE_HEIGHT, bottom: 0, flexDirection: "column-reverse" },
  body: { flex: 1 },
  fade: { height: FADE_HEIGHT },
});
