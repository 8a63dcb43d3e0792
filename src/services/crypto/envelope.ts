import nacl from "tweetnacl";
import { decodeUntrustedBase64, encryptContent } from "@domain/chats/contentCipher";
import type { Envelope } from "@domain/chats/message";
import { encodeBase64, encodeUtf8 } from "@domain/encoding";

/** This device, with the keys that it shares with other devices. */
export interface DeviceKeyring {
  deviceId: string;
  publicKey: string;
  getSharedKey(publicKey: string): Uint8Array;
}

/** Recipient devices by device id. */
export type Recipients = Record<string, { publicKey: string }>;

/**
 * Every recipient learns the content key and could encrypt other content under it. A nonce that is
 * derived from the ciphertext makes the wrapped keys useless for any other content or context.
 */
function deriveWrappingNonce(context: string, senderDeviceId: string, ciphertext: string) {
  const digest = nacl.hash(encodeUtf8(JSON.stringify([context, senderDeviceId, ciphertext])));
  return digest.subarray(0, nacl.box.nonceLength);
}

/** Encrypts `plaintext` once, and wraps its key for each of `recipients`. */
export function createEnvelope(
  keyring: DeviceKeyring,
  context: string,
  plaintext: Uint8Array,
  recipients: Recipients,
): Envelope {
  const { contentKey, ciphertext } = encryptContent(plaintext);
  const nonce = deriveWrappingNonce(context, keyring.deviceId, ciphertext);
  const wrappedKeys = Object.entries(recipients).map(([deviceId, { publicKey }]) => [
    deviceId,
    encodeBase64(nacl.box.after(contentKey, nonce, keyring.getSharedKey(publicKey))),
  ]);
  return {
    senderDeviceId: keyring.deviceId,
    senderPublicKey: keyring.publicKey,
    ciphertext,
    wrappedKeys: Object.fromEntries(wrappedKeys),
  };
}

/** Returns null unless the envelope's sender wrapped a key for this device, content and `context`. */
export function unwrapContentKey(
  keyring: DeviceKeyring,
  context: string,
  { senderDeviceId, senderPublicKey, ciphertext, wrappedKeys }: Envelope,
): Uint8Array | null {
  const wrappedKey = decodeUntrustedBase64(wrappedKeys[keyring.deviceId] ?? "");
  if (!wrappedKey) return null;
  const nonce = deriveWrappingNonce(context, senderDeviceId, ciphertext);
  return nacl.box.open.after(wrappedKey, nonce, keyring.getSharedKey(senderPublicKey));
}
