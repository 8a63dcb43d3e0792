import { getRandomValues } from "expo-crypto";
import nacl from "tweetnacl";

/**
 * Gives tweetnacl the platform's random generator, which it cannot find on Hermes. This uses
 * `getRandomValues` because `getRandomBytes` can fall back to `Math.random` in development builds.
 */
export function seedRandom(): void {
  nacl.setPRNG((output, byteCount) => output.set(getRandomValues(new Uint8Array(byteCount))));
}
