import { getFriendStatus, getOtherUserId } from "@domain/friends/friendStatus";
import type { Friendship } from "@domain/friends/relationship";

const SECTIONS = ["incoming", "friends", "outgoing"] as const;

type FriendListRow =
  | { type: "caption"; key: string; section: (typeof SECTIONS)[number]; total: number }
  | { type: "user"; key: string; userId: string };

/** Requests received, friends, then requests sent: each under a caption, newest first. */
export function listFriendRows(
  friendships: Friendship[],
  ownId: string,
  blockedUserIds: ReadonlySet<string>,
): FriendListRow[] {
  const newestFirst = [...friendships].sort((first, second) => second.createdAt - first.createdAt);
  return SECTIONS.flatMap((section): FriendListRow[] => {
    const userIds = newestFirst
      .filter((friendship) => getFriendStatus(friendship, ownId) === section)
      .map((friendship) => getOtherUserId(friendship, ownId))
      .filter((userId) => !blockedUserIds.has(userId));
    if (userIds.length === 0) return [];
    return [
      { type: "caption", key: `section:${section}`, section, total: userIds.length },
      ...userIds.map((userId) => ({ type: "user" as const, key: userId, userId })),
    ];
  });
}
