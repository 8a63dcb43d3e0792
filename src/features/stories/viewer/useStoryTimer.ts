import { useEffect, useEffectEvent, useRef } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

/**
 * Calls `onElapsed` after `durationMs` of running time, and returns the progress from 0 to 1.
 * With a null duration it does neither: a video reports its own.
 */
export function useStoryTimer(
  durationMs: number | null,
  isRunning: boolean,
  onElapsed: () => void,
): SharedValue<number> {
  const progress = useSharedValue(0);
  const elapsedMs = useRef(0);
  const handleElapsed = useEffectEvent(onElapsed);

  useEffect(() => {
    if (durationMs === null || !isRunning) return;
    const startedAt = performance.now();
    const remainingMs = Math.max(durationMs - elapsedMs.current, 0);
    const timer = setTimeout(() => handleElapsed(), remainingMs);
    // The bar is information, so it also moves under reduced motion.
    progress.set(
      withTiming(1, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
      elapsedMs.current += performance.now() - startedAt;
    };
  }, [durationMs, isRunning, progress]);

  return progress;
}
