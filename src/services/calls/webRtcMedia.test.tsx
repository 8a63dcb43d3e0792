import { Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import InCallManager from "react-native-incall-manager";
import { mediaDevices, permissions } from "react-native-webrtc";
import { openWebRtcMedia } from "./webRtcMedia";

jest.mock("react-native-webrtc", () => ({
  permissions: { request: jest.fn(async () => true) },
  mediaDevices: {
    getUserMedia: jest.fn(async () => {
      const track = { enabled: true };
      return { getTracks: () => [track], toURL: () => "stream", release: jest.fn() };
    }),
  },
}));
jest.mock("react-native-incall-manager", () => ({
  start: jest.fn(),
  stop: jest.fn(),
  stopRingback: jest.fn(),
  setKeepScreenOn: jest.fn(),
}));
jest.mock("react-native-background-actions", () => ({
  start: jest.fn(async () => {}),
  stop: jest.fn(),
}));

const listStreams = () =>
  Promise.all(mediaDevices.getUserMedia.mock.results.map(({ value }) => value));

beforeEach(jest.clearAllMocks);

it("names a refused microphone and opens nothing", async () => {
  permissions.request.mockResolvedValueOnce(false);
  await expect(openWebRtcMedia("audio")).rejects.toMatchObject({ reason: "microphoneDenied" });
  expect(InCallManager.start).not.toHaveBeenCalled();
});

it("disables the microphone's track on mute", async () => {
  (await openWebRtcMedia("audio")).setMuted(true);
  const [microphone] = await listStreams();
  expect(microphone.getTracks()).toEqual([{ enabled: false }]);
});

it("releases the microphone, the camera and the audio session on close", async () => {
  const media = await openWebRtcMedia("video");
  await media.startCamera();
  media.close();
  expect((await listStreams()).map(({ release }) => release.mock.calls.length)).toEqual([1, 1]);
  expect(InCallManager.stop).toHaveBeenCalled();
});

it("releases a camera that opens after the call has ended", async () => {
  const media = await openWebRtcMedia("video");
  const cameraStart = media.startCamera();
  media.close();
  await expect(cameraStart).rejects.toMatchObject({ reason: "callOver" });
  const [, camera] = await listStreams();
  expect(camera.release).toHaveBeenCalled();
});

it("runs a foreground service for the length of the call, on Android only", async () => {
  (await openWebRtcMedia("audio")).close();
  const expectedCount = Platform.OS === "android" ? 1 : 0;
  expect(BackgroundService.start).toHaveBeenCalledTimes(expectedCount);
  expect(BackgroundService.stop).toHaveBeenCalledTimes(expectedCount);
});
