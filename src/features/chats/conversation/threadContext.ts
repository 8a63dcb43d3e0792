import type { Conversation } from "@domain/chats/conversation";
import { createRequiredContext } from "@/hooks/createRequiredContext";
import type { DisplayedMessage } from "../displayedMessages";

/** What every row of a conversation shares. It must not change while the user types. */
export interface ThreadActions {
  conversation: Conversation;
  /** The user may send to this conversation. */
  canSend: boolean;
  openMenu(messageId: string): void;
  startReply(message: DisplayedMessage): void;
  scrollToMessage(messageId: string): void;
}

export const [ThreadContext, useThreadActions] =
  createRequiredContext<ThreadActions>("ThreadContext");
