import type { Account } from "@domain/accounts/account";
import { emailSchema } from "@domain/auth/signIn";
import { getEmailAddressReference } from "../auth/emailAddresses";
import { firestore } from "../core/firebase";

export async function setRole(
  typedEmail: string | undefined,
  role: Account["role"],
): Promise<void> {
  const { data: email } = emailSchema.safeParse(typedEmail);
  if (!email) throw new Error(`--email must be an e-mail address, received "${typedEmail ?? ""}"`);
  const address = await getEmailAddressReference(email).get();
  if (!address.exists) throw new Error(`${email} has no account: they must sign in once first`);
  await firestore.doc(`accounts/${address.get("userId")}`).update({ role });
}
