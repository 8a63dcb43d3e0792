import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { PhotoProcessor } from "../MediaServices";

const JPEG_QUALITY = 0.82;
/** BlurHash visits every pixel for each component, and keeps no detail. */
const PLACEHOLDER_SOURCE_SIDE_PX = 32;

/** Decoding applies the EXIF orientation, and saving writes pixels only. */
export const expoPhotoProcessor: PhotoProcessor = {
  async encodePhoto(uri, maxSidePx) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxSidePx) {
      context.resize(
        original.width > original.height ? { width: maxSidePx } : { height: maxSidePx },
      );
    }
    const resized = await context.renderAsync();
    try {
      const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return { uri: saved.uri, width: saved.width, height: saved.height };
    } finally {
      // The garbage collector cannot see how large the native bitmaps are.
      for (const sharedObject of [resized, original, context]) sharedObject.release();
    }
  },
  async createPlaceholder(uri) {
    const image = await Image.loadAsync(uri, {
      maxWidth: PLACEHOLDER_SOURCE_SIDE_PX,
      maxHeight: PLACEHOLDER_SOURCE_SIDE_PX,
    });
    try {
      return await Image.generateBlurhashAsync(image, [4, 3]);
    } finally {
      image.release();
    }
  },
};
