import nacl from "tweetnacl";
import { decodeBase64 } from "@domain/encoding";
import type { DeviceKeyring } from "./envelope";

export interface Keyring extends DeviceKeyring {
  /** Shared keys by the other device's public key, oldest first. */
  sharedKeys: Map<string, Uint8Array>;
  /** Computes the missing shared keys, one in each task. Resolves to how many were missing. */
  prepareSharedKeys(publicKeys: string[]): Promise<number>;
}

/** Lets input and rendering run before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** A key agreement takes about 20 ms on Hermes, so each one is computed once. */
export function createKeyring(device: {
  deviceId: string;
  publicKey: string;
  secretKey: Uint8Array;
}): Keyring {
  const sharedKeys = new Map<string, Uint8Array>();

  function getSharedKey(publicKey: string): Uint8Array {
    const sharedKey =
      sharedKeys.get(publicKey) ?? nacl.box.before(decodeBase64(publicKey), device.secretKey);
    sharedKeys.set(publicKey, sharedKey);
    return sharedKey;
  }

  return {
    deviceId: device.deviceId,
    publicKey: device.publicKey,
    sharedKeys,
    getSharedKey,
    async prepareSharedKeys(publicKeys) {
      let computedCount = 0;
      for (const publicKey of publicKeys) {
        if (sharedKeys.has(publicKey)) continue;
        getSharedKey(publicKey);
        computedCount += 1;
        await yieldToEventLoop();
      }
      return computedCount;
    },
  };
}
