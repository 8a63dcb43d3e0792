import sharp from "sharp";
import { createNodeMediaServices } from "../../../dev/media/nodeMediaServices";
import { createDataUri, readUri } from "../../../dev/media/nodeUris";
import { createPickedPhoto, createPickedVideo } from "../../../test/support/mediaFactories";
import { pickMedia } from "./pickMedia";
import { discardStagedMedia, findStagedUri } from "./stagedMedia";

const LIBRARY = { source: "library", maxCount: 2, allowsVideo: true };

function createContext(selection) {
  const media = { ...createNodeMediaServices(null), picker: { pick: async () => selection } };
  return { userId: "maya", services: { media } };
}

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: "#6236F5" } });
}

async function stageImage(image, rendition = "full") {
  const bytes = await image.toBuffer();
  const context = createContext([{ kind: "photo", uri: createDataUri(bytes), byteCount: 1 }]);
  const [staged] = await pickMedia(context, LIBRARY);
  const file = await readUri(await findStagedUri(context, staged, rendition));
  return { staged, metadata: await sharp(file).metadata() };
}

// sharp does the encoding here. These show that every photo goes through the PhotoProcessor.
describe("staging a photo", () => {
  const createTaggedJpeg = () =>
    createBlankImage(800, 600)
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 27/1 3/1" } })
      .jpeg();

  it("drops the GPS tags of a photo that needs no resizing", async () => {
    const { metadata } = await stageImage(createTaggedJpeg());

    expect(metadata.exif).toBeUndefined();
  });

  it("does not enlarge an 800×600 photo", async () => {
    const { metadata } = await stageImage(createTaggedJpeg());

    expect(metadata).toMatchObject({ width: 800, height: 600 });
  });

  it("turns 4032×3024 with EXIF orientation 6 into an upright 1536×2048", async () => {
    const image = createBlankImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg();

    const { staged, metadata } = await stageImage(image);

    expect(staged).toMatchObject({ width: 1536, height: 2048 });
    expect(metadata).toMatchObject({ width: 1536, height: 2048 });
  });

  it.each(["png", "webp"])("re-encodes a %s as JPEG", async (format) => {
    const { metadata } = await stageImage(createBlankImage(80, 60).toFormat(format));

    expect(metadata.format).toBe("jpeg");
  });

  it("makes a small rendition", async () => {
    const { metadata } = await stageImage(createTaggedJpeg(), "thumbnail");

    expect(metadata).toMatchObject({ width: 640, height: 480 });
  });
});

describe("limits", () => {
  it.each([
    ["a 61 s video", [createPickedVideo(61)], "videoTooLong"],
    [
      "a source over 500 MB",
      [{ ...createPickedVideo(), byteCount: 500_000_001 }],
      "sourceTooLarge",
    ],
    ["more items than maxCount", Array(3).fill(createPickedVideo()), "tooManyItems"],
  ])("refuses %s", async (_, selection, reason) => {
    await expect(pickMedia(createContext(selection), LIBRARY)).rejects.toMatchObject({ reason });
  });

  it("accepts a recording that the camera stopped a few frames after 60 s", async () => {
    const context = createContext([createPickedVideo(60.07)]);

    await expect(pickMedia(context, { source: "videoCamera" })).resolves.toHaveLength(1);
  });
});

describe("staged files", () => {
  it("keeps none of a selection that holds an unreadable file", async () => {
    const unreadable = { kind: "photo", uri: createDataUri(Buffer.from("text")), byteCount: 4 };
    const context = createContext([await createPickedPhoto(), unreadable]);

    await expect(pickMedia(context, LIBRARY)).rejects.toMatchObject({ reason: "mediaUnreadable" });
    expect(await context.services.media.stagingDirectory.listFiles()).toEqual([]);
  });

  it("removes the picker's copy of a photo", async () => {
    const picked = await createPickedPhoto();
    const context = createContext([picked]);
    const removeTemporaryFile = jest.spyOn(context.services.media, "removeTemporaryFile");

    await pickMedia(context, LIBRARY);

    expect(removeTemporaryFile).toHaveBeenCalledWith(picked.uri);
  });

  it("removes every file of discarded media", async () => {
    const context = createContext([await createPickedPhoto(), createPickedVideo()]);

    for (const staged of await pickMedia(context, LIBRARY))
      await discardStagedMedia(context, staged);

    expect(await context.services.media.stagingDirectory.listFiles()).toEqual([]);
  });
});
