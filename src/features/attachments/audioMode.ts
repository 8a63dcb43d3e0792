import { setAudioModeAsync } from "expo-audio";

// iOS resets every field that a call leaves out, so both modes name the same fields.
const PLAYBACK_MODE = {
  playsInSilentMode: true,
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
  interruptionMode: "doNotMix",
} as const;

export function setPlaybackAudioMode(): Promise<void> {
  return setAudioModeAsync(PLAYBACK_MODE);
}

export function setRecordingAudioMode(): Promise<void> {
  return setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true });
}
