import { getMessageStatus, type MessageStatus, type Watermarks } from "@domain/chats/receipt";
import type { ChatContent, ChatMessage } from "./chatMessage";
import type { OutboxItem, OutgoingContent } from "./sending/outboxPayload";

/** A stored message, or one that is still in the outbox. */
export interface DisplayedMessage extends Omit<ChatMessage, "content" | "updatedAt"> {
  /** Media that is not uploaded yet has `staged` in place of `media`. */
  content: ChatContent | OutgoingContent;
  /** Absent once the server has the message. */
  pending?: Pick<OutboxItem, "status" | "reason" | "progress">;
}

const DELETED_CONTENT: ChatContent = { kind: "deleted", deletedBy: "sender" };

/** `stored` as it will be once `items`, the outbox items of its conversation, are sent. */
export function applyOutbox(
  stored: ChatMessage[],
  items: OutboxItem[],
  userId: string,
): DisplayedMessage[] {
  if (items.length === 0) return stored;
  const storedIds = new Set(stored.map(({ id }) => id));
  const lastSentAt = stored.at(-1)?.sentAt ?? 0;
  const deletedIds = new Set<string>();
  const queued: DisplayedMessage[] = [];

  for (const { id, payload, status, reason, progress, createdAt } of items) {
    if (payload.action === "delete") {
      if (status === "pending") deletedIds.add(payload.messageId);
    } else if (
      !storedIds.has(id) &&
      (status === "pending" || payload.content.kind !== "reaction")
    ) {
      queued.push({
        id,
        conversationId: payload.conversationId,
        senderId: userId,
        sentAt: Math.max(createdAt, lastSentAt),
        content: payload.content,
        pending: { status, reason, progress },
      });
    }
  }
  return [
    ...stored.map((item) =>
      deletedIds.has(item.id) ? { ...item, content: DELETED_CONTENT } : item,
    ),
    ...queued,
  ];
}

/** The status that the sender sees, or null for a message that has none. */
export function getDisplayedStatus(
  { senderId, sentAt, content, pending }: DisplayedMessage,
  userId: string,
  peerWatermarks: Watermarks,
): MessageStatus | null {
  if (senderId !== userId || content.kind === "system" || content.kind === "deleted") return null;
  if (pending) return pending.status === "failed" ? "failed" : "sending";
  return getMessageStatus(sentAt, peerWatermarks);
}

/** Whether the message is stored and has content to reply to, react to or report. */
export function isAnswerable({ content, pending }: DisplayedMessage): boolean {
  return !pending && (content.kind === "text" || "media" in content);
}
