import { Directory, File, Paths } from "expo-file-system";
import { getThumbnailAsync } from "expo-video-thumbnails";
import type { MediaServices, MediaStore, VideoTranscoder } from "../MediaServices";
import { createExpoMediaDirectory } from "./expoMediaDirectory";
import { expoMediaPicker } from "./expoMediaPicker";
import { expoPhotoProcessor } from "./expoPhotoProcessor";

/** The media services that Expo's own modules provide, around `store` and `videoTranscoder`. */
export function createExpoMediaServices(
  store: MediaStore,
  videoTranscoder: VideoTranscoder,
): MediaServices {
  return {
    store,
    stagingDirectory: createExpoMediaDirectory(new Directory(Paths.document, "staged-media")),
    cacheDirectory: createExpoMediaDirectory(new Directory(Paths.cache, "decrypted-media")),
    photoProcessor: expoPhotoProcessor,
    createVideoThumbnail: async (uri) => (await getThumbnailAsync(uri)).uri,
    videoTranscoder,
    picker: expoMediaPicker,
    async removeTemporaryFile(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
