import { StyleSheet, Vibration } from "react-native";
import InCallManager from "react-native-incall-manager";
import { RTCView } from "react-native-webrtc";
import { RING_TIMEOUT_MS } from "@domain/calls/call";
import { SECOND_MS } from "@domain/time";
import type { CallTransport, VideoViewProps } from "./CallTransport";
import { openWebRtcMedia } from "./webRtcMedia";

const VIBRATION_PATTERN_MS = [0, 800, 1200];

function WebRtcVideoView({ source, isMirrored, isOnTop }: VideoViewProps) {
  return (
    <RTCView
      streamURL={source}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOnTop ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

function startRingtone(): () => void {
  // InCallManager vibrates only once, so it gets no pattern and Vibration repeats one.
  InCallManager.startRingtone("_DEFAULT_", 0, "default", RING_TIMEOUT_MS / SECOND_MS);
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  return () => {
    InCallManager.stopRingtone();
    Vibration.cancel();
  };
}

/** Only the release entry may import this: its native modules are absent from Expo Go. */
export function createWebRtcCallTransport(): CallTransport {
  return { openMedia: openWebRtcMedia, startRingtone, VideoView: WebRtcVideoView };
}
