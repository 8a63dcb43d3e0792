import { accountSchema, type Account } from "@domain/accounts/account";
import { universitySchema, type University } from "@domain/accounts/university";
import { userSchema, type User } from "@domain/accounts/user";
import { parseDocument, parseOptionalDocument } from "@domain/documents";
import { firestore } from "./firebase";

export async function findAccount(userId: string): Promise<Account | null> {
  return parseOptionalDocument(accountSchema, await firestore.doc(`accounts/${userId}`).get());
}

/** Returns null before onboarding and after account deletion. */
export async function findUser(userId: string): Promise<User | null> {
  return parseOptionalDocument(userSchema, await firestore.doc(`users/${userId}`).get());
}

export async function getUniversity(universityId: string): Promise<University> {
  return parseDocument(universitySchema, await firestore.doc(`universities/${universityId}`).get());
}
