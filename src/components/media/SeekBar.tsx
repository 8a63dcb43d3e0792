import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import { formatDuration } from "@/locales/formatTime";
import { sizes } from "@/styles/metrics";

const SEEK_STEP_SEC = 5;
const SEEK_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export interface SeekProps {
  positionSec: number;
  durationSec: number;
  /** False leaves horizontal drags to the parent. A tap still seeks. */
  isDraggable?: boolean;
  onSeek(positionSec: number): void;
}

interface SeekBarProps extends SeekProps {
  /** Draws the track. `dragFraction` is the finger's position from 0 to 1, or null outside a drag. */
  children(dragFraction: number | null): ReactNode;
}

/** Seeks on a tap, at the end of a drag, and in steps for a screen reader. It fills its row. */
export function SeekBar({
  positionSec,
  durationSec,
  isDraggable = true,
  onSeek,
  children,
}: SeekBarProps) {
  const { t } = useTranslation("media");
  const [width, setWidth] = useState(1);
  const [dragFraction, setDragFraction] = useState<number | null>(null);

  function seekWithinDuration(targetSec: number): void {
    onSeek(clamp(targetSec, 0, durationSec));
  }

  function handleGestureEnd({ x }: { x: number }, isSuccessful: boolean): void {
    setDragFraction(null);
    if (isSuccessful) seekWithinDuration((x / width) * durationSec);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    seekWithinDuration(positionSec + direction * SEEK_STEP_SEC);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId("seek-drag")
      .enabled(isDraggable)
      .activeOffsetX([-4, 4])
      .runOnJS(true)
      .onUpdate(({ x }) => setDragFraction(clamp(x / width, 0, 1)))
      .onEnd(handleGestureEnd),
    Gesture.Tap().withTestId("seek-tap").maxDistance(8).runOnJS(true).onEnd(handleGestureEnd),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t("playbackPosition")}
        aria-valuetext={`${formatDuration(positionSec)} / ${formatDuration(durationSec)}`}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        {children(dragFraction)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ track: { flex: 1, height: sizes.touchTarget } });
