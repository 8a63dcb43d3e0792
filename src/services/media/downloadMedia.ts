import { MEGABYTE } from "@domain/media/limits";
import type { MediaReference, Rendition } from "@domain/media/mediaReference";
import { defineSessionSingleton, type Session } from "../session/session";
import { openFileCache } from "./fileCache";
import { getFileName } from "./fileNames";
import { decryptPart, listParts, type MediaPart } from "./partEncryption";
import { downloadObject } from "./transferObject";

const MAX_CACHE_BYTE_COUNT = 250 * MEGABYTE;

const getFileCache = defineSessionSingleton((session) =>
  openFileCache(session.services.media.cacheDirectory, MAX_CACHE_BYTE_COUNT),
);

/** Arranges for this session's decrypted and staged files to be erased when it signs out. */
export function eraseMediaAtSignOut(session: Session): void {
  session.onSignOut(() => getFileCache(session).erase());
  session.onSignOut(() => session.services.media.stagingDirectory.clear());
}

/** Holds part of the decryption key, so a reference without that key cannot show a cached file. */
export function getCacheName(reference: MediaReference, rendition: Rendition): string {
  const id = `${reference.key}-${reference.decryptionKey.slice(0, 12)}`.replace(/[+/]/g, "_");
  return getFileName(id, reference.mimeType, rendition);
}

/** Resolves to the URI of the cached rendition, which is first filled from `readPart` if absent. */
export function cacheMedia(
  session: Session,
  reference: MediaReference,
  rendition: Rendition,
  readPart: (part: MediaPart) => Promise<Uint8Array>,
): Promise<string> {
  return getFileCache(session).getOrWrite(getCacheName(reference, rendition), async (append) => {
    for (const part of listParts(reference, rendition)) append(await readPart(part));
  });
}

/** Resolves to the URI of a decrypted local file. It makes one attempt to download it. */
export function getMediaUri(
  session: Session,
  reference: MediaReference,
  rendition: Rendition = "full",
): Promise<string> {
  const { cipher, media } = session.services;
  return cacheMedia(session, reference, rendition, async (part) =>
    decryptPart(cipher, part, await downloadObject(await media.store.getUrl(part.objectKey))),
  );
}

/** The URI that `getMediaUri` has already resolved, for showing it in the first render. */
export function getCachedMediaUri(
  session: Session,
  reference: MediaReference,
  rendition: Rendition,
) {
  return getFileCache(session).getCachedUri(getCacheName(reference, rendition));
}

/** Drops a cached file that could not be shown, so that the next attempt downloads it. */
export function evictMedia(session: Session, reference: MediaReference, rendition: Rendition) {
  return getFileCache(session).remove(getCacheName(reference, rendition));
}

/** The whole decrypted file in memory: for voice notes, never for videos. */
export async function readMediaBytes(
  session: Session,
  reference: MediaReference,
): Promise<Uint8Array> {
  await getMediaUri(session, reference);
  const name = getCacheName(reference, "full");
  return session.services.media.cacheDirectory.readBytes(name, 0, Number.POSITIVE_INFINITY);
}

/** Starts a download ahead of need. A failure is left to the component that later shows the media. */
export function prefetchMedia(
  session: Session,
  reference: MediaReference,
  rendition: Rendition = "full",
): void {
  getMediaUri(session, reference, rendition).catch(() => {});
}
