import { encode as encodeBlurhash } from "blurhash";
import sharp from "sharp";
import type { PhotoProcessor } from "@/services/media/MediaServices";
import { createDataUri, readUri } from "./nodeUris";

const PLACEHOLDER_SIDE_PX = 32;

export const sharpPhotoProcessor: PhotoProcessor = {
  async encodePhoto(uri, maxSidePx) {
    const { data, info } = await sharp(await readUri(uri))
      .autoOrient()
      .resize(maxSidePx, maxSidePx, { fit: "inside", withoutEnlargement: true })
      .jpeg({ quality: 88, chromaSubsampling: "4:4:4" })
      .toBuffer({ resolveWithObject: true });
    return { uri: createDataUri(data), width: info.width, height: info.height };
  },
  async createPlaceholder(uri) {
    const side = PLACEHOLDER_SIDE_PX;
    const pixels = await sharp(await readUri(uri))
      .resize(side, side, { fit: "fill" })
      .ensureAlpha()
      .raw()
      .toBuffer();
    return encodeBlurhash(new Uint8ClampedArray(pixels), side, side, 4, 3);
  },
};
