import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";

const DATA_URI_PREFIX = "data:application/octet-stream;base64,";

/** Node's stand-ins pass files around as data URIs, so they leave nothing on the disk. */
export function createDataUri(bytes: Uint8Array): string {
  return DATA_URI_PREFIX + Buffer.from(bytes).toString("base64");
}

/** Reads a base64 data URI, a file URI or a path. */
export async function readUri(uri: string): Promise<Buffer<ArrayBuffer>> {
  if (uri.startsWith("data:")) return Buffer.from(uri.slice(uri.indexOf(",") + 1), "base64");
  return readFile(uri.startsWith("file:") ? fileURLToPath(uri) : uri);
}
