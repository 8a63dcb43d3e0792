import type { MediaMimeType, Rendition } from "@domain/media/mediaReference";

const FILE_EXTENSIONS: Record<MediaMimeType, string> = {
  "image/jpeg": "jpg",
  "video/mp4": "mp4",
  "audio/mp4": "m4a",
  "audio/mpeg": "mp3",
  "audio/wav": "wav",
  "audio/webm": "webm",
};

/** The iOS players choose a decoder by the file's extension. */
export function getFileName(id: string, mimeType: MediaMimeType, rendition: Rendition): string {
  return rendition === "thumbnail" ? `${id}.thumbnail.jpg` : `${id}.${FILE_EXTENSIONS[mimeType]}`;
}
