import { getPartnerId, type Conversation } from "@domain/chats/conversation";
import type { MessageStatus } from "@domain/chats/receipt";
import { DEFAULT_SETTINGS, type SettingValues } from "../chatSettings";
import { applyOutbox, getDisplayedStatus, type DisplayedMessage } from "../displayedMessages";
import type { OutboxItem } from "../sending/outboxPayload";
import { countUnread, EMPTY_SUMMARY, type Summary } from "../summary";

export const CHAT_FILTERS = ["all", "unread", "groups", "plans"] as const;
export type ChatFilter = (typeof CHAT_FILTERS)[number];

export interface ChatRowData extends SettingValues {
  conversation: Conversation;
  partnerId: string | null;
  preview: DisplayedMessage | undefined;
  status: MessageStatus | null;
  draft: string | undefined;
  unreadCount: number;
  time: number;
}

interface ChatListSources {
  userId: string;
  linkedAt: number;
  summaries: Record<string, Summary>;
  settings: Record<string, SettingValues>;
  drafts: Record<string, string>;
  outboxItems: OutboxItem[];
  blockedIds: ReadonlySet<string>;
}

function createChatRow(conversation: Conversation, sources: ChatListSources): ChatRowData {
  const { userId, blockedIds } = sources;
  const summary = sources.summaries[conversation.id] ?? EMPTY_SUMMARY;
  const { isMuted, isPinned } = sources.settings[conversation.id] ?? DEFAULT_SETTINGS;
  const items = sources.outboxItems.filter(
    (item) => item.payload.conversationId === conversation.id,
  );
  const preview = applyOutbox(summary.previews, items, userId)
    .filter(({ senderId, content }) => !blockedIds.has(senderId) && content.kind !== "reaction")
    .at(-1);
  return {
    conversation,
    partnerId: getPartnerId(conversation, userId),
    preview,
    status: preview ? getDisplayedStatus(preview, userId, summary.peerWatermarks) : null,
    draft: sources.drafts[conversation.id]?.trim() || undefined,
    unreadCount: countUnread(summary, blockedIds),
    time: preview?.sentAt ?? conversation.createdAt,
    isMuted,
    isPinned,
  };
}

/** A direct chat that someone only opened is left out. One from before this device may have history. */
function isListed(row: ChatRowData, { blockedIds, linkedAt }: ChatListSources): boolean {
  if (row.partnerId === null) return true;
  if (blockedIds.has(row.partnerId)) return false;
  return Boolean(row.preview ?? row.draft) || row.conversation.createdAt < linkedAt;
}

/** Pinned chats first, then by their latest message. */
export function createChatRows(conversations: Conversation[], sources: ChatListSources) {
  return conversations
    .map((conversation) => createChatRow(conversation, sources))
    .filter((row) => isListed(row, sources))
    .sort((a, b) => Number(b.isPinned) - Number(a.isPinned) || b.time - a.time);
}

export function matchesFilter(row: ChatRowData, filter: ChatFilter): boolean {
  const matches = {
    all: true,
    unread: row.unreadCount > 0,
    groups: row.conversation.type === "group",
    plans: row.conversation.type === "plan",
  };
  return matches[filter];
}
