import type { MediaDirectory } from "@/services/media/MediaServices";

/** Where a `MediaDirectory` stand-in keeps its files. A `Map` is one. */
export interface BlobStore {
  keys(): Iterable<string> | Promise<string[]>;
  get(name: string): Blob | undefined | Promise<Blob | undefined>;
  set(name: string, blob: Blob): unknown;
  delete(name: string): unknown;
}

interface UriScheme {
  createUri(blob: Blob): string | Promise<string>;
  readUri(uri: string): Promise<Blob>;
}

/** A directory for the browser and for Node. `moveFile` leaves its source in place. */
export function createBlobDirectory(store: BlobStore, scheme: UriScheme): MediaDirectory {
  const uris = new Map<string, string>();

  async function getBlob(name: string): Promise<Blob> {
    const blob = await store.get(name);
    if (!blob) throw new Error(`file ${name} does not exist`);
    return blob;
  }

  async function removeFile(name: string): Promise<void> {
    uris.delete(name);
    await store.delete(name);
  }

  return {
    async listFiles() {
      const names = [...(await store.keys())];
      return Promise.all(
        names.map(async (name) => ({ name, byteCount: (await store.get(name))?.size ?? 0 })),
      );
    },
    async findFile(name) {
      const blob = await store.get(name);
      if (!blob) return null;
      const uri = uris.get(name) ?? (await scheme.createUri(blob));
      uris.set(name, uri);
      return { name, uri, byteCount: blob.size };
    },
    async readBytes(name, offset, maxByteCount) {
      const blob = await getBlob(name);
      const end = Math.min(offset + maxByteCount, blob.size);
      return new Uint8Array(await blob.slice(offset, end).arrayBuffer());
    },
    async writeFile(name, writeParts) {
      const parts: BlobPart[] = [];
      await writeParts((bytes) => parts.push(bytes.slice()));
      await store.set(name, new Blob(parts));
    },
    async moveFile(sourceUri, name) {
      await store.set(name, await scheme.readUri(sourceUri));
    },
    removeFile,
    async clear() {
      await Promise.all([...(await store.keys())].map(removeFile));
    },
  };
}
