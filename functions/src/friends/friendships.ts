import { Timestamp, type Transaction } from "firebase-admin/firestore";
import { onDocumentWritten } from "firebase-functions/firestore";
import type { Account } from "@domain/accounts/account";
import { parseOptionalDocument } from "@domain/documents";
import {
  acceptFriendshipContract,
  removeFriendshipContract,
  requestFriendshipContract,
} from "@domain/friends/callables";
import { getFriendStatus, MAX_FRIEND_COUNT } from "@domain/friends/friendStatus";
import { friendshipSchema } from "@domain/friends/relationship";
import { DAY_MS } from "@domain/time";
import { createAccountCallable } from "../core/callables";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";
import {
  getFriendshipReference,
  listBlockReferences,
  queryAcceptedFriendships,
} from "../core/relationships";

const REQUEST_RATE_LIMIT = { maxCount: 200, windowMs: DAY_MS };

/** Reads in `transaction`, so that no friendship is made across a block or deletion in progress. */
async function readFriendStatus(transaction: Transaction, account: Account, otherUserId: string) {
  const [friendship, user, otherUser, blocks] = await Promise.all([
    transaction.get(getFriendshipReference(account.id, otherUserId)),
    transaction.get(firestore.doc(`users/${account.id}`)),
    transaction.get(firestore.doc(`users/${otherUserId}`)),
    transaction.getAll(...listBlockReferences(account.id, otherUserId)),
  ]);
  if (!user.exists) throw createRefusal("forbidden", "the caller has not finished onboarding");
  const isVisible =
    otherUser.get("universityId") === account.universityId && !blocks.some((block) => block.exists);
  if (!isVisible) throw createRefusal("notFound", `userId ${otherUserId} was not found`);
  return getFriendStatus(
    parseOptionalDocument(friendshipSchema, friendship) ?? undefined,
    account.id,
  );
}

async function acceptRequest(transaction: Transaction, userId: string, requesterId: string) {
  const profiles = await transaction.getAll(
    firestore.doc(`profiles/${userId}`),
    firestore.doc(`profiles/${requesterId}`),
  );
  if (profiles.some((profile) => profile.get("friendCount") >= MAX_FRIEND_COUNT)) {
    throw createRefusal("friendLimit", `friendCount must stay within ${MAX_FRIEND_COUNT}`);
  }
  transaction.update(getFriendshipReference(userId, requesterId), { state: "accepted" });
}

export const requestFriendship = createAccountCallable(
  requestFriendshipContract,
  async ({ userId }, { account, now }) => {
    if (userId === account.id) throw createRefusal("invalidInput", "userId must not be the caller");
    await firestore.runTransaction(async (transaction) => {
      const status = await readFriendStatus(transaction, account, userId);
      if (status === "incoming") await acceptRequest(transaction, account.id, userId);
      if (status !== "none") return;
      const userIds = [account.id, userId].sort();
      transaction.create(getFriendshipReference(account.id, userId), {
        userA: userIds[0],
        userB: userIds[1],
        userIds,
        requesterId: account.id,
        state: "pending",
        createdAt: Timestamp.fromMillis(now),
      });
    });
    return null;
  },
  { rateLimit: REQUEST_RATE_LIMIT },
);

export const acceptFriendship = createAccountCallable(
  acceptFriendshipContract,
  async ({ userId }, { account }) => {
    await firestore.runTransaction(async (transaction) => {
      const status = await readFriendStatus(transaction, account, userId);
      if (status === "friends") return;
      if (status !== "incoming") {
        throw createRefusal("requestGone", `userId ${userId} has no pending request to the caller`);
      }
      await acceptRequest(transaction, account.id, userId);
    });
    return null;
  },
);

export const removeFriendship = createAccountCallable(
  removeFriendshipContract,
  async ({ userId }, { account }) => {
    await getFriendshipReference(account.id, userId).delete();
    return null;
  },
  { allowsSuspended: true },
);

/** Counts instead of incrementing, so a repeated or late trigger leaves the right number. */
function recountFriends(userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(firestore.doc(`profiles/${userId}`));
    if (!profile.exists) return;
    const friendships = await transaction.get(queryAcceptedFriendships(userId).count());
    const friendCount = friendships.data().count;
    if (friendCount !== profile.get("friendCount"))
      transaction.update(profile.ref, { friendCount });
  });
}

export const countFriends = onDocumentWritten(
  { document: "friendships/{pairId}", retry: true },
  async ({ data, params }) => {
    const wasAccepted = data?.before.get("state") === "accepted";
    const isAccepted = data?.after.get("state") === "accepted";
    if (wasAccepted !== isAccepted) await Promise.all(params.pairId.split("_").map(recountFriends));
  },
);
