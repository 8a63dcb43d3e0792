import { Timestamp, type Transaction } from "firebase-admin/firestore";
import { accountSchema, isSuspended, type Account } from "@domain/accounts/account";
import { deleteAccountContract } from "@domain/accounts/callables";
import { parseDocument } from "@domain/documents";
import { HOUR_MS } from "@domain/time";
import { markDeviceRevoked } from "../auth/devices";
import { getRetainedSuspensionReference } from "../auth/emailAddresses";
import { getSignInCodeReference } from "../auth/signInCodes";
import { createAccountCallable } from "../core/callables";
import { firestore } from "../core/firebase";

/** Lets uploads, triggers and sign-in tokens that were under way end before the purge starts. */
export const PURGE_DELAY_MS = HOUR_MS;

function retainSuspension(transaction: Transaction, emailHash: string, account: Account): void {
  const { suspendedUntil, suspensionReason } = account;
  transaction.set(getRetainedSuspensionReference(emailHash), {
    suspensionReason,
    expiresAt: suspendedUntil === null ? null : Timestamp.fromMillis(suspendedUntil),
  });
}

/** Revokes every device, hides the user, frees the address and the handle, and schedules the purge. */
async function closeAccount(transaction: Transaction, userId: string, now: number): Promise<void> {
  const accountReference = firestore.doc(`accounts/${userId}`);
  const account = parseDocument(accountSchema, await transaction.get(accountReference));
  if (account.status === "deleted") return;
  const user = await transaction.get(firestore.doc(`users/${userId}`));
  const addresses = await transaction.get(
    firestore.collection("emailAddresses").where("userId", "==", userId),
  );

  for (const deviceId of account.activeDeviceIds) markDeviceRevoked(transaction, deviceId);
  for (const { id: emailHash, ref } of addresses.docs) {
    transaction.delete(ref).delete(getSignInCodeReference(emailHash));
    if (isSuspended(account, now)) retainSuspension(transaction, emailHash, account);
  }
  if (user.exists) {
    transaction.delete(user.ref).delete(firestore.doc(`handles/${user.get("handle")}`));
  }
  transaction.update(accountReference, { status: "deleted", activeDeviceIds: [] });
  transaction.create(firestore.doc(`accountDeletions/${userId}`), {
    universityId: account.universityId,
    purgeAt: Timestamp.fromMillis(now + PURGE_DELAY_MS),
    completedSteps: [],
  });
}

export const deleteAccount = createAccountCallable(
  deleteAccountContract,
  async (_input, { account, now }) => {
    await firestore.runTransaction((transaction) => closeAccount(transaction, account.id, now));
    return null;
  },
  { allowsSuspended: true },
);
