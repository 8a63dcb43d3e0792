import { useState, type RefObject } from "react";
import { StyleSheet, View } from "react-native";
import { useAnimatedReaction, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Text } from "@/components/ui/Text";
import { formatDuration } from "@/locales/formatTime";
import { spacing } from "@/styles/metrics";
import { ProgressTrack } from "./ProgressTrack";
import { SeekBar } from "./SeekBar";
import type { PlaybackHandle } from "./VideoSurface";

interface VideoSeekBarProps {
  playbackRef: RefObject<PlaybackHandle | null>;
  /** What the player reports through `onProgress`. */
  progress: SharedValue<number>;
  durationSec: number;
}

/** A video's position and length, and the track that seeks it. It renders once a second. */
export function VideoSeekBar({ playbackRef, progress, durationSec }: VideoSeekBarProps) {
  const [positionSec, setPositionSec] = useState(0);
  useAnimatedReaction(
    () => Math.floor(progress.get() * durationSec),
    (currentSec, previousSec) => {
      if (currentSec !== previousSec) scheduleOnRN(setPositionSec, currentSec);
    },
  );

  return (
    <View style={styles.row}>
      <SeekBar
        positionSec={positionSec}
        durationSec={durationSec}
        onSeek={(targetSec) => playbackRef.current?.seekTo(targetSec / (durationSec || 1))}
      >
        {(dragFraction) => (
          <View style={styles.row}>
            <ProgressTrack progress={dragFraction ?? progress} />
          </View>
        )}
      </SeekBar>
      <Text
        aria-hidden
        variant="caption"
        tone="onMedia"
        maxFontSizeMultiplier={1.2}
        style={styles.time}
      >
        {formatDuration(positionSec)} / {formatDuration(durationSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  time: { fontVariant: ["tabular-nums"] },
});
