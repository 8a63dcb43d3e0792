import { launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { expoMediaPicker } from "./expoMediaPicker";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const LIBRARY = { source: "library", maxCount: 1, allowsVideo: true };

it("converts a video's duration from milliseconds", async () => {
  const assets = [{ type: "video", uri: "file:///clip.mov", fileSize: 9, duration: 20_500 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await expoMediaPicker.pick(LIBRARY)).toMatchObject([{ kind: "video", durationSec: 20.5 }]);
});

it("resolves to an empty list when the user cancels", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoMediaPicker.pick(LIBRARY)).toEqual([]);
});

it("rejects when the camera permission is refused", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  await expect(expoMediaPicker.pick({ source: "camera" })).rejects.toMatchObject({
    reason: "cameraDenied",
  });
});
