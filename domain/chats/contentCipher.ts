import nacl from "tweetnacl";
import { decodeBase64, encodeBase64 } from "../encoding";

const { keyLength, nonceLength, overheadLength } = nacl.secretbox;
const BASE64_PATTERN = /^[A-Za-z0-9+/]*={0,2}$/;

/** Returns null for text that is not base64, which another client is free to have written. */
export function decodeUntrustedBase64(text: string): Uint8Array | null {
  return text.length % 4 === 0 && BASE64_PATTERN.test(text) ? decodeBase64(text) : null;
}

/** Encrypts `plaintext` under a new random key. */
export function encryptContent(plaintext: Uint8Array) {
  const contentKey = nacl.randomBytes(keyLength);
  const nonce = nacl.randomBytes(nonceLength);
  const bytes = new Uint8Array(nonceLength + overheadLength + plaintext.length);
  bytes.set(nonce);
  bytes.set(nacl.secretbox(plaintext, nonce, contentKey), nonceLength);
  return { contentKey, ciphertext: encodeBase64(bytes) };
}

/** Returns null when `ciphertext` is malformed, was altered or has another key. */
export function decryptContent(ciphertext: string, contentKey: Uint8Array): Uint8Array | null {
  const bytes = decodeUntrustedBase64(ciphertext);
  if (!bytes || bytes.length < nonceLength || contentKey.length !== keyLength) return null;
  return nacl.secretbox.open(
    bytes.subarray(nonceLength),
    bytes.subarray(0, nonceLength),
    contentKey,
  );
}
