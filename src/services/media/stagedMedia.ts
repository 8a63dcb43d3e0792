import nacl from "tweetnacl";
import { z } from "zod";
import { encodeBase64 } from "@domain/encoding";
import { MAX_PHOTO_SIDE_PX, MAX_THUMBNAIL_SIDE_PX } from "@domain/media/limits";
import {
  mediaReferenceSchema,
  type MediaMimeType,
  type Rendition,
} from "@domain/media/mediaReference";
import type { SessionServices } from "../AppServices";
import { CIPHER_KEY_BYTE_COUNT } from "../crypto/Cipher";
import { createId } from "../crypto/createId";
import { getFileName } from "./fileNames";
import type { MediaServices, PickedMedia } from "./MediaServices";

/** The part of a `Session` that staging and encryption use. */
export interface MediaContext {
  userId: string;
  services: Pick<SessionServices, "cipher" | "media">;
}

/**
 * Media that waits on this device for upload. It survives a restart, so it can be part of a draft
 * or a queued write. Its id and key are fixed here, which makes a repeated upload idempotent.
 */
export const stagedMediaSchema = mediaReferenceSchema
  .omit({ key: true, partCount: true })
  .extend({ id: z.string() });
export type StagedMedia = z.infer<typeof stagedMediaSchema>;

export interface RecordedVoice {
  kind: "voice";
  uri: string;
  mimeType: MediaMimeType;
  durationSec: number;
}

type StagedContent = Omit<StagedMedia, "id" | "decryptionKey">;

/** The key under which staged media is, or will be, uploaded. */
export function getMediaKey(userId: string, stagedId: string): string {
  return `${userId}/${stagedId}`;
}

export function getStagedFileName(
  { id, mimeType }: Pick<StagedMedia, "id" | "mimeType">,
  rendition: Rendition,
): string {
  return getFileName(id, mimeType, rendition);
}

/** A video is staged as it was picked, and transcoded when its upload starts. */
export function getSourceVideoName(id: string): string {
  return `${id}.source.mp4`;
}

async function stageThumbnail(media: MediaServices, id: string, pictureUri: string) {
  const { uri, ...size } = await media.photoProcessor.encodePhoto(
    pictureUri,
    MAX_THUMBNAIL_SIDE_PX,
  );
  const placeholder = await media.photoProcessor.createPlaceholder(uri);
  await media.stagingDirectory.moveFile(uri, getFileName(id, "image/jpeg", "thumbnail"));
  return { ...size, placeholder };
}

async function stageContent(
  media: MediaServices,
  id: string,
  source: PickedMedia | RecordedVoice,
): Promise<StagedContent> {
  switch (source.kind) {
    case "photo": {
      const mimeType = "image/jpeg";
      const { uri, ...size } = await media.photoProcessor.encodePhoto(
        source.uri,
        MAX_PHOTO_SIDE_PX,
      );
      const { placeholder } = await stageThumbnail(media, id, uri);
      await media.stagingDirectory.moveFile(uri, getFileName(id, mimeType, "full"));
      return { kind: "photo", mimeType, ...size, placeholder, durationSec: null };
    }
    case "video": {
      const frameUri = await media.createVideoThumbnail(source.uri);
      const poster = await stageThumbnail(media, id, frameUri);
      await media.removeTemporaryFile(frameUri);
      await media.stagingDirectory.moveFile(source.uri, getSourceVideoName(id));
      return { kind: "video", mimeType: "video/mp4", ...poster, durationSec: source.durationSec };
    }
    case "voice": {
      const { uri, ...fields } = source;
      await media.stagingDirectory.moveFile(uri, getFileName(id, source.mimeType, "full"));
      return { ...fields, width: 0, height: 0, placeholder: null };
    }
  }
}

/** Re-encodes a photo, or takes over the file of a video or voice note. */
export async function stageMedia(
  { services }: MediaContext,
  source: PickedMedia | RecordedVoice,
): Promise<StagedMedia> {
  const id = createId();
  return stagedMediaSchema.parse({
    ...(await stageContent(services.media, id, source)),
    id,
    decryptionKey: encodeBase64(nacl.randomBytes(CIPHER_KEY_BYTE_COUNT)),
  });
}

/** Resolves to null after `discardStagedMedia`, and for the full rendition of an untranscoded video. */
export async function findStagedUri(
  { services }: MediaContext,
  staged: StagedMedia,
  rendition: Rendition = "full",
): Promise<string | null> {
  const file = await services.media.stagingDirectory.findFile(getStagedFileName(staged, rendition));
  return file?.uri ?? null;
}

/** Call this when the media is sent or the user drops it. It can be repeated. */
export async function discardStagedMedia(
  { services }: MediaContext,
  staged: StagedMedia,
): Promise<void> {
  const names = [
    getStagedFileName(staged, "full"),
    getStagedFileName(staged, "thumbnail"),
    getSourceVideoName(staged.id),
  ];
  await Promise.all(names.map((name) => services.media.stagingDirectory.removeFile(name)));
}
