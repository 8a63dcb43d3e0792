import { Failure } from "@domain/failure";
import type { MediaDirectory } from "./MediaServices";

type WriteParts = Parameters<MediaDirectory["writeFile"]>[1];

/** Files of bounded total size. The least recently used go first. */
interface FileCache {
  /** The URI of a file that `getOrWrite` has already resolved in this run. */
  getCachedUri(name: string): string | undefined;
  /** Resolves to the file's URI. Calls for one name share one write. */
  getOrWrite(name: string, writeParts: WriteParts): Promise<string>;
  remove(name: string): Promise<void>;
  /** Removes every file, and refuses writes from now on, also those in progress. */
  erase(): Promise<void>;
}

export function openFileCache(directory: MediaDirectory, maxByteCount: number): FileCache {
  /** Least recently used first. */
  const entries = new Map<string, { byteCount: number; uri?: string }>();
  const pendingUris = new Map<string, Promise<string>>();
  let entriesLoaded: Promise<void> | undefined;
  let isErased = false;

  async function loadEntries(): Promise<void> {
    for (const { name, byteCount } of await directory.listFiles()) entries.set(name, { byteCount });
  }

  async function removeEntry(name: string): Promise<void> {
    entries.delete(name);
    await directory.removeFile(name);
  }

  async function evictOthers(keptName: string): Promise<void> {
    let totalByteCount = [...entries.values()].reduce((sum, entry) => sum + entry.byteCount, 0);
    for (const [name, { byteCount }] of entries) {
      if (totalByteCount <= maxByteCount || name === keptName) return;
      totalByteCount -= byteCount;
      await removeEntry(name);
    }
  }

  function checkNotErased(): void {
    if (isErased) throw new Failure("signedOut", "the file cache was erased");
  }

  async function writeEntry(name: string, writeParts: WriteParts) {
    checkNotErased();
    await directory.writeFile(name, async (appendBytes) => {
      await writeParts(appendBytes);
      checkNotErased();
    });
    return directory.findFile(name);
  }

  async function resolveUri(name: string, writeParts: WriteParts): Promise<string> {
    await (entriesLoaded ??= loadEntries());
    const file = (await directory.findFile(name)) ?? (await writeEntry(name, writeParts));
    if (!file) throw new Failure("unknown", `cache file ${name} vanished after it was written`);
    entries.delete(name);
    entries.set(name, file);
    await evictOthers(name);
    return file.uri;
  }

  return {
    getCachedUri: (name) => entries.get(name)?.uri,
    getOrWrite(name, writeParts) {
      const pendingUri =
        pendingUris.get(name) ??
        resolveUri(name, writeParts).finally(() => pendingUris.delete(name));
      pendingUris.set(name, pendingUri);
      return pendingUri;
    },
    remove: removeEntry,
    async erase() {
      isErased = true;
      entries.clear();
      await directory.clear();
    },
  };
}
