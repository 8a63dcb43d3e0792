import { Failure } from "@domain/failure";
import { MAX_SOURCE_MEGABYTES, MAX_VIDEO_DURATION_SEC, MEGABYTE } from "@domain/media/limits";
import type { PickedMedia, PickOptions } from "./MediaServices";
import { discardStagedMedia, stageMedia, type MediaContext, type StagedMedia } from "./stagedMedia";

function checkLimits(picked: PickedMedia): void {
  // A camera that stops at the limit overshoots it by a few frames.
  if (picked.kind === "video" && Math.round(picked.durationSec) > MAX_VIDEO_DURATION_SEC) {
    throw new Failure(
      "videoTooLong",
      `durationSec must be at most ${MAX_VIDEO_DURATION_SEC}, received ${picked.durationSec}`,
    );
  }
  if (picked.byteCount > MAX_SOURCE_MEGABYTES * MEGABYTE) {
    throw new Failure(
      "sourceTooLarge",
      `the source must be at most ${MAX_SOURCE_MEGABYTES} MB, received ${picked.byteCount} bytes`,
    );
  }
}

function checkSelection(selection: PickedMedia[], options: PickOptions): void {
  // Android's file chooser, which older phones use as the picker, ignores the selection limit.
  if (options.source === "library" && selection.length > options.maxCount) {
    throw new Failure(
      "tooManyItems",
      `picked ${selection.length}, maxCount is ${options.maxCount}`,
    );
  }
  selection.forEach(checkLimits);
}

async function stageSelection(context: MediaContext, selection: PickedMedia[]) {
  const stagedItems: StagedMedia[] = [];
  try {
    // One at a time: a decoded 48-megapixel photo takes about 200 MB.
    for (const picked of selection) stagedItems.push(await stageMedia(context, picked));
  } catch (error) {
    await Promise.all(stagedItems.map((staged) => discardStagedMedia(context, staged)));
    throw new Failure("mediaUnreadable", `staging failed: ${String(error)}`);
  }
  return stagedItems;
}

/**
 * Opens the library or the camera and stages what the user chose. It stages all of the selection
 * or none of it, and resolves to an empty list when the user cancels.
 */
export async function pickMedia(
  context: MediaContext,
  options: PickOptions,
): Promise<StagedMedia[]> {
  const { media } = context.services;
  const selection = await media.picker.pick(options);
  try {
    checkSelection(selection, options);
    return await stageSelection(context, selection);
  } finally {
    // The picker's copies still hold their location tags, and sign-out would not erase them.
    await Promise.allSettled(selection.map(({ uri }) => media.removeTemporaryFile(uri)));
  }
}
