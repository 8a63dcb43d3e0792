import type { MediaDirectory, MediaServices, MediaStore } from "@/services/media/MediaServices";
import { createBlobDirectory } from "./blobDirectory";
import { createDataUri, readUri } from "./nodeUris";
import { passthroughTranscoder } from "./passthroughTranscoder";
import { sharpPhotoProcessor } from "./sharpPhotoProcessor";

/** Node decodes no video, so every video gets this poster frame. */
const POSTER_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="640">
  <rect width="360" height="640" fill="#6236F5"/></svg>`;

export type MediaDirectories = Pick<MediaServices, "stagingDirectory" | "cacheDirectory">;

export function createMemoryDirectory(): MediaDirectory {
  return createBlobDirectory(new Map<string, Blob>(), {
    createUri: async (blob) => createDataUri(new Uint8Array(await blob.arrayBuffer())),
    readUri: async (uri) => new Blob([await readUri(uri)]),
  });
}

export function createMemoryDirectories(): MediaDirectories {
  return { stagingDirectory: createMemoryDirectory(), cacheDirectory: createMemoryDirectory() };
}

/** Its picker is always cancelled. */
export function createNodeMediaServices(
  store: MediaStore,
  directories: MediaDirectories = createMemoryDirectories(),
): MediaServices {
  return {
    store,
    ...directories,
    photoProcessor: sharpPhotoProcessor,
    createVideoThumbnail: async () => createDataUri(Buffer.from(POSTER_SVG)),
    videoTranscoder: passthroughTranscoder,
    picker: { pick: async () => [] },
    removeTemporaryFile: async () => {},
  };
}
