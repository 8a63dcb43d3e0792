import { useState } from "react";
import { Gesture, State } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import type { VoiceRecorderControls } from "./useVoiceRecorder";

export const CANCEL_DISTANCE = 110;

/** Follows the finger that holds the microphone button: lifting it sends, sliding left cancels. */
export function useHoldGesture(recorder: VoiceRecorderControls) {
  const [isHeld, setIsHeld] = useState(false);
  const slideDistance = useSharedValue(0);

  function endHold(): void {
    setIsHeld(false);
    slideDistance.set(0);
  }

  /** The system took the touch, for example for its permission prompt. */
  function handleInterruption(): void {
    if (recorder.status === "starting") recorder.discard();
    else recorder.stop();
  }

  const gesture = Gesture.Pan()
    .withTestId("holdToRecord")
    .runOnJS(true)
    .onUpdate(({ translationX }) => {
      if (!isHeld) return;
      slideDistance.set(Math.max(0, -translationX));
      if (-translationX < CANCEL_DISTANCE) return;
      endHold();
      recorder.discard();
    })
    // This also runs when the finger lifts without having moved.
    .onFinalize(({ state, translationX }) => {
      if (!isHeld) return;
      endHold();
      if (-translationX >= CANCEL_DISTANCE) recorder.discard();
      else if (state === State.CANCELLED) handleInterruption();
      else if (recorder.status !== "stopped") recorder.send();
    });

  function startHold(): void {
    if (recorder.status !== "idle") return;
    setIsHeld(true);
    recorder.start();
  }

  return { gesture, isHeld, slideDistance, startHold };
}
