/** AES-256-GCM outside the JS thread. Sealed bytes are a 12-byte IV, the ciphertext and a 16-byte tag. */
export interface Cipher {
  encrypt(key: Uint8Array, plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `sealed` or `additionalData` was altered. */
  decrypt(key: Uint8Array, sealed: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export const CIPHER_KEY_BYTE_COUNT = 32;
