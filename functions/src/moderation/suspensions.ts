import { Timestamp } from "firebase-admin/firestore";
import { firestore } from "../core/firebase";

/** Rules and callables already ignore a suspension that has ended. This clears it from the account. */
export function restoreSuspendedAccounts(universityId: string, now: number): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const accounts = await transaction.get(
      firestore
        .collection("accounts")
        .where("universityId", "==", universityId)
        .where("status", "==", "suspended")
        .where("suspendedUntil", "<=", Timestamp.fromMillis(now)),
    );
    for (const { ref } of accounts.docs) {
      transaction.update(ref, { status: "active", suspendedUntil: null, suspensionReason: null });
    }
  });
}
