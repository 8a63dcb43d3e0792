import { encode as encodeBlurhash } from "blurhash";
import { SECOND_MS } from "@domain/time";
import { expoMediaPicker } from "@/services/media/expo/expoMediaPicker";
import { expoPhotoProcessor } from "@/services/media/expo/expoPhotoProcessor";
import type {
  MediaDirectory,
  MediaPicker,
  MediaServices,
  MediaStore,
} from "@/services/media/MediaServices";
import { createBlobDirectory, type BlobStore } from "./blobDirectory";
import { passthroughTranscoder } from "./passthroughTranscoder";

const PLACEHOLDER_SIDE_PX = 32;

/** Cache Storage outlasts a reload, as a phone's files outlast a restart. */
function createPersistentBlobStore(cacheName: string): BlobStore {
  const openCache = () => caches.open(cacheName);
  return {
    keys: async () =>
      (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    get: async (name) => (await (await openCache()).match(`/${name}`))?.blob(),
    set: async (name, blob) => (await openCache()).put(`/${name}`, new Response(blob)),
    delete: async (name) => (await openCache()).delete(`/${name}`),
  };
}

async function readUri(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function createBrowserDirectory(store: BlobStore): MediaDirectory {
  return createBlobDirectory(store, { createUri: (blob) => URL.createObjectURL(blob), readUri });
}

function drawOnCanvas(image: CanvasImageSource, width: number, height: number) {
  const context = new OffscreenCanvas(width, height).getContext("2d");
  if (!context) throw new Error("the canvas has no 2d context");
  context.drawImage(image, 0, 0, width, height);
  return context;
}

async function createPlaceholder(uri: string): Promise<string> {
  const side = PLACEHOLDER_SIDE_PX;
  const context = drawOnCanvas(await createImageBitmap(await readUri(uri)), side, side);
  return encodeBlurhash(context.getImageData(0, 0, side, side).data, side, side, 4, 3);
}

async function createVideoThumbnail(uri: string): Promise<string> {
  const video = Object.assign(document.createElement("video"), { src: uri, currentTime: 0.01 });
  await new Promise((resolve, reject) =>
    Object.assign(video, { onseeked: resolve, onerror: reject }),
  );
  const { canvas } = drawOnCanvas(video, video.videoWidth, video.videoHeight);
  return URL.createObjectURL(await canvas.convertToBlob());
}

/** In a browser, expo-image-picker reports seconds where a phone reports milliseconds. */
const browserPicker: MediaPicker = {
  async pick(options) {
    return (await expoMediaPicker.pick(options)).map((picked) =>
      picked.kind === "video" ? { ...picked, durationSec: picked.durationSec * SECOND_MS } : picked,
    );
  },
};

export function createBrowserMediaServices(store: MediaStore): MediaServices {
  return {
    store,
    stagingDirectory: createBrowserDirectory(createPersistentBlobStore("staged-media")),
    cacheDirectory: createBrowserDirectory(createPersistentBlobStore("decrypted-media")),
    photoProcessor: { ...expoPhotoProcessor, createPlaceholder },
    createVideoThumbnail,
    videoTranscoder: passthroughTranscoder,
    picker: browserPicker,
    removeTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  };
}
