import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { accents, type AccentName } from "@/styles/colors";

const RING_RADII = [9, 23, 37, 51, 65];

interface ColorBlockProps {
  accent: AccentName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** An accent fill with faint rings around its top right corner. */
export function ColorBlock({ accent, style, children }: ColorBlockProps) {
  const { fill, pattern } = accents[accent];
  return (
    <View style={[styles.block, { backgroundColor: fill }, style]}>
      <View aria-hidden style={styles.rings}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMaxYMin slice">
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              cx={88}
              cy={8}
              r={radius}
              fill="none"
              stroke={pattern}
              strokeWidth={6}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { overflow: "hidden" },
  rings: { position: "absolute", inset: 0, pointerEvents: "none" },
});
