import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { AudioMode, AudioStatus } from "expo-audio";
import { useState } from "react";
import { createDataUri } from "../../dev/media/nodeUris";

// Replaces expo-audio in every screen test. A test drives it through `fakeAudio`.

const RECORDED_FILE_PATH = join(__dirname, "../../dev/seed/assets/spanishVoiceNote.m4a");

function createInitialState() {
  return {
    isMicrophoneGranted: true,
    mode: {} as Partial<AudioMode>,
    /** What a running recorder reports. */
    durationMillis: 0,
    metering: -20,
    /** The recorder that was created last. */
    recorder: null as { isRecording: boolean } | null,
    players: [] as FakeAudioPlayer[],
  };
}

export const fakeAudio = createInitialState();

export function resetFakeAudio(): void {
  Object.assign(fakeAudio, createInitialState());
}

export const RecordingPresets = { HIGH_QUALITY: {} };

export async function requestRecordingPermissionsAsync() {
  return { granted: fakeAudio.isMicrophoneGranted };
}

export async function getRecordingPermissionsAsync() {
  return { granted: fakeAudio.isMicrophoneGranted };
}

export async function setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
  fakeAudio.mode = mode;
}

/** Every recording is a copy of the seeded Spanish voice note. */
export function createFakeRecorder() {
  const recorder = {
    uri: null as string | null,
    isRecording: false,
    async prepareToRecordAsync() {
      recorder.uri = createDataUri(readFileSync(RECORDED_FILE_PATH));
    },
    record() {
      if (!fakeAudio.mode.allowsRecording) throw new Error("allowsRecording is false");
      recorder.isRecording = true;
    },
    async stop() {
      recorder.isRecording = false;
    },
    getStatus: () => ({
      isRecording: recorder.isRecording,
      durationMillis: recorder.isRecording ? fakeAudio.durationMillis : 0,
      metering: fakeAudio.metering,
    }),
  };
  fakeAudio.recorder = recorder;
  return recorder;
}

export function useAudioRecorder() {
  return useState(createFakeRecorder)[0];
}

type StatusListener = (status: Partial<AudioStatus>) => void;

class FakeAudioPlayer {
  playing = false;
  currentTime = 0;
  playbackRate = 1;
  isReleased = false;
  private readonly listeners = new Set<StatusListener>();

  constructor(readonly uri: string) {}

  addListener(_eventName: "playbackStatusUpdate", listener: StatusListener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Tests call this for what the system reports: progress, the end and errors. */
  emitStatus(changes: Partial<AudioStatus> = {}): void {
    const status = { isLoaded: true, playing: this.playing, currentTime: this.currentTime };
    for (const listener of this.listeners) listener({ ...status, ...changes });
  }

  play(): void {
    this.playing = true;
    this.emitStatus();
  }

  pause(): void {
    this.playing = false;
    this.emitStatus();
  }

  async seekTo(seconds: number): Promise<void> {
    this.currentTime = seconds;
    this.emitStatus();
  }

  setPlaybackRate(rate: number): void {
    this.playbackRate = rate;
  }

  remove(): void {
    this.listeners.clear();
  }

  release(): void {
    this.isReleased = true;
  }
}

export function createAudioPlayer(uri: string): FakeAudioPlayer {
  const player = new FakeAudioPlayer(uri);
  fakeAudio.players.push(player);
  return player;
}
