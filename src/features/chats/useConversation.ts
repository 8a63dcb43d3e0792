import { useEffect } from "react";
import { useStore } from "zustand";
import type { Conversation } from "@domain/chats/conversation";
import { useSession } from "@/hooks/contexts";
import { getConversationList, getRemoteConversation } from "./conversations";

/**
 * Undefined while it loads, and null when the user was never in it. For a conversation that the
 * user has left, `memberIds` lacks their id.
 */
export function useConversation(conversationId: string): Conversation | null | undefined {
  const session = useSession();
  const list = getConversationList(session);
  const listed = useStore(list.store, () => list.findById(conversationId));
  const isListed = listed !== undefined;

  const remoteConversation = getRemoteConversation(session, conversationId);
  useEffect(
    () => (isListed ? undefined : remoteConversation.retain()),
    [isListed, remoteConversation],
  );
  const unlisted = useStore(remoteConversation.store, ({ value }) => value);
  return listed ?? unlisted;
}
