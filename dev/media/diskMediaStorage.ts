import { createHmac } from "node:crypto";
import { z } from "zod";
import { SECOND_MS } from "@domain/time";
import {
  UPLOAD_HEADERS,
  UPLOAD_URL_LIFETIME_SEC,
  type MediaStorage,
} from "../../functions/src/media/MediaStorage";
import type { BackendAddress } from "../ports";
import { getMediaUrl } from "./mediaUrl";

/** Shared by the Functions and the disk store, as a bucket's access key is. */
export const STORAGE_SECRET = "development-storage-secret";

export function createUploadSignature(objectKey: string, byteCount: number, expiresAt: number) {
  return createHmac("sha256", STORAGE_SECRET)
    .update(`${objectKey}\n${byteCount}\n${expiresAt}`)
    .digest("hex");
}

/** The Functions' side of `createMediaRouter`. */
export function createDiskMediaStorage(address: BackendAddress): MediaStorage {
  async function sendRequest(method: "GET" | "DELETE", path: string): Promise<Response> {
    const headers = { authorization: STORAGE_SECRET };
    const response = await fetch(getMediaUrl(address) + path, { method, headers });
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}`);
    return response;
  }

  return {
    async signUpload(objectKey, byteCount) {
      const expiresAt = Date.now() + UPLOAD_URL_LIFETIME_SEC * SECOND_MS;
      const signature = createUploadSignature(objectKey, byteCount, expiresAt);
      // Relative, because a phone reaches this computer under another host than the Functions do.
      const url = `${objectKey}?expiresAt=${expiresAt}&signature=${signature}`;
      return { url, headers: UPLOAD_HEADERS };
    },
    async listObjects(prefix) {
      const response = await sendRequest("GET", `?${new URLSearchParams({ prefix })}`);
      return z.array(z.string()).parse(await response.json());
    },
    async removeObjects(objectKeys) {
      await Promise.all(objectKeys.map((objectKey) => sendRequest("DELETE", objectKey)));
    },
  };
}
