import { Video } from "react-native-compressor";
import { compressorVideoTranscoder } from "./compressorVideoTranscoder";

jest.mock("react-native-compressor", () => ({ Video: { compress: jest.fn() } }));

const SOURCE_URI = "file:///var/staged-media/clip.source.mp4";

it("re-encodes a clip of any size at 720p", async () => {
  jest.mocked(Video.compress).mockResolvedValue("file:///tmp/output.mp4");

  await compressorVideoTranscoder.transcode(SOURCE_URI, () => {});

  expect(Video.compress).toHaveBeenCalledWith(
    SOURCE_URI,
    expect.objectContaining({ maxSize: 1280, minimumFileSizeForCompress: 0 }),
    expect.any(Function),
  );
});

it("refuses the source, with its location, that iOS returns after a failed export", async () => {
  jest.mocked(Video.compress).mockResolvedValue(SOURCE_URI.replace("/var", "/private/var"));

  await expect(compressorVideoTranscoder.transcode(SOURCE_URI, () => {})).rejects.toMatchObject({
    reason: "mediaUnreadable",
  });
});
