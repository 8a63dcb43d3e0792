import type { VideoTranscoder } from "@/services/media/MediaServices";

/** Keeps the file as it is, metadata included. The release's transcoder is not in Expo Go. */
export const passthroughTranscoder: VideoTranscoder = { transcode: async (uri) => uri };
