import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "@/styles/theme";

interface ScrimProps {
  edge: "top" | "bottom";
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Darkens the media under its children. Touches beside them reach the media. */
export function Scrim({ edge, style, children }: ScrimProps) {
  const { colors } = useTheme();
  const isTop = edge === "top";
  return (
    <View style={[styles.scrim, style]}>
      <LinearGradient
        colors={[colors.scrim, colors.mediaControl, colors.transparent]}
        locations={[0, 0.66, 1]}
        start={{ x: 0.5, y: isTop ? 0 : 1 }}
        end={{ x: 0.5, y: isTop ? 1 : 0 }}
        style={styles.gradient}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { pointerEvents: "box-none" },
  gradient: { position: "absolute", inset: 0, pointerEvents: "none" },
});
