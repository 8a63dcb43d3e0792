import { createHash } from "node:crypto";
import { firestore } from "../core/firebase";

// Firestore, not Firebase Auth, maps an address to its account: a client can change or delete its
// own Auth user, and could then take over another address or escape a suspension.

/** Unkeyed, so that replacing `signInSecret` separates no account from its address. */
export function hashEmail(email: string): string {
  return createHash("sha256").update(email).digest("hex");
}

/** `emailAddresses/{emailHash}`: `userId` and `email`. `email` must be canonical (`emailSchema`). */
export function getEmailAddressReference(email: string) {
  return firestore.doc(`emailAddresses/${hashEmail(email)}`);
}

/** `retainedSuspensions/{emailHash}`: the suspension of a deleted account, for the next sign-up. */
export function getRetainedSuspensionReference(emailHash: string) {
  return firestore.doc(`retainedSuspensions/${emailHash}`);
}
