import { Failure } from "@domain/failure";
import type { SignedUpload } from "@domain/media/callables";
import { MINUTE_MS } from "@domain/time";

/** Enough for one part at 140 kbit/s. */
const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;
const NOT_FOUND = 404;
const PRECONDITION_FAILED = 412;

async function sendRequest(url: string, init: RequestInit) {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), TRANSFER_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: abortController.signal });
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { isOk: response.ok, status: response.status, bytes };
  } catch (error) {
    throw new Failure("offline", `${init.method} did not complete: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

export async function downloadObject(url: string): Promise<Uint8Array> {
  const { isOk, status, bytes } = await sendRequest(url, { method: "GET" });
  if (isOk) return bytes;
  throw new Failure(status === NOT_FOUND ? "notFound" : "unavailable", `GET returned ${status}`);
}

export async function uploadObject(
  baseUrl: string,
  { url, headers }: SignedUpload,
  bytes: Uint8Array,
): Promise<void> {
  const { isOk, status } = await sendRequest(new URL(url, baseUrl).href, {
    method: "PUT",
    headers,
    // fetch's types exclude views of a SharedArrayBuffer, which no Cipher returns.
    body: bytes as Uint8Array<ArrayBuffer>,
  });
  // The precondition fails when an earlier attempt stored the object and its reply was lost.
  if (isOk || status === PRECONDITION_FAILED) return;
  throw new Failure("unavailable", `PUT returned ${status}`);
}
