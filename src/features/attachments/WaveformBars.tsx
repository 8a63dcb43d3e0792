import { StyleSheet, View } from "react-native";
import { radii } from "@/styles/metrics";

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

interface WaveformBarsProps {
  levels: number[];
  color: string;
  /** The bars after this fraction of the width are faint. */
  playedFraction?: number;
}

export function WaveformBars({ levels, color, playedFraction = 1 }: WaveformBarsProps) {
  return (
    <View aria-hidden style={styles.bars}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index >= playedFraction * levels.length && styles.unplayed,
            { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT), backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  bar: { width: 3, borderRadius: radii.full },
  unplayed: { opacity: 0.5 },
});
