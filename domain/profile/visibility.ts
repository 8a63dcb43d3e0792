import type { User } from "../accounts/user";

/** Whether the `profiles` rule lets a classmate who is not blocked read the profile of `user`. */
export function isProfileVisible(
  user: Pick<User, "id" | "profileVisibility">,
  viewerId: string,
  friendIds: ReadonlySet<string>,
): boolean {
  if (user.id === viewerId || user.profileVisibility === "university") return true;
  return user.profileVisibility === "friends" && friendIds.has(user.id);
}
