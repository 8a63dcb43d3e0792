import { z } from "zod";
import { decryptContent } from "@domain/chats/contentCipher";
import type { Envelope } from "@domain/chats/message";
import { decodeBase64, encodeBase64 } from "@domain/encoding";
import { defineSessionSingleton, type Session } from "../session/session";
import { createEnvelope, unwrapContentKey, type Recipients } from "./envelope";
import { createKeyring, type Keyring } from "./keyring";

const CACHE_KEY = "sharedKeys";
const MAX_STORED_KEY_COUNT = 3000;

const storedKeysSchema = z.array(z.tuple([z.string(), z.string()]));

const loadKeyring = defineSessionSingleton(async (session) => {
  const keyring = createKeyring(session);
  const storedKeys = (await session.cache.read(CACHE_KEY, storedKeysSchema)) ?? [];
  for (const [publicKey, sharedKey] of storedKeys) {
    keyring.sharedKeys.set(publicKey, decodeBase64(sharedKey));
  }
  return keyring;
});

/** Resolves to the session's keyring once it holds a shared key for each of `devices`. */
export async function prepareKeyring(
  session: Session,
  devices: { publicKey: string }[],
): Promise<Keyring> {
  const keyring = await loadKeyring(session);
  const computedCount = await keyring.prepareSharedKeys(devices.map(({ publicKey }) => publicKey));
  if (computedCount > 0) {
    const storedKeys = [...keyring.sharedKeys]
      .slice(-MAX_STORED_KEY_COUNT)
      .map(([publicKey, sharedKey]) => [publicKey, encodeBase64(sharedKey)]);
    void session.cache.writeEvictable(CACHE_KEY, storedKeys);
  }
  return keyring;
}

/** Encrypts `plaintext` for `recipients`. It opens only with the same `context`, such as its path. */
export async function sealForDevices(
  session: Session,
  context: string,
  plaintext: Uint8Array,
  recipients: Recipients,
): Promise<Envelope> {
  const keyring = await prepareKeyring(session, Object.values(recipients));
  return createEnvelope(keyring, context, plaintext, recipients);
}

/** Resolves to null in the same cases as `openSealed`. */
export async function openContentKey(
  session: Session,
  context: string,
  envelope: Envelope,
): Promise<Uint8Array | null> {
  const keyring = await prepareKeyring(session, [{ publicKey: envelope.senderPublicKey }]);
  return unwrapContentKey(keyring, context, envelope);
}

/** Resolves to null when `envelope` was altered, has another `context` or is not for this device. */
export async function openSealed(
  session: Session,
  context: string,
  envelope: Envelope,
): Promise<Uint8Array | null> {
  const contentKey = await openContentKey(session, context, envelope);
  return contentKey && decryptContent(envelope.ciphertext, contentKey);
}
