import { Filter, type Query } from "firebase-admin/firestore";
import type { Account } from "@domain/accounts/account";
import type { User } from "@domain/accounts/user";
import { parseDocument } from "@domain/documents";
import { getOtherUserId } from "@domain/friends/friendStatus";
import { friendshipSchema, getBlockId, getPairId } from "@domain/friends/relationship";
import { findUser } from "./accounts";
import { firestore } from "./firebase";
import { createRefusal } from "./refusal";

export function getFriendshipReference(userId: string, otherUserId: string) {
  return firestore.doc(`friendships/${getPairId(userId, otherUserId)}`);
}

/** The two documents that can hold a block between the users, one for each direction. */
export function listBlockReferences(userId: string, otherUserId: string) {
  return [
    firestore.doc(`blocks/${getBlockId(userId, otherUserId)}`),
    firestore.doc(`blocks/${getBlockId(otherUserId, userId)}`),
  ];
}

export function queryAcceptedFriendships(userId: string): Query {
  return firestore
    .collection("friendships")
    .where("userIds", "array-contains", userId)
    .where("state", "==", "accepted");
}

export async function isBlockedEitherWay(userId: string, otherUserId: string): Promise<boolean> {
  const blocks = await firestore.getAll(...listBlockReferences(userId, otherUserId));
  return blocks.some((block) => block.exists);
}

/** Everyone whom `userId` blocked, and everyone who blocked `userId`. */
export async function listBlockedEitherWay(userId: string): Promise<Set<string>> {
  const blocks = await firestore
    .collection("blocks")
    .where(
      Filter.or(Filter.where("blockerId", "==", userId), Filter.where("blockedId", "==", userId)),
    )
    .get();
  return new Set<string>(
    blocks.docs.map((block) =>
      block.get(block.get("blockerId") === userId ? "blockedId" : "blockerId"),
    ),
  );
}

export async function areFriends(userId: string, otherUserId: string): Promise<boolean> {
  const friendship = await getFriendshipReference(userId, otherUserId).get();
  return friendship.get("state") === "accepted";
}

export async function listFriendIds(userId: string): Promise<string[]> {
  const friendships = await queryAcceptedFriendships(userId).get();
  return friendships.docs
    .map((snapshot) => parseDocument(friendshipSchema, snapshot))
    .map((friendship) => getOtherUserId(friendship, userId));
}

/** Refuses with the same `notFound` for a missing user, another university and a block. */
async function getVisibleUser(viewer: Account, userId: string): Promise<User> {
  const [user, isBlocked] = await Promise.all([
    findUser(userId),
    isBlockedEitherWay(viewer.id, userId),
  ]);
  if (user?.universityId !== viewer.universityId || isBlocked) {
    throw createRefusal("notFound", `userId ${userId} was not found`);
  }
  return user;
}

/** Like `getVisibleUser`, and refuses with `friendsOnly` when `messagePolicy` excludes the sender. */
export async function getReachableUser(sender: Account, userId: string): Promise<User> {
  const user = await getVisibleUser(sender, userId);
  if (user.messagePolicy === "friends" && !(await areFriends(sender.id, userId))) {
    throw createRefusal("friendsOnly", `userId ${userId} accepts messages only from friends`, {
      userId,
    });
  }
  return user;
}
