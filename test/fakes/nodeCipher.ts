import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import type { Cipher } from "@/services/crypto/Cipher";

const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** The same byte layout as expo-crypto's combined form. */
export const nodeCipher: Cipher = {
  async encrypt(key, plaintext, additionalData) {
    const iv = randomBytes(IV_BYTE_COUNT);
    const cipher = createCipheriv("aes-256-gcm", key, iv).setAAD(additionalData);
    return new Uint8Array(
      Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
    );
  },
  async decrypt(key, sealed, additionalData) {
    const decipher = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, IV_BYTE_COUNT))
      .setAAD(additionalData)
      .setAuthTag(sealed.subarray(-TAG_BYTE_COUNT));
    const ciphertext = sealed.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};
