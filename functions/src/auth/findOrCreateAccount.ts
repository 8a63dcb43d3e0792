import { Timestamp } from "firebase-admin/firestore";
import { DEFAULT_ACCOUNT_FIELDS } from "@domain/accounts/newUser";
import { firestore } from "../core/firebase";
import {
  getEmailAddressReference,
  getRetainedSuspensionReference,
  hashEmail,
} from "./emailAddresses";

/** The account of a verified `email`. A new one inherits only a deleted account's suspension. */
export function findOrCreateAccount(
  email: string,
  universityId: string,
  now: number,
): Promise<{ userId: string; universityId: string }> {
  return firestore.runTransaction(async (transaction) => {
    const address = await transaction.get(getEmailAddressReference(email));
    if (address.exists) {
      const account = await transaction.get(firestore.doc(`accounts/${address.get("userId")}`));
      return { userId: account.id, universityId: account.get("universityId") };
    }

    const suspension = await transaction.get(getRetainedSuspensionReference(hashEmail(email)));
    const suspendedUntil: Timestamp | null = suspension.get("expiresAt") ?? null;
    const isSuspended = suspension.exists && (suspendedUntil?.toMillis() ?? Infinity) > now;
    // A generated id has only letters and digits, so it can be part of a compound id.
    const accountReference = firestore.collection("accounts").doc();
    transaction.create(accountReference, {
      ...DEFAULT_ACCOUNT_FIELDS,
      ...(isSuspended && {
        status: "suspended",
        suspendedUntil,
        suspensionReason: suspension.get("suspensionReason"),
      }),
      universityId,
      createdAt: Timestamp.fromMillis(now),
    });
    transaction.create(address.ref, { userId: accountReference.id, email });
    transaction.delete(suspension.ref);
    return { userId: accountReference.id, universityId };
  });
}
