import { useEffect } from "react";
import { isProfileVisible } from "@domain/profile/visibility";
import { useSession } from "@/hooks/contexts";
import { useBlockedUserIds, useFriendIds } from "@/hooks/useRelationships";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { getRemoteProfile, getRemoteUser } from "@/services/session/sharedDocuments";

/**
 * `user` is undefined while it loads, and null for a missing user and across a block. `profile` is
 * undefined while it loads and while `isLocked`.
 */
export function useProfile(userId: string) {
  const session = useSession();
  const remoteUser = getRemoteUser(session, userId);
  const remoteProfile = getRemoteProfile(session, userId);
  const friendIds = useFriendIds();
  const isBlocked = useBlockedUserIds().has(userId);
  const userState = useRemoteValue(remoteUser);
  const user = isBlocked ? null : userState.value;
  const isLocked = user ? !isProfileVisible(user, session.userId, friendIds) : false;

  // A denied listener has ended, and an allowed one is not checked again until its document changes.
  useEffect(() => remoteProfile.reload(), [remoteProfile, isLocked]);
  const profileState = useRemoteValue(remoteProfile);

  return {
    user,
    isLocked,
    profile: user && !isLocked ? (profileState.value ?? undefined) : undefined,
    failureReason: userState.failureReason ?? profileState.failureReason,
    reload() {
      remoteUser.reload();
      remoteProfile.reload();
    },
  };
}
