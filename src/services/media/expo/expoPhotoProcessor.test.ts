import { ImageManipulator } from "expo-image-manipulator";
import { expoPhotoProcessor } from "./expoPhotoProcessor";

jest.mock("expo-image", () => ({}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

it.each([
  ["leaves a small photo at its size", 800, 600, []],
  ["limits the height of a portrait photo", 3024, 4032, [[{ height: 2048 }]]],
  ["limits the width of a landscape photo", 4032, 3024, [[{ width: 2048 }]]],
])("%s", async (_, width, height, expectedResizeCalls) => {
  const image = {
    width,
    height,
    release() {},
    saveAsync: async () => ({ uri: "file:///out.jpg" }),
  };
  const context = { resize: jest.fn(), release() {}, renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);

  await expoPhotoProcessor.encodePhoto("file:///in.heic", 2048);

  expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
});
