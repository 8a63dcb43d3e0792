import type { SignedUpload } from "@domain/media/callables";

export const UPLOAD_URL_LIFETIME_SEC = 300;

/**
 * Signed into every upload. The type keeps the bucket from serving a web page, and the precondition
 * makes objects immutable, so that reported media cannot be replaced.
 */
export const UPLOAD_HEADERS = { "content-type": "application/octet-stream", "if-none-match": "*" };

/** The server's access to the object storage behind the app's `MediaStore`. */
export interface MediaStorage {
  /** Authorises one PUT of exactly `byteCount` bytes to `objectKey`, for a few minutes. */
  signUpload(objectKey: string, byteCount: number): Promise<SignedUpload>;
  listObjects(prefix: string): Promise<string[]>;
  /** Ignores keys that do not exist. */
  removeObjects(objectKeys: string[]): Promise<void>;
}
