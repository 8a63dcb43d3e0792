import { createFakeRecorder, fakeAudio, resetFakeAudio } from "../../../test/fakes/expoAudio";
import { addCleanup } from "../../../test/support/cleanup";
import { createTestServices } from "../../../test/support/clients";
import { waitUntil } from "../../../test/support/waitUntil";
import { createVoiceRecording, MAX_RECORDING_MS } from "./voiceRecording";

jest.mock("expo-audio", () => jest.requireActual("../../../test/fakes/expoAudio"));

let recorder, recording, stagingDirectory, onAttach;

beforeEach(() => {
  resetFakeAudio();
  const services = createTestServices();
  recorder = createFakeRecorder();
  recording = createVoiceRecording(recorder, { userId: "maya", services });
  stagingDirectory = services.media.stagingDirectory;
  onAttach = jest.fn(async () => {});
  addCleanup(recording.discard);
});

async function continueRecording(durationMs, decibels = -20) {
  Object.assign(fakeAudio, { durationMillis: durationMs, metering: decibels });
  await waitUntil(() => expect(recording.store.getState().durationMs).toBe(durationMs));
}

async function startRecording(durationMs) {
  await recording.start();
  await continueRecording(durationMs);
}

it("sends the staged file with its duration", async () => {
  await startRecording(3500);

  await recording.send(onAttach);

  expect(onAttach.mock.calls).toMatchObject([[{ kind: "voice", staged: { durationSec: 3.5 } }]]);
  expect(await stagingDirectory.listFiles()).toHaveLength(1);
});

it("draws the waveform from the microphone's levels", async () => {
  await recording.start();
  await continueRecording(1000, -40);
  await continueRecording(2000, -10);

  await recording.send(onAttach);

  const [{ waveform }] = onAttach.mock.calls[0];
  expect([waveform[0], waveform.at(-1)]).toEqual([0.25, 1]);
});

it.each([
  ["is sent", () => recording.send(onAttach)],
  ["is cancelled", () => recording.discard()],
  ["is interrupted", () => recording.stop()],
])("returns the audio mode to playback when the recording %s", async (_name, endRecording) => {
  await startRecording(2000);

  await endRecording();

  expect(fakeAudio.mode).toMatchObject({
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  });
});

it("returns the audio mode to playback when the recorder fails to start", async () => {
  recorder.prepareToRecordAsync = () => Promise.reject(new Error("the microphone is in use"));

  await expect(recording.start()).rejects.toThrow("in use");
  expect(fakeAudio.mode.allowsRecording).toBe(false);
});

it("leaves no file behind when it is cancelled", async () => {
  await startRecording(2000);

  await recording.discard();

  expect(await stagingDirectory.listFiles()).toEqual([]);
});

it("stops the microphone when it is cancelled while it starts", async () => {
  await Promise.all([recording.start(), recording.discard()]);

  expect(recorder.isRecording).toBe(false);
});

it("stops at five minutes and keeps the note", async () => {
  await startRecording(MAX_RECORDING_MS);
  await waitUntil(() => expect(recorder.isRecording).toBe(false));

  await recording.send(onAttach);

  expect(onAttach.mock.calls).toMatchObject([[{ staged: { durationSec: 300 } }]]);
});

it("drops a recording that is too short", async () => {
  await startRecording(300);

  await expect(recording.send(onAttach)).rejects.toMatchObject({ reason: "recordingTooShort" });
  expect(onAttach).not.toHaveBeenCalled();
});

it("keeps a note that could not be queued, so that it can be sent again", async () => {
  await startRecording(2000);
  onAttach.mockRejectedValueOnce(new Error("the storage is full"));
  await recording.send(onAttach).catch(() => undefined);

  await recording.send(onAttach);

  expect(onAttach.mock.calls[1]).toEqual(onAttach.mock.calls[0]);
});

it("sends once when Send is pressed twice", async () => {
  await startRecording(2000);

  await Promise.all([recording.send(onAttach), recording.send(onAttach)]);

  expect(onAttach).toHaveBeenCalledTimes(1);
});
