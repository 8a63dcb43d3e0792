import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { formatDuration } from "@/locales/formatTime";
import { sizes } from "@/styles/metrics";
import { createWaveform } from "./waveform";
import { WaveformBars } from "./WaveformBars";

const SEEK_STEP_SEC = 5;
const SEEK_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface SeekableWaveformProps {
  waveform: number[];
  color: string;
  positionSec: number;
  durationSec: number;
  /** Only the current note takes drags, so that the others can be swiped to reply. */
  isDraggable: boolean;
  onSeek(positionSec: number): void;
}

export function SeekableWaveform({
  waveform,
  color,
  positionSec,
  durationSec,
  isDraggable,
  onSeek,
}: SeekableWaveformProps) {
  const { t } = useTranslation("attachments");
  const levels = useMemo(() => createWaveform(waveform), [waveform]);
  const [width, setWidth] = useState(1);
  const [dragX, setDragX] = useState<number | null>(null);

  function seekWithinNote(targetSec: number): void {
    onSeek(Math.min(durationSec, Math.max(0, targetSec)));
  }

  function handleGestureEnd({ x }: { x: number }, isSuccessful: boolean): void {
    setDragX(null);
    if (isSuccessful) seekWithinNote((x / width) * durationSec);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    seekWithinNote(positionSec + direction * SEEK_STEP_SEC);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .enabled(isDraggable)
      .activeOffsetX([-4, 4])
      .runOnJS(true)
      .onUpdate(({ x }) => setDragX(x))
      .onEnd(handleGestureEnd),
    Gesture.Tap().maxDistance(8).runOnJS(true).onEnd(handleGestureEnd),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t("voice.position")}
        aria-valuetext={`${formatDuration(positionSec)} / ${formatDuration(durationSec)}`}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        <WaveformBars
          levels={levels}
          color={color}
          playedFraction={dragX === null ? positionSec / (durationSec || 1) : dragX / width}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ track: { flex: 1, height: sizes.touchTarget } });
