import { FirebaseAuthError } from "firebase-admin/auth";
import { auth, firestore } from "../core/firebase";
import { deleteMatchingDocuments } from "../core/deleteMatchingDocuments";

/** Ends every refresh token of the user. */
export async function withdrawAuthData(userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === "auth/user-not-found")) throw error;
  }
}

/** Runs last: the other features' purges read the account. */
export async function purgeAuthData(userId: string): Promise<void> {
  await withdrawAuthData(userId);
  await deleteMatchingDocuments(firestore.collection("devices").where("userId", "==", userId));
  await deleteMatchingDocuments(
    firestore.collection("rateLimits").where("subjectId", "==", userId),
  );
  for (const collectionId of ["profiles", "users", "accounts"]) {
    await firestore.recursiveDelete(firestore.doc(`${collectionId}/${userId}`));
  }
}
