import { z } from "zod";
import {
  EMPTY_WATERMARKS,
  mergeWatermarks,
  watermarksSchema,
  type Watermarks,
} from "@domain/chats/receipt";
import { chatMessageSchema, mergeMessages, type ChatMessage } from "./chatMessage";

/** One more than the largest count that a badge shows. */
const MAX_UNREAD_COUNT = 100;
const PREVIEW_SENDER_COUNT = 3;
const MAX_PREVIEW_LENGTH = 160;

/** What the chat list needs to know about a conversation without loading its messages. */
export const summarySchema = z.object({
  /** The latest message of each of the last few senders, so that a blocked one can be skipped. */
  previews: z.array(chatMessageSchema),
  unread: z.array(chatMessageSchema.pick({ id: true, senderId: true, sentAt: true })),
  /** What this user has received and read, on any device. */
  ownWatermarks: watermarksSchema,
  /** The furthest that any other member has received and read. */
  peerWatermarks: watermarksSchema,
});
export type Summary = z.infer<typeof summarySchema>;

export const EMPTY_SUMMARY: Summary = {
  previews: [],
  unread: [],
  ownWatermarks: EMPTY_WATERMARKS,
  peerWatermarks: EMPTY_WATERMARKS,
};

function isPreviewable({ content }: ChatMessage): boolean {
  if (content.kind === "system") return content.event.type !== "keyChanged";
  return content.kind !== "reaction";
}

/** Whether `userId` is expected to read the message: it counts as unread and gets a receipt. */
function needsReading({ senderId, content }: ChatMessage, userId: string): boolean {
  if (senderId === userId) return false;
  if (content.kind === "system") {
    return content.event.type === "call" && content.event.outcome === "missed";
  }
  return content.kind !== "reaction" && content.kind !== "deleted";
}

function toPreview(message: ChatMessage): ChatMessage {
  const { content } = message;
  if (content.kind !== "text" || content.text.length <= MAX_PREVIEW_LENGTH) return message;
  return { ...message, content: { ...content, text: content.text.slice(0, MAX_PREVIEW_LENGTH) } };
}

function selectPreviews(messages: ChatMessage[]): ChatMessage[] {
  const latestBySender = new Map(messages.map((message) => [message.senderId, message]));
  return mergeMessages([], [...latestBySender.values()])
    .slice(-PREVIEW_SENDER_COUNT)
    .map(toPreview);
}

export function applyOwnReceipt(summary: Summary, receipt: Partial<Watermarks>): Summary {
  const ownWatermarks = mergeWatermarks(summary.ownWatermarks, receipt);
  if (ownWatermarks === summary.ownWatermarks) return summary;
  const unread = summary.unread.filter(({ sentAt }) => sentAt > ownWatermarks.readAt);
  return { ...summary, ownWatermarks, unread };
}

export function applyPeerReceipts(summary: Summary, receipts: Watermarks[]): Summary {
  const peerWatermarks = receipts.reduce(mergeWatermarks, summary.peerWatermarks);
  return peerWatermarks === summary.peerWatermarks ? summary : { ...summary, peerWatermarks };
}

/** Applies new and changed messages of one conversation. Applying them again changes nothing. */
export function applyMessages(summary: Summary, messages: ChatMessage[], userId: string): Summary {
  const changedIds = new Set(messages.map(({ id }) => id));
  const incoming = messages.filter((message) => needsReading(message, userId));
  const unread = [...summary.unread.filter(({ id }) => !changedIds.has(id)), ...incoming]
    .filter(({ sentAt }) => sentAt > summary.ownWatermarks.readAt)
    .sort((a, b) => a.sentAt - b.sentAt)
    .slice(-MAX_UNREAD_COUNT)
    .map(({ id, senderId, sentAt }) => ({ id, senderId, sentAt }));
  // Receipts hold whole milliseconds, and the server's times have fractions.
  const deliveredAt = Math.ceil(Math.max(0, ...incoming.map(({ sentAt }) => sentAt)));
  return {
    ...summary,
    previews: selectPreviews(mergeMessages(summary.previews, messages.filter(isPreviewable))),
    unread,
    ownWatermarks: mergeWatermarks(summary.ownWatermarks, { deliveredAt }),
  };
}

export function countUnread(summary: Summary, blockedIds: ReadonlySet<string>): number {
  return summary.unread.filter(({ senderId }) => !blockedIds.has(senderId)).length;
}
