/** Remote storage of encrypted objects. */
export interface MediaStore {
  /** Objects are immutable: uploading to a key that exists succeeds and changes nothing. */
  upload(
    encryptedBytes: Uint8Array,
    key: string,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
  getUrl(key: string): Promise<string>;
  /** Removes every object under the media key `key`. Only its owner may. */
  remove(key: string): Promise<void>;
}

export interface LocalFile {
  name: string;
  uri: string;
  byteCount: number;
}

/** One flat directory on the device. Persist names, not URIs: iOS moves the app's container. */
export interface MediaDirectory {
  /** Oldest first. */
  listFiles(): Promise<Omit<LocalFile, "uri">[]>;
  findFile(name: string): Promise<LocalFile | null>;
  readBytes(name: string, offset: number, maxByteCount: number): Promise<Uint8Array>;
  /** The file appears under `name` only if `writeParts` resolves. */
  writeFile(
    name: string,
    writeParts: (appendBytes: (bytes: Uint8Array) => void) => Promise<void>,
  ): Promise<void>;
  moveFile(sourceUri: string, name: string): Promise<void>;
  /** Does nothing when the file is absent. */
  removeFile(name: string): Promise<void>;
  clear(): Promise<void>;
}

interface EncodedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoProcessor {
  /** Writes an upright JPEG without metadata, whose long side is at most `maxSidePx`. */
  encodePhoto(uri: string, maxSidePx: number): Promise<EncodedPhoto>;
  /** Resolves to a BlurHash of 4 by 3 components. */
  createPlaceholder(uri: string): Promise<string | null>;
}

export interface VideoTranscoder {
  /** Resolves to the URI of an H.264 MP4 of at most 720p, without metadata. */
  transcode(uri: string, onProgress: (fraction: number) => void): Promise<string>;
}

export type PickedMedia =
  | { kind: "photo"; uri: string; byteCount: number }
  | { kind: "video"; uri: string; byteCount: number; durationSec: number };

export type PickOptions =
  | { source: "library"; maxCount: number; allowsVideo: boolean }
  | { source: "camera" | "videoCamera" };

export interface MediaPicker {
  /** Resolves to an empty list when cancelled. Rejects with the reason `cameraDenied`. */
  pick(options: PickOptions): Promise<PickedMedia[]>;
}

export interface MediaServices {
  store: MediaStore;
  /** Files that wait for upload. The system never removes them. */
  stagingDirectory: MediaDirectory;
  /** Decrypted downloads. The system may remove them. */
  cacheDirectory: MediaDirectory;
  photoProcessor: PhotoProcessor;
  /** Resolves to the URI of a picture of the video's first frame. */
  createVideoThumbnail(uri: string): Promise<string>;
  videoTranscoder: VideoTranscoder;
  picker: MediaPicker;
  /** Removes a copy that the picker or the thumbnailer made, if it is still there. */
  removeTemporaryFile(uri: string): Promise<void>;
}
