import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

/** A thin bar on media that fills its row. A shared `progress` moves it without a render. */
export function ProgressTrack({ progress }: { progress: number | SharedValue<number> }) {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: typeof progress === "number" ? progress : progress.get() }],
  }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flex: 1,
    height: 3,
    overflow: "hidden",
    borderRadius: radii.full,
    backgroundColor: colors.mediaTrack,
  },
  fill: { flex: 1, transformOrigin: "left", backgroundColor: colors.onMedia },
}));
