import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import type { Cipher } from "./Cipher";

export const expoCipher: Cipher = {
  async encrypt(key, plaintext, additionalData) {
    const sealed = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealed.combined();
  },
  async decrypt(key, sealed, additionalData) {
    const sealedData = AESSealedData.fromCombined(sealed);
    const output = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), {
      additionalData,
    });
    // Android returns its whole output buffer, which older versions make one tag too long.
    return output.subarray(0, sealed.length - sealedData.ivSize - sealedData.tagSize);
  },
};
