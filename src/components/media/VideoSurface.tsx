import { useEventListener } from "expo";
import { useVideoPlayer, VideoView, type VideoPlayer } from "expo-video";
import { useEffect, useImperativeHandle, type Ref } from "react";
import { StyleSheet } from "react-native";

const PROGRESS_INTERVAL_SEC = 0.1;

export interface PlaybackHandle {
  /** Moves to a share of the duration, from 0 to 1. */
  seekTo(fraction: number): void;
}

export interface PlaybackProps {
  /** Null until the video has downloaded. */
  playbackRef?: Ref<PlaybackHandle>;
  isPlaying: boolean;
  /** Defaults to false. */
  isMuted?: boolean;
  /** Defaults to true. */
  isLooping?: boolean;
  contentFit?: "cover" | "contain";
  /** Called ten times a second with the share that has played. Avoid setting state from it. */
  onProgress?(fraction: number): void;
  onEnd?(): void;
}

function configurePlayer(player: VideoPlayer, isMuted: boolean, isLooping: boolean): void {
  player.muted = isMuted;
  player.loop = isLooping;
  // A muted video must not stop the user's music.
  player.audioMixingMode = "auto";
}

function seekPlayer(player: VideoPlayer, fraction: number): void {
  player.currentTime = fraction * player.duration;
}

/** Plays a local file over whatever is behind it. */
export function VideoSurface({
  uri,
  playbackRef,
  isPlaying,
  isMuted = false,
  isLooping = true,
  contentFit = "cover",
  onProgress,
  onEnd,
  onError,
}: PlaybackProps & { uri: string; onError(): void }) {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = onProgress ? PROGRESS_INTERVAL_SEC : 0;
  });

  useImperativeHandle(playbackRef, () => ({
    seekTo(fraction) {
      seekPlayer(player, fraction);
      // A paused player reports no time update.
      onProgress?.(fraction);
    },
  }));
  useEffect(() => configurePlayer(player, isMuted, isLooping), [player, isMuted, isLooping]);
  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);
  useEventListener(player, "playToEnd", () => onEnd?.());
  useEventListener(player, "statusChange", ({ status }) => status === "error" && onError());
  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    if (player.duration > 0) onProgress?.(currentTime / player.duration);
  });

  return (
    <VideoView
      player={player}
      contentFit={contentFit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default surface ignores rounded corners and transforms.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: "absolute", width: "100%", height: "100%", pointerEvents: "none" },
});
