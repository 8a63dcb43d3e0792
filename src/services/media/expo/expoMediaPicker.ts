import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerControllerQualityType,
  type ImagePickerAsset,
  type ImagePickerResult,
} from "expo-image-picker";
import { Failure } from "@domain/failure";
import { MAX_VIDEO_DURATION_SEC } from "@domain/media/limits";
import { SECOND_MS } from "@domain/time";
import type { MediaPicker, PickedMedia, PickOptions } from "../MediaServices";

async function launchPicker(options: PickOptions): Promise<ImagePickerResult> {
  // The system's library picker needs no permission: it hands over only what the user chose.
  if (options.source === "library") {
    return launchImageLibraryAsync({
      mediaTypes: options.allowsVideo ? ["images", "videos"] : ["images"],
      allowsMultipleSelection: options.maxCount > 1,
      selectionLimit: options.maxCount,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
  }
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new Failure("cameraDenied", "the camera permission was denied");
  return launchCameraAsync({
    mediaTypes: options.source === "videoCamera" ? "videos" : "images",
    videoMaxDuration: MAX_VIDEO_DURATION_SEC,
    videoQuality: UIImagePickerControllerQualityType.High,
  });
}

function toPickedMedia({ type, uri, fileSize = 0, duration }: ImagePickerAsset): PickedMedia {
  if (type !== "video") return { kind: "photo", uri, byteCount: fileSize };
  if (!duration) throw new Failure("mediaUnreadable", `the video at ${uri} has no duration`);
  return { kind: "video", uri, byteCount: fileSize, durationSec: duration / SECOND_MS };
}

export const expoMediaPicker: MediaPicker = {
  async pick(options) {
    const { assets } = await launchPicker(options);
    return assets?.map(toPickedMedia) ?? [];
  },
};
