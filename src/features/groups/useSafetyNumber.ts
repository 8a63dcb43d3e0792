import { useMemo } from "react";
import { useStore } from "zustand";
import type { Conversation } from "@domain/chats/conversation";
import { createSafetyNumber, listComparedKeys } from "@domain/groups/safetyNumber";
import { useSession } from "@/hooks/contexts";
import { getVerifiedNumbers, saveVerifiedNumber } from "./verifiedNumbers";

/** The safety number that the user shares with `partnerId`, and whether they have verified it. */
export function useSafetyNumber(conversation: Conversation, partnerId: string) {
  const session = useSession();
  const verifiedNumber = useStore(
    getVerifiedNumbers(session).store,
    ({ numbersByUser }) => numbersByUser[partnerId],
  );
  const [ownKeys, partnerKeys] = useMemo(
    () => listComparedKeys(conversation, session, partnerId),
    [conversation, session, partnerId],
  );
  const blocks = useMemo(() => createSafetyNumber(ownKeys, partnerKeys), [ownKeys, partnerKeys]);
  const number = blocks.join(" ");
  const isVerified = verifiedNumber === number;
  const hasPartnerKeys = partnerKeys.publicKeys.length > 0;

  return {
    users: [ownKeys, partnerKeys],
    hasPartnerKeys,
    blocks,
    isVerified,
    hasChanged: Boolean(verifiedNumber) && hasPartnerKeys && !isVerified,
    markVerified: () => void saveVerifiedNumber(session, partnerId, number),
    clearVerified: () => void saveVerifiedNumber(session, partnerId, null),
  };
}
