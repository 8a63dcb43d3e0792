import { getPartnerId, type Conversation } from "@domain/chats/conversation";
import { useSession } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import { useBlockedUserIds, useFriendIds } from "@/hooks/useRelationships";
import { useUser } from "@/hooks/useUser";
import { useOwnBlock } from "./useOwnBlock";

export type SendRestriction =
  "notMember" | "locked" | "suspended" | "blocked" | "unreachable" | "friendsOnly";

/** Why the rules would deny a message, or null when the user may send. */
export function useSendRestriction(conversation: Conversation): SendRestriction | null {
  const { userId } = useSession();
  const partnerId = getPartnerId(conversation, userId);
  const partner = useUser(partnerId ?? userId);
  const isSuspended = useIsSuspended();
  const blockedIds = useBlockedUserIds();
  const ownBlock = useOwnBlock(partnerId);
  const friendIds = useFriendIds();

  if (!conversation.memberIds.includes(userId)) return "notMember";
  if (conversation.isLocked) return "locked";
  if (isSuspended) return "suspended";
  if (partnerId === null) return null;
  if (ownBlock) return "blocked";
  if (partner === null || blockedIds.has(partnerId)) return "unreachable";
  return partner?.messagePolicy === "friends" && !friendIds.has(partnerId) ? "friendsOnly" : null;
}
