import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { accents, type AccentName } from "@/styles/colors";

// Fractions of the block's longer side.
const RING_OUTER_RADII = [0.12, 0.26, 0.4, 0.54, 0.68];
const RING_WIDTH = 0.06;
const RING_CENTER = { top: 0.08, right: 0.12 };

function getRingStyle(radius: number, sideLength: number): ViewStyle {
  return {
    top: (RING_CENTER.top - radius) * sideLength,
    right: (RING_CENTER.right - radius) * sideLength,
    width: 2 * radius * sideLength,
    height: 2 * radius * sideLength,
    borderRadius: radius * sideLength,
    borderWidth: RING_WIDTH * sideLength,
  };
}

interface ColorBlockProps {
  accent: AccentName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** An accent fill with faint rings around its top right corner. */
export function ColorBlock({ accent, style, children }: ColorBlockProps) {
  const { fill, pattern } = accents[accent];
  const [sideLength, setSideLength] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSideLength(Math.max(layout.width, layout.height))
      }
      style={[styles.block, { backgroundColor: fill }, style]}
    >
      {sideLength > 0 &&
        RING_OUTER_RADII.map((radius) => (
          <View
            key={radius}
            style={[styles.ring, getRingStyle(radius, sideLength), { borderColor: pattern }]}
          />
        ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { overflow: "hidden" },
  ring: { position: "absolute", pointerEvents: "none" },
});
