import {
  MAX_PART_COUNT,
  PART_BYTE_COUNT,
  type MediaReference,
  type Rendition,
} from "@domain/media/mediaReference";
import { PermanentFailure } from "../queue/queueTypes";
import { throwIfAborted } from "../throwIfAborted";
import type { LocalFile, MediaServices } from "./MediaServices";
import { encryptPart, listParts, listRenditions, type MediaPart } from "./partEncryption";
import {
  getMediaKey,
  getSourceVideoName,
  getStagedFileName,
  type MediaContext,
  type StagedMedia,
} from "./stagedMedia";

/** The share of a video's progress that transcoding takes. */
const TRANSCODING_SHARE = 0.4;

type ProgressListener = (fraction: number) => void;

async function getStagedFile(media: MediaServices, name: string): Promise<LocalFile> {
  const file = await media.stagingDirectory.findFile(name);
  if (!file) throw new PermanentFailure("mediaUnreadable", `staged file ${name} is missing`);
  return file;
}

/** Keeps the result, so that every attempt uploads the same bytes. */
async function transcodeOnce(
  media: MediaServices,
  staged: StagedMedia,
  onProgress: ProgressListener,
  signal: AbortSignal | undefined,
): Promise<void> {
  const name = getStagedFileName(staged, "full");
  if (await media.stagingDirectory.findFile(name)) return;
  const source = await getStagedFile(media, getSourceVideoName(staged.id));
  const transcodedUri = await media.videoTranscoder.transcode(source.uri, onProgress);
  // By now the media may have been discarded, or be part of another upload.
  throwIfAborted(signal);
  await media.stagingDirectory.moveFile(transcodedUri, name);
  await media.stagingDirectory.removeFile(source.name);
}

export function readStagedPart(
  media: MediaServices,
  staged: StagedMedia,
  rendition: Rendition,
  { index }: MediaPart,
): Promise<Uint8Array> {
  const name = getStagedFileName(staged, rendition);
  return media.stagingDirectory.readBytes(name, index * PART_BYTE_COUNT, PART_BYTE_COUNT);
}

/** An aborted `signal` rejects the upload before its next part. */
export async function encryptAndUpload(
  { userId, services: { cipher, media } }: MediaContext,
  staged: StagedMedia,
  onProgress: ProgressListener = () => {},
  signal?: AbortSignal,
): Promise<MediaReference> {
  const transcodingShare = staged.kind === "video" ? TRANSCODING_SHARE : 0;
  if (staged.kind === "video") {
    await transcodeOnce(
      media,
      staged,
      (fraction) => onProgress(fraction * transcodingShare),
      signal,
    );
  }

  const { byteCount } = await getStagedFile(media, getStagedFileName(staged, "full"));
  const partCount = Math.max(1, Math.ceil(byteCount / PART_BYTE_COUNT));
  if (partCount > MAX_PART_COUNT) {
    throw new PermanentFailure(
      "uploadTooLarge",
      `partCount must be at most ${MAX_PART_COUNT}, received ${partCount}`,
    );
  }

  const { id, ...fields } = staged;
  const reference: MediaReference = { ...fields, key: getMediaKey(userId, id), partCount };
  const uploads = listRenditions(staged).flatMap((rendition) =>
    listParts(reference, rendition).map((part) => ({ rendition, part })),
  );
  for (const [uploadedCount, { rendition, part }] of uploads.entries()) {
    throwIfAborted(signal);
    const plaintext = await readStagedPart(media, staged, rendition, part);
    await media.store.upload(await encryptPart(cipher, part, plaintext), part.objectKey, (share) =>
      onProgress(
        transcodingShare + ((1 - transcodingShare) * (uploadedCount + share)) / uploads.length,
      ),
    );
  }
  return reference;
}
