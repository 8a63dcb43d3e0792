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
      if (-translationX >= CANCEL_DISTANCE || recorder.status === "starting") recorder.discard();
      else if (state === State.CANCELLED) recorder.stop();
      else if (recorder.status === "recording") recorder.send();
    });

  function startHold(): void {
    if (recorder.status !== "idle") return;
    setIsHeld(true);
    recorder.start();
  }

  return { gesture, isHeld, slideDistance, startHold };
}
