import { EventEmitter } from "node:events";
import { useEffect, useMemo } from "react";
import { View, type ViewProps } from "react-native";

/** Stands in for expo-video's player. Nothing advances until a test calls `playUntil` or `finish`. */
class FakeVideoPlayer {
  playing = false;
  muted = false;
  loop = false;
  duration = 20;
  private readonly events = new EventEmitter();

  constructor(readonly uri: string) {}

  play(): void {
    this.playing = true;
  }

  pause(): void {
    this.playing = false;
  }

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  playUntil(currentTime: number): void {
    this.events.emit("timeUpdate", { currentTime });
  }

  finish(): void {
    this.events.emit("playToEnd");
  }
}

const mountedPlayers = new Set<FakeVideoPlayer>();

/** The players of the mounted videos, oldest first. */
export function listVideoPlayers(): FakeVideoPlayer[] {
  return [...mountedPlayers];
}

export function useVideoPlayer(uri: string): FakeVideoPlayer {
  const player = useMemo(() => new FakeVideoPlayer(uri), [uri]);
  useEffect(() => {
    mountedPlayers.add(player);
    return () => void mountedPlayers.delete(player);
  }, [player]);
  return player;
}

export function VideoView({ style }: ViewProps) {
  return <View testID="video-view" style={style} />;
}
