import nacl from "tweetnacl";
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from "@domain/encoding";
import { CIPHER_KEY_BYTE_COUNT, type Cipher } from "../crypto/Cipher";

const STORAGE_KEY_NAME = "storageKey";

interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The platform's keychain or keystore, for small secrets that stay on this device. */
export type SecureStore = KeyValueStore;

/** The part of AsyncStorage that the app uses. */
export interface PlainStorage extends KeyValueStore {
  clear(): Promise<void>;
}

/** `clear` also destroys the key, so bytes that remain on the disk are unreadable. */
export type EncryptedStorage = PlainStorage;

/** Encrypts each value under a key that is held in `secureStore`. An unreadable value reads as null. */
export function createEncryptedStorage(
  plainStorage: PlainStorage,
  secureStore: SecureStore,
  cipher: Cipher,
): EncryptedStorage {
  let keyPromise: Promise<Uint8Array> | undefined;

  async function loadOrCreateKey(): Promise<Uint8Array> {
    const storedKey = await secureStore.getItem(STORAGE_KEY_NAME);
    if (storedKey) return decodeBase64(storedKey);
    const key = nacl.randomBytes(CIPHER_KEY_BYTE_COUNT);
    await secureStore.setItem(STORAGE_KEY_NAME, encodeBase64(key));
    return key;
  }

  function getKey(): Promise<Uint8Array> {
    keyPromise ??= loadOrCreateKey();
    return keyPromise;
  }

  return {
    async getItem(name) {
      const [key, sealed] = await Promise.all([getKey(), plainStorage.getItem(name)]);
      if (sealed === null) return null;
      try {
        return decodeUtf8(await cipher.decrypt(key, decodeBase64(sealed), encodeUtf8(name)));
      } catch {
        // The value was written under another key, for example before a restore from backup.
        return null;
      }
    },
    async setItem(name, value) {
      const sealed = await cipher.encrypt(await getKey(), encodeUtf8(value), encodeUtf8(name));
      await plainStorage.setItem(name, encodeBase64(sealed));
    },
    removeItem: (name) => plainStorage.removeItem(name),
    async clear() {
      await secureStore.removeItem(STORAGE_KEY_NAME);
      keyPromise = undefined;
      await plainStorage.clear();
    },
  };
}
