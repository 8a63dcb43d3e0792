import {
  EMPTY_WATERMARKS,
  mergeWatermarks,
  type Receipt,
  type Watermarks,
} from "@domain/chats/receipt";
import type { ChatMessage } from "../chatMessage";

interface MemberChange {
  joinedIds: string[];
  leftIds: string[];
}

function getMemberChange({ senderId, content }: ChatMessage): MemberChange | null {
  if (content.kind !== "system") return null;
  switch (content.event.type) {
    case "membersAdded":
      return { joinedIds: content.event.userIds, leftIds: [] };
    case "memberJoined":
      return { joinedIds: [senderId], leftIds: [] };
    case "memberRemoved":
      return { joinedIds: [], leftIds: [content.event.userId] };
    case "memberLeft":
      return { joinedIds: [], leftIds: [senderId] };
    default:
      return null;
  }
}

/**
 * The merged receipts of each message's recipients, by message id. A receipt covers every earlier
 * time, so that of a member who joined after a message must not count for it.
 *
 * `messages` are a conversation's latest, oldest first, so they hold every later member change.
 * `peerWatermarks` merges all of `peerReceipts`, and is known without loading them.
 */
export function mapRecipientWatermarks(
  messages: ChatMessage[],
  peerWatermarks: Watermarks,
  peerReceipts: Receipt[],
): Map<string, Watermarks> {
  const watermarksById = new Map<string, Watermarks>();
  const laterMemberIds = new Set<string>();
  let watermarks = peerWatermarks;

  for (const message of [...messages].reverse()) {
    watermarksById.set(message.id, watermarks);
    const change = getMemberChange(message);
    if (!change) continue;

    change.joinedIds.forEach((userId) => laterMemberIds.add(userId));
    change.leftIds.forEach((userId) => laterMemberIds.delete(userId));
    watermarks =
      laterMemberIds.size === 0
        ? peerWatermarks
        : peerReceipts
            .filter(({ userId }) => !laterMemberIds.has(userId))
            .reduce(mergeWatermarks, EMPTY_WATERMARKS);
  }
  return watermarksById;
}
