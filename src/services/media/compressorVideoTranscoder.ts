import { Video } from "react-native-compressor";
import { Failure } from "@domain/failure";
import type { VideoTranscoder } from "./MediaServices";

const MAX_SIDE_PX = 1280;
/** With 128 kbit/s of audio, this makes 15 MB a minute. */
const VIDEO_BITS_PER_SECOND = 1_870_000;

function getBaseName(uri: string): string {
  return uri.slice(uri.lastIndexOf("/") + 1);
}

/**
 * On both platforms the library writes the video and audio tracks into a new container, and copies
 * no metadata. But on iOS it resolves with the source itself, location included, when the export
 * fails (`exportVideoHelper` in VideoMain.swift). That result is refused here.
 */
export const compressorVideoTranscoder: VideoTranscoder = {
  async transcode(uri, onProgress) {
    const outputUri = await Video.compress(
      uri,
      {
        compressionMethod: "manual",
        maxSize: MAX_SIDE_PX,
        bitrate: VIDEO_BITS_PER_SECOND,
        minimumFileSizeForCompress: 0,
        progressDivider: 5,
      },
      onProgress,
    );
    if (getBaseName(outputUri) === getBaseName(uri)) {
      throw new Failure("mediaUnreadable", `the transcoder returned its source ${uri}`);
    }
    return outputUri;
  },
};
