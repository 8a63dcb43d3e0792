import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from "expo-audio";
import { createStore } from "zustand/vanilla";
import { Failure } from "@domain/failure";
import { MINUTE_MS, SECOND_MS } from "@domain/time";
import {
  discardStagedMedia,
  stageMedia,
  type MediaContext,
  type StagedMedia,
} from "@/services/media/stagedMedia";
import type { AttachHandler } from "./attachmentTypes";
import { setPlaybackAudioMode, setRecordingAudioMode } from "./audioMode";
import { convertDecibelsToLevel, createWaveform } from "./waveform";

export const MAX_RECORDING_MS = 5 * MINUTE_MS;
/** Anything shorter is a slip of the finger. */
const MIN_RECORDING_MS = 700;
const METERING_INTERVAL_MS = 100;
const BIT_RATE = 48_000;

const VOICE_MIME_TYPE = "audio/mp4";

export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: BIT_RATE,
  isMeteringEnabled: true,
  web: { mimeType: VOICE_MIME_TYPE, bitsPerSecond: BIT_RATE },
};

interface RecordingState {
  /** A `stopped` recording waits for the user to send or discard it. */
  status: "idle" | "starting" | "recording" | "stopped";
  durationMs: number;
  levels: number[];
}

const IDLE_STATE: RecordingState = { status: "idle", durationMs: 0, levels: [] };

async function requireMicrophonePermission(): Promise<void> {
  // On Android a request can pause the activity, which would cancel the touch on the button.
  if ((await getRecordingPermissionsAsync()).granted) return;
  if ((await requestRecordingPermissionsAsync()).granted) return;
  throw new Failure("microphoneDenied", "the microphone permission is denied");
}

/** Drives `recorder` through one voice note at a time. Operations run in the order of their calls. */
export function createVoiceRecording(recorder: AudioRecorder, context: MediaContext) {
  const store = createStore(() => IDLE_STATE);
  let meteringTimer: ReturnType<typeof setInterval> | undefined;
  let fileUri: string | null = null;
  let staged: StagedMedia | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function sampleRecorder(): void {
    const { durationMillis, metering = -Infinity } = recorder.getStatus();
    store.setState(({ durationMs, levels }) => ({
      // The recorder reports 0 once the system has stopped it.
      durationMs: Math.min(MAX_RECORDING_MS, Math.max(durationMs, durationMillis)),
      levels: [...levels, convertDecibelsToLevel(metering)],
    }));
    if (durationMillis >= MAX_RECORDING_MS) void enqueueOperation(stopRecorder);
  }

  async function startRecorder(): Promise<void> {
    if (store.getState().status !== "idle") return;
    store.setState({ status: "starting" });
    try {
      await requireMicrophonePermission();
      await setRecordingAudioMode();
      // Without options, iOS would record into the previous note's file.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
      fileUri = recorder.uri;
    } catch (error) {
      store.setState(IDLE_STATE);
      await setPlaybackAudioMode();
      throw error;
    }
    meteringTimer = setInterval(sampleRecorder, METERING_INTERVAL_MS);
    store.setState({ status: "recording" });
  }

  async function stopRecorder(): Promise<void> {
    const { status, durationMs } = store.getState();
    if (status !== "recording") return;
    clearInterval(meteringTimer);
    try {
      await recorder.stop();
      fileUri = recorder.uri;
    } catch {
      // The screen has closed and released the recorder, which also stops it.
    }
    await setPlaybackAudioMode();
    store.setState({ status: "stopped" });
    if (!fileUri) return;
    staged = await stageMedia(context, {
      kind: "voice",
      uri: fileUri,
      mimeType: VOICE_MIME_TYPE,
      durationSec: durationMs / SECOND_MS,
    });
  }

  function resetRecording(): void {
    fileUri = null;
    staged = null;
    store.setState(IDLE_STATE);
  }

  async function discardRecording(): Promise<void> {
    try {
      await stopRecorder();
      if (staged) await discardStagedMedia(context, staged);
    } finally {
      resetRecording();
    }
  }

  async function sendRecording(onAttach: AttachHandler): Promise<void> {
    await stopRecorder();
    const { status, durationMs, levels } = store.getState();
    if (status !== "stopped") return;
    if (durationMs < MIN_RECORDING_MS) {
      await discardRecording();
      throw new Failure("recordingTooShort", `durationMs ${durationMs} < ${MIN_RECORDING_MS}`);
    }
    if (!staged) {
      resetRecording();
      throw new Failure("recordingFailed", `the recording at ${fileUri} could not be staged`);
    }
    await onAttach({ kind: "voice", staged, waveform: createWaveform(levels) });
    resetRecording();
  }

  return {
    store,
    /** Rejects with the reason `microphoneDenied` when the permission is refused. */
    start: () => enqueueOperation(startRecorder),
    /** Keeps what was recorded. */
    stop: () => enqueueOperation(stopRecorder),
    discard: () => enqueueOperation(discardRecording),
    /** If `onAttach` rejects, the recording stays `stopped`, so that it can be sent again. */
    send: (onAttach: AttachHandler) => enqueueOperation(() => sendRecording(onAttach)),
  };
}
