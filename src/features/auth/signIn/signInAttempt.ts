import { signInWithCustomToken } from "firebase/auth";
import nacl from "tweetnacl";
import type { Device } from "@domain/accounts/device";
import {
  registerDeviceContract,
  verifyCodeContract,
  type SignInGrant,
} from "@domain/auth/callables";
import { encodeBase64 } from "@domain/encoding";
import type { SessionServices } from "@/services/AppServices";
import { callFunction } from "@/services/firebase/callFunction";
import { getFailureReason } from "@/services/firebase/failureReason";
import { eraseDeviceData, type Identity } from "@/services/session/identity";
import { findUnrevokedDeviceId, removeUnrevokedDeviceId } from "@/services/session/unrevokedDevice";
import { requireOnboarding } from "../onboarding/onboardingProgress";

type SignInResult =
  { status: "linked"; identity: Identity } | { status: "limitReached"; devices: Device[] };

interface SignInAttempt {
  /** A code works once, so a later call reuses the accepted one and only repeats the linking. */
  submit(code: string, replacedDeviceId: string | null): Promise<SignInResult>;
}

/** One sign-in of `email` on this device, with a new key pair. */
export function createSignInAttempt(
  services: SessionServices,
  email: string,
  deviceName: string,
): SignInAttempt {
  const { firebase } = services;
  const { secretKey, publicKey: publicKeyBytes } = nacl.box.keyPair();
  const publicKey = encodeBase64(publicKeyBytes);
  let acceptedGrant: SignInGrant | undefined;

  async function linkDevice(
    { token, needsOnboarding, ...ids }: SignInGrant,
    replacedDeviceId: string | null,
  ): Promise<SignInResult> {
    // An interrupted sign-out can leave another user's cache and queue behind.
    await eraseDeviceData(services);
    await signInWithCustomToken(firebase.auth, token);
    const input = {
      publicKey,
      name: deviceName,
      replacedDeviceId: replacedDeviceId ?? (await findUnrevokedDeviceId(services, ids.userId)),
    };
    const result = await callFunction(firebase, registerDeviceContract, input);
    if (result.status === "limitReached") return result;

    await removeUnrevokedDeviceId(services, ids.userId);
    if (needsOnboarding) await requireOnboarding(services.storage);
    const identity = { ...ids, email, publicKey, secretKey, linkedAt: result.linkedAt };
    return { status: "linked", identity };
  }

  return {
    async submit(code, replacedDeviceId) {
      acceptedGrant ??= await callFunction(firebase, verifyCodeContract, { email, code });
      try {
        return await linkDevice(acceptedGrant, replacedDeviceId);
      } catch (error) {
        if (getFailureReason(error) !== "offline") acceptedGrant = undefined;
        throw error;
      }
    },
  };
}
