import { useTranslation } from "react-i18next";
import {
  acceptFriendshipContract,
  removeFriendshipContract,
  requestFriendshipContract,
} from "@domain/friends/callables";
import { getFriendStatus, MAX_FRIEND_COUNT } from "@domain/friends/friendStatus";
import { getPairId } from "@domain/friends/relationship";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { describeFailure } from "@/locales/describeFailure";
import { getRemoteFriendships } from "@/services/relationships/friendships";

/** The user's standing with `userId`, and the actions that change it. A failure shows as a toast. */
export function useFriendship(userId: string) {
  const { t } = useTranslation("people");
  const session = useSession();
  const showToast = useToast();
  const friendships = useRemoteValue(getRemoteFriendships(session)).value;
  const pairId = getPairId(session.userId, userId);
  const action = useAction(
    (contract: typeof requestFriendshipContract) => session.call(contract, { userId }),
    (reason) =>
      showToast(
        describeFailure(reason, {
          friendLimit: t("friends.failures.friendLimit", { limit: MAX_FRIEND_COUNT }),
          requestGone: t("friends.failures.requestGone"),
        }),
      ),
  );

  return {
    status: getFriendStatus(
      friendships?.find((friendship) => friendship.id === pairId),
      session.userId,
    ),
    isPending: action.isPending,
    sendRequest: () => action.run(requestFriendshipContract),
    acceptRequest: () => action.run(acceptFriendshipContract),
    removeFriendship: () => action.run(removeFriendshipContract),
  };
}
