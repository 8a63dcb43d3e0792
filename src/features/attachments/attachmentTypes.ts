import type { MediaReference } from "@domain/media/mediaReference";
import type { StagedMedia } from "@/services/media/stagedMedia";

type OutgoingAttachment =
  | { kind: "photo" | "video"; staged: StagedMedia }
  | { kind: "voice"; staged: StagedMedia; waveform: number[] };

/** Queues the attachment as a message. Once it resolves, the queue owns the staged file. */
export type AttachHandler = (attachment: OutgoingAttachment) => Promise<unknown>;

/** Uploaded media, or media that still waits on this device. */
export type AttachmentSource = { media: MediaReference } | { staged: StagedMedia };

export function getSourceMedia(source: AttachmentSource): MediaReference | StagedMedia {
  return "media" in source ? source.media : source.staged;
}
