import { doc } from "firebase/firestore";
import { useMemo } from "react";
import { getMessagePath, messageHeaderSchema } from "@domain/chats/message";
import { useSession } from "@/hooks/contexts";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import { createRemoteDocument } from "@/services/session/remoteValue";

/**
 * The other users whom a message was sent to, or undefined while they load. The present members
 * would not do: a late joiner's receipt also covers the messages that they cannot read.
 */
export function useRecipientIds(message: { id: string; conversationId: string }) {
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const path = getMessagePath(message.conversationId, message.id);
  const remoteHeader = useMemo(
    () => createRemoteDocument(session, doc(session.firestore, path), messageHeaderSchema),
    [session, path],
  );
  return useRemoteValue(remoteHeader).value?.recipientIds.filter(
    (userId) => userId !== session.userId && !blockedUserIds.has(userId),
  );
}
