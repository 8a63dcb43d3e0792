import { z } from "zod";
import { decodeBase64, encodeBase64 } from "@domain/encoding";
import type { SessionServices } from "../AppServices";

const IDENTITY_KEY = "v1:identity";
const SECRET_KEY_NAME = "deviceSecretKey";

const storedIdentitySchema = z.object({
  userId: z.string(),
  universityId: z.string(),
  email: z.string(),
  deviceId: z.string(),
  /** Base64. */
  publicKey: z.string(),
  /** The server's time when this device was linked. It can read no earlier message. */
  linkedAt: z.number(),
});

/** Who is signed in on this device. It opens a session with no network request. */
export type Identity = z.infer<typeof storedIdentitySchema> & { secretKey: Uint8Array };

export async function saveIdentity(
  { storage, secureStore }: SessionServices,
  { secretKey, ...storedIdentity }: Identity,
): Promise<void> {
  await secureStore.setItem(SECRET_KEY_NAME, encodeBase64(secretKey));
  await storage.setItem(IDENTITY_KEY, JSON.stringify(storedIdentity));
}

/** Returns null unless both parts exist. iOS keeps the secure store after an uninstall. */
export async function loadIdentity({
  storage,
  secureStore,
}: SessionServices): Promise<Identity | null> {
  const [json, secretKey] = await Promise.all([
    storage.getItem(IDENTITY_KEY),
    secureStore.getItem(SECRET_KEY_NAME),
  ]);
  if (json === null || secretKey === null) return null;
  return { ...storedIdentitySchema.parse(JSON.parse(json)), secretKey: decodeBase64(secretKey) };
}

/** Erases the device key, the identity, the cache and the write queue. */
export async function eraseDeviceData({ storage, secureStore }: SessionServices): Promise<void> {
  await secureStore.removeItem(SECRET_KEY_NAME);
  await storage.clear();
}
