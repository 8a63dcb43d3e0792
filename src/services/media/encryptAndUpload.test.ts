import { randomBytes } from "node:crypto";
import fc from "fast-check";
import { MAX_PART_COUNT, PART_BYTE_COUNT } from "@domain/media/mediaReference";
import { createNodeMediaServices } from "../../../dev/media/nodeMediaServices";
import { createDataUri } from "../../../dev/media/nodeUris";
import { nodeCipher } from "../../../test/fakes/nodeCipher";
import { createPickedVideo } from "../../../test/support/mediaFactories";
import { PermanentFailure } from "../queue/queueTypes";
import { encryptAndUpload } from "./encryptAndUpload";
import { decryptPart, listParts } from "./partEncryption";
import { discardStagedMedia, stageMedia } from "./stagedMedia";

function createContext() {
  const objects = new Map();
  const media = createNodeMediaServices({
    async upload(bytes, key, onProgress) {
      objects.set(key, bytes);
      onProgress(1);
    },
  });
  return { objects, media, userId: "maya", services: { cipher: nodeCipher, media } };
}

async function uploadBytes(bytes) {
  const context = createContext();
  const source = {
    kind: "voice",
    uri: createDataUri(bytes),
    mimeType: "audio/mp4",
    durationSec: 1,
  };
  const reference = await encryptAndUpload(context, await stageMedia(context, source));
  const parts = listParts(reference, "full");
  return {
    reference,
    parts,
    sealedParts: parts.map((part) => context.objects.get(part.objectKey)),
  };
}

describe("encryption in parts", () => {
  it("restores any file, also at the boundaries between parts", async () => {
    const byteCounts = fc
      .tuple(fc.integer({ min: 0, max: 2 }), fc.integer({ min: -2, max: 2 }))
      .map(([partCount, offset]) => Math.abs(partCount * PART_BYTE_COUNT + offset));

    await fc.assert(
      fc.asyncProperty(byteCounts, async (byteCount) => {
        const bytes = randomBytes(byteCount);
        const { parts, sealedParts } = await uploadBytes(bytes);
        const plainParts = await Promise.all(
          parts.map((part) => decryptPart(nodeCipher, part, sealedParts[part.index])),
        );
        return Buffer.concat(plainParts).equals(bytes);
      }),
      { seed: 1, numRuns: 15, examples: [[0], [PART_BYTE_COUNT], [PART_BYTE_COUNT + 1]] },
    );
  });

  it("hands the store no plaintext", async () => {
    const { sealedParts } = await uploadBytes(Buffer.from("a private recording"));

    expect(Buffer.concat(sealedParts).includes("private")).toBe(false);
  });

  it("refuses parts that were swapped", async () => {
    const { parts, sealedParts } = await uploadBytes(randomBytes(PART_BYTE_COUNT + 1));

    await expect(decryptPart(nodeCipher, parts[0], sealedParts[1])).rejects.toMatchObject({
      reason: "mediaCorrupt",
    });
  });

  it("refuses a reference whose last part was dropped", async () => {
    const { reference, sealedParts } = await uploadBytes(randomBytes(PART_BYTE_COUNT + 1));
    const [part] = listParts({ ...reference, partCount: 1 }, "full");

    await expect(decryptPart(nodeCipher, part, sealedParts[0])).rejects.toMatchObject({
      reason: "mediaCorrupt",
    });
  });

  it("refuses a part that was cut short", async () => {
    const { parts, sealedParts } = await uploadBytes(randomBytes(100));

    await expect(
      decryptPart(nodeCipher, parts[0], sealedParts[0].subarray(0, -1)),
    ).rejects.toMatchObject({ reason: "mediaCorrupt" });
  });
});

describe("uploading a video", () => {
  it("uploads the transcoder's output, not the picked file", async () => {
    const context = createContext();
    context.media.videoTranscoder = { transcode: async () => createDataUri(Buffer.from("720p")) };

    const reference = await encryptAndUpload(
      context,
      await stageMedia(context, createPickedVideo()),
    );

    const [part] = listParts(reference, "full");
    const bytes = await decryptPart(nodeCipher, part, context.objects.get(part.objectKey));
    expect(Buffer.from(bytes).toString()).toBe("720p");
  });

  it("uploads nothing when transcoding fails", async () => {
    const context = createContext();
    context.media.videoTranscoder = { transcode: () => Promise.reject(new Error("export failed")) };
    const staged = await stageMedia(context, createPickedVideo());

    await expect(encryptAndUpload(context, staged)).rejects.toThrow("export failed");
    expect(context.objects.size).toBe(0);
  });

  it("transcodes once for all attempts", async () => {
    const context = createContext();
    context.media.videoTranscoder = { transcode: jest.fn(async (uri) => uri) };
    const staged = await stageMedia(context, createPickedVideo());

    await encryptAndUpload(context, staged);
    await encryptAndUpload(context, staged);

    expect(context.media.videoTranscoder.transcode).toHaveBeenCalledTimes(1);
  });

  it("reports progress that rises to 1", async () => {
    const context = createContext();
    const staged = await stageMedia(context, createPickedVideo(20, PART_BYTE_COUNT + 1));
    const fractions = [];

    await encryptAndUpload(context, staged, (fraction) => fractions.push(fraction));

    expect(fractions).toEqual([0.6, 0.8, 1].map((fraction) => expect.closeTo(fraction)));
  });
});

describe("failures that no retry can fix", () => {
  it("fails permanently when the staged file is gone", async () => {
    const context = createContext();
    const staged = await stageMedia(context, createPickedVideo());
    await discardStagedMedia(context, staged);

    await expect(encryptAndUpload(context, staged)).rejects.toBeInstanceOf(PermanentFailure);
  });

  it("refuses a file with more parts than a reference allows", async () => {
    const context = createContext();
    const staged = await stageMedia(context, createPickedVideo());
    const byteCount = MAX_PART_COUNT * PART_BYTE_COUNT + 1;
    context.media.stagingDirectory.findFile = async (name) => ({ name, uri: "", byteCount });

    await expect(encryptAndUpload(context, staged)).rejects.toMatchObject({
      reason: "uploadTooLarge",
    });
  });
});

it("uploads no further part once the signal is aborted", async () => {
  const context = createContext();
  const staged = await stageMedia(context, createPickedVideo());
  const controller = new AbortController();
  const abortAfterFirstPart = () => context.objects.size === 1 && controller.abort();

  const upload = encryptAndUpload(context, staged, abortAfterFirstPart, controller.signal);

  await expect(upload).rejects.toThrow("aborted");
  expect(context.objects.size).toBe(1);
});
