import type { Conversation } from "@domain/chats/conversation";
import { mergeMessages, type ChatMessage } from "../chatMessage";
import type { KeysByUser } from "../knownKeys";

/** Adds a key-changed notice for each key of a member that arrived without a system message. */
export function addKeyNotices(
  messages: ChatMessage[],
  hasFullHistory: boolean,
  conversation: Conversation,
  keysByUser: KeysByUser,
): ChatMessage[] {
  const startTime = hasFullHistory ? conversation.createdAt : (messages[0]?.sentAt ?? 0);
  const notices = conversation.memberIds.flatMap((userId) =>
    (keysByUser[userId] ?? []).flatMap(({ publicKey, unannouncedAt }): ChatMessage[] => {
      if (unannouncedAt === null || unannouncedAt < startTime) return [];
      return [
        {
          // "!" sorts before every message id, so the notice precedes the message that brought the key.
          id: `!${userId}:${publicKey}`,
          conversationId: conversation.id,
          senderId: userId,
          sentAt: unannouncedAt,
          updatedAt: unannouncedAt,
          content: { kind: "system", event: { type: "keyChanged", publicKeys: [publicKey] } },
        },
      ];
    }),
  );
  return notices.length === 0 ? messages : mergeMessages(messages, notices);
}
