import { signInWithCustomToken } from "firebase/auth";
import nacl from "tweetnacl";
import { encodeBase64, encodeUtf8 } from "@domain/encoding";
import type { SessionServices } from "@/services/AppServices";
import { saveIdentity, type Identity } from "@/services/session/identity";

interface TestDevice {
  userId: string;
  universityId: string;
  email: string;
  deviceId: string;
  linkedAt: number;
}

/** The key pair follows from `deviceId`, so the seed and a test login arrive at the same one. */
export function createTestIdentity(device: TestDevice): Identity {
  const seed = nacl.hash(encodeUtf8(device.deviceId)).slice(0, nacl.box.secretKeyLength);
  const { publicKey, secretKey } = nacl.box.keyPair.fromSecretKey(seed);
  return { ...device, publicKey: encodeBase64(publicKey), secretKey };
}

/** Leaves `services` as a sign-in would. Only the Auth emulator accepts this unsigned token. */
export async function storeTestLogin(services: SessionServices, identity: Identity): Promise<void> {
  const token = JSON.stringify({ uid: identity.userId, claims: { deviceId: identity.deviceId } });
  await signInWithCustomToken(services.firebase.auth, token);
  await saveIdentity(services, identity);
}
