import { FieldValue, Timestamp } from "firebase-admin/firestore";
import {
  DEFAULT_ACCOUNT_FIELDS,
  DEFAULT_PROFILE_FIELDS,
  DEFAULT_USER_FIELDS,
} from "@domain/accounts/newUser";
import type { Profile, User } from "@domain/accounts/user";
import type { Identity } from "@/services/session/identity";
import { getEmailAddressReference } from "../../functions/src/auth/emailAddresses";
import { firestore } from "../../functions/src/core/firebase";

export interface UserFields {
  user: Pick<User, "handle" | "displayName"> & Partial<Omit<User, "id">>;
  profile?: Partial<Omit<Profile, "id">>;
  /** Firestore values, such as `{ role: "moderator" }`. */
  account?: object;
}

/** Writes what sign-in and Onboarding would have written for `identity`. */
export async function writeUser(
  identity: Identity,
  { user, profile, account }: UserFields,
): Promise<void> {
  const { userId, universityId, email } = identity;
  const batch = firestore.batch();
  batch.set(firestore.doc(`accounts/${userId}`), {
    ...DEFAULT_ACCOUNT_FIELDS,
    universityId,
    createdAt: Timestamp.fromMillis(identity.linkedAt),
    ...account,
  });
  batch.set(firestore.doc(`users/${userId}`), { ...DEFAULT_USER_FIELDS, universityId, ...user });
  batch.set(firestore.doc(`profiles/${userId}`), { ...DEFAULT_PROFILE_FIELDS, ...profile });
  batch.set(firestore.doc(`handles/${user.handle}`), { userId });
  batch.set(getEmailAddressReference(email), { userId, email });
  await batch.commit();
  await writeDevice(identity);
}

/** Links a device without updating the user's conversations. */
export async function writeDevice(
  { userId, deviceId, publicKey, linkedAt }: Identity,
  name = "Pixel 9",
): Promise<void> {
  const linkTime = Timestamp.fromMillis(linkedAt);
  const device = {
    userId,
    publicKey,
    name,
    linkedAt: linkTime,
    lastSeen: linkTime,
    revoked: false,
  };
  await firestore
    .batch()
    .set(firestore.doc(`devices/${deviceId}`), device)
    .update(firestore.doc(`accounts/${userId}`), {
      activeDeviceIds: FieldValue.arrayUnion(deviceId),
    })
    .commit();
}
