import { removeOwnMediaContract, signMediaUploadContract } from "@domain/media/callables";
import { callFunction } from "../firebase/callFunction";
import type { FirebaseClients } from "../firebase/clients";
import type { MediaStore } from "./MediaServices";
import { uploadObject } from "./transferObject";

/**
 * Uploads to URLs that a Function signs. Downloads from `downloadUrl` need no signature: the keys
 * are random and the objects are ciphertext.
 */
export function createHttpMediaStore(firebase: FirebaseClients, downloadUrl: string): MediaStore {
  const baseUrl = downloadUrl.replace(/\/*$/, "/");
  return {
    async upload(encryptedBytes, key, onProgress) {
      const signedUpload = await callFunction(firebase, signMediaUploadContract, {
        objectKey: key,
        byteCount: encryptedBytes.length,
      });
      await uploadObject(baseUrl, signedUpload, encryptedBytes);
      // fetch reports no upload progress, so a file advances one part at a time.
      onProgress(1);
    },
    getUrl: async (key) => baseUrl + key,
    async remove(key) {
      await callFunction(firebase, removeOwnMediaContract, { key });
    },
  };
}
