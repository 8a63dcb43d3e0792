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
    return aesDecryptAsync(AESSealedData.fromCombined(sealed), await AESEncryptionKey.import(key), {
      additionalData,
    });
  },
};
