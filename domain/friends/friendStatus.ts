import type { Friendship } from "./relationship";

/** A friendship from one user's side. `incoming` and `outgoing` are pending requests. */
type FriendStatus = "none" | "incoming" | "outgoing" | "friends";

export function getFriendStatus(friendship: Friendship | undefined, userId: string): FriendStatus {
  if (!friendship) return "none";
  if (friendship.state === "accepted") return "friends";
  return friendship.requesterId === userId ? "outgoing" : "incoming";
}

export function getOtherUserId({ userA, userB }: Friendship, userId: string): string {
  return userA === userId ? userB : userA;
}

export const MAX_FRIEND_COUNT = 2000;
