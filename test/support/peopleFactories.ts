import { getPairId } from "@domain/friends/relationship";
import type { ReportTarget } from "@domain/moderation/report";
import type { Identity } from "@/services/session/identity";
import { firestore } from "../../functions/src/core/firebase";
import { createAudienceCampus } from "./audienceCampus";
import { createTestCampus, createTestDevice, createTestUser, revokeTestDevice } from "./factories";

export { readContentKey, writeReport as createTestReport } from "../../dev/seed/reportWriter";

export async function createTestFriendRequest(requester: Identity, recipient: Identity) {
  const userIds = [requester.userId, recipient.userId].sort();
  await firestore.doc(`friendships/${getPairId(requester.userId, recipient.userId)}`).set({
    userA: userIds[0],
    userB: userIds[1],
    userIds,
    requesterId: requester.userId,
    state: "pending",
    createdAt: new Date(),
  });
}

/** Undefined when the two have no friendship or request. */
export async function readFriendshipState(user: Identity, otherUser: Identity) {
  return readField(`friendships/${getPairId(user.userId, otherUser.userId)}`, "state");
}

export async function readField(path: string, field: string): Promise<unknown> {
  return (await firestore.doc(path).get()).get(field);
}

/** A new campus that also has the moderator `ruth`. */
export async function createModeratedCampus() {
  const campus = await createTestCampus();
  const ruth = await createTestUser(campus.university, {
    displayName: "Ruth Adeyemi",
    account: { role: "moderator" },
  });
  return { ...campus, ruth };
}

export function createTarget(
  targetType: ReportTarget["targetType"],
  targetId: string,
  parentId = "",
): ReportTarget {
  return { targetType, targetId, parentId };
}

/** A user of every kind that a rule tells apart. `revokedDevice` is one of the owner's own. */
export async function createRequesters() {
  const { users } = await createAudienceCampus();
  const { author: owner, friend, classmate, blocked, blocker, suspended, moderator } = users;
  const revokedDevice = await createTestDevice(owner);
  await revokeTestDevice(revokedDevice);
  // The role gives no right at another university.
  await firestore.doc(`accounts/${users.outsider.userId}`).update({ role: "moderator" });
  return {
    owner,
    friend,
    classmate,
    blocked,
    blocker,
    suspended,
    moderator,
    otherUniversity: users.outsider,
    revokedDevice,
    signedOut: null,
  };
}

export type Requesters = Awaited<ReturnType<typeof createRequesters>>;
