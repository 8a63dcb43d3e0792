import { isSameDay } from "date-fns/isSameDay";
import type { MessageStatus, Receipt, Watermarks } from "@domain/chats/receipt";
import { MINUTE_MS } from "@domain/time";
import type { ChatMessage } from "../chatMessage";
import { applyOutbox, getDisplayedStatus, type DisplayedMessage } from "../displayedMessages";
import type { OutboxItem } from "../sending/outboxPayload";
import { collectReactions, type Reaction } from "./reactions";
import { mapRecipientWatermarks } from "./recipientWatermarks";

/** Messages of one sender that follow each other this closely are drawn as one cluster. */
const CLUSTER_INTERVAL_MS = 5 * MINUTE_MS;

export interface MessageRowData {
  message: DisplayedMessage;
  /** Null for other people's messages. */
  status: MessageStatus | null;
  isLatestOwn: boolean;
  startsCluster: boolean;
  endsCluster: boolean;
  /** The message that this one answers, if it is loaded and may be shown. */
  quoted: DisplayedMessage | undefined;
  reactions: Reaction[] | undefined;
  /** The outbox item of a deletion or a reaction that failed. */
  failedChangeId: string | undefined;
}

export type ThreadRow = { key: string } & (
  | { type: "day"; time: number }
  | { type: "unread"; count: number }
  | { type: "system"; message: DisplayedMessage }
  | { type: "message"; data: MessageRowData }
);

export interface UnreadMarker {
  messageId: string;
  count: number;
}

interface ThreadSources {
  userId: string;
  messages: ChatMessage[];
  detachedMessages: ChatMessage[];
  outboxItems: OutboxItem[];
  blockedIds: ReadonlySet<string>;
  peerWatermarks: Watermarks;
  receipts: Receipt[];
  unreadMarker: UnreadMarker | null;
}

export function getReplyToId({ content }: DisplayedMessage): string | undefined {
  return "replyToId" in content ? content.replyToId : undefined;
}

function isSameCluster(earlier?: DisplayedMessage, later?: DisplayedMessage): boolean {
  if (!earlier || !later) return false;
  return (
    earlier.senderId === later.senderId &&
    earlier.content.kind !== "system" &&
    later.content.kind !== "system" &&
    later.sentAt - earlier.sentAt < CLUSTER_INTERVAL_MS
  );
}

/** The id of the failed outbox item for each message id that it was to change. */
function mapFailedChanges(items: OutboxItem[]): Map<string, string> {
  const failedChangeIds = new Map<string, string>();
  for (const { id, payload } of items.filter(({ status }) => status === "failed")) {
    if (payload.action === "delete") failedChangeIds.set(payload.messageId, id);
    else if (payload.content.kind === "reaction") failedChangeIds.set(payload.content.targetId, id);
  }
  return failedChangeIds;
}

/** The rows of a conversation, oldest first. */
export function createThreadRows(sources: ThreadSources): ThreadRow[] {
  const { userId, outboxItems, blockedIds, peerWatermarks, unreadMarker } = sources;
  const isVisible = ({ senderId }: DisplayedMessage) => !blockedIds.has(senderId);
  const visible = applyOutbox(sources.messages, outboxItems, userId).filter(isVisible);
  const messages = visible.filter(({ content }) => content.kind !== "reaction");
  const quotable = [...sources.detachedMessages.filter(isVisible), ...messages];
  const messagesById = new Map(quotable.map((message) => [message.id, message]));
  const reactions = collectReactions(visible);
  const failedChangeIds = mapFailedChanges(outboxItems);
  const peerReceipts = sources.receipts.filter((receipt) => receipt.userId !== userId);
  const watermarksById = mapRecipientWatermarks(sources.messages, peerWatermarks, peerReceipts);
  const getStatus = (message: DisplayedMessage) =>
    getDisplayedStatus(message, userId, watermarksById.get(message.id) ?? peerWatermarks);
  const latestOwn = messages.filter((message) => !message.pending && getStatus(message)).at(-1);

  function createRow(message: DisplayedMessage, index: number): ThreadRow {
    const { id, content } = message;
    if (content.kind === "system") return { type: "system", key: id, message };
    const data = {
      message,
      status: getStatus(message),
      isLatestOwn: message === latestOwn,
      startsCluster: !isSameCluster(messages[index - 1], message),
      endsCluster: !isSameCluster(message, messages[index + 1]),
      quoted: messagesById.get(getReplyToId(message) ?? ""),
      reactions: content.kind === "deleted" ? undefined : reactions.get(id),
      failedChangeId: failedChangeIds.get(id),
    };
    return { type: "message", key: id, data };
  }

  return messages.flatMap((message, index) => {
    const previous = messages[index - 1];
    const rows: ThreadRow[] = [];
    if (!previous || !isSameDay(previous.sentAt, message.sentAt)) {
      rows.push({ type: "day", key: `day:${message.id}`, time: message.sentAt });
    }
    if (message.id === unreadMarker?.messageId) {
      rows.push({ type: "unread", key: "divider:unread", count: unreadMarker.count });
    }
    return [...rows, createRow(message, index)];
  });
}
