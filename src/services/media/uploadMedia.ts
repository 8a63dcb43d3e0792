import type { MediaReference } from "@domain/media/mediaReference";
import type { Session } from "../session/session";
import { cacheMedia } from "./downloadMedia";
import { encryptAndUpload, readStagedPart } from "./encryptAndUpload";
import { listRenditions } from "./partEncryption";
import type { StagedMedia } from "./stagedMedia";

/**
 * Encrypts and uploads `staged`. Repeating it gives the same reference and stores nothing twice.
 * The staged files stay until `discardStagedMedia`.
 */
export async function uploadMedia(
  session: Session,
  staged: StagedMedia,
  onProgress?: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<MediaReference> {
  const reference = await encryptAndUpload(session, staged, onProgress, signal);
  // This only spares the sender a download, so a full disk must not fail the upload.
  await Promise.allSettled(
    listRenditions(staged).map((rendition) =>
      cacheMedia(session, reference, rendition, (part) =>
        readStagedPart(session.services.media, staged, rendition, part),
      ),
    ),
  );
  return reference;
}

/** Removes the user's own upload from the store, unless an open report holds it. */
export function removeUploadedMedia(session: Session, reference: MediaReference): Promise<void> {
  return session.services.media.store.remove(reference.key);
}
