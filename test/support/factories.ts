import { randomBytes } from "node:crypto";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import type { University } from "@domain/accounts/university";
import { getBlockId, getPairId } from "@domain/friends/relationship";
import type { Identity } from "@/services/session/identity";
import { createTestIdentity } from "../../dev/accounts/testLogin";
import { writeDevice, writeUser, type UserFields } from "../../dev/accounts/writeUser";
import { retryClosedTransactions } from "../../dev/backend/retryClosedTransactions";
import { firestore } from "../../functions/src/core/firebase";

retryClosedTransactions(firestore);

// Each jest worker has its own backend, which its tests never clear. So each test makes a
// university of its own.

export type TestUser = Identity & { handle: string; displayName: string };

export function createTestId(): string {
  return randomBytes(8).toString("hex");
}

export async function createTestUniversity(
  overrides: Partial<University> = {},
): Promise<University> {
  const { id, ...fields }: University = {
    id: createTestId(),
    name: "Northfield University",
    emailDomains: [`${createTestId()}.example`],
    campusCenter: { lat: 52.4508, lng: -1.9305 },
    timeZone: "Europe/London",
    ...overrides,
  };
  await firestore.doc(`universities/${id}`).set(fields);
  return { id, ...fields };
}

type TestUserOptions = Partial<UserFields["user"]> & Omit<UserFields, "user">;

/** An onboarded user with one linked device. */
export async function createTestUser(
  university: University,
  { profile, account, ...userFields }: TestUserOptions = {},
): Promise<TestUser> {
  const userId = createTestId();
  const user = { handle: `u${userId}`, displayName: "Maya Chen", ...userFields };
  const identity = createTestIdentity({
    userId,
    universityId: university.id,
    email: `${userId}@${university.emailDomains[0]}`,
    deviceId: createTestId(),
    linkedAt: Date.now(),
  });
  await writeUser(identity, { user, profile, account });
  return { ...identity, handle: user.handle, displayName: user.displayName };
}

/** A new university with three unrelated students. */
export async function createTestCampus() {
  const university = await createTestUniversity();
  const [maya, tomas, priya] = await Promise.all([
    createTestUser(university, { displayName: "Maya Chen" }),
    createTestUser(university, { displayName: "Tomás Ortega" }),
    createTestUser(university, { displayName: "Priya Nair" }),
  ]);
  return { university, maya, tomas, priya };
}

/** The same user on one more device. Conversations that already exist do not learn its key. */
export async function createTestDevice(user: TestUser): Promise<TestUser> {
  const identity = createTestIdentity({ ...user, deviceId: createTestId(), linkedAt: Date.now() });
  await writeDevice(identity);
  return { ...user, ...identity };
}

export async function createTestFriendship(user: Identity, otherUser: Identity): Promise<void> {
  const userIds = [user.userId, otherUser.userId].sort();
  await firestore.doc(`friendships/${getPairId(user.userId, otherUser.userId)}`).set({
    userA: userIds[0],
    userB: userIds[1],
    userIds,
    requesterId: user.userId,
    state: "accepted",
    createdAt: Timestamp.now(),
  });
}

export async function createTestBlock(blocker: Identity, blocked: Identity): Promise<void> {
  await firestore
    .doc(`blocks/${getBlockId(blocker.userId, blocked.userId)}`)
    .set({ blockerId: blocker.userId, blockedId: blocked.userId, createdAt: Timestamp.now() });
}

/** Null suspends permanently. */
export async function suspendTestUser(user: Identity, until: number | null = null): Promise<void> {
  const suspendedUntil = until === null ? null : Timestamp.fromMillis(until);
  await firestore
    .doc(`accounts/${user.userId}`)
    .update({ status: "suspended", suspendedUntil, suspensionReason: "spam" });
}

export async function revokeTestDevice({ userId, deviceId }: Identity): Promise<void> {
  await firestore
    .doc(`accounts/${userId}`)
    .update({ activeDeviceIds: FieldValue.arrayRemove(deviceId) });
}
