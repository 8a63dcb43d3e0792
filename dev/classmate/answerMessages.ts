import { setTimeout as delay } from "node:timers/promises";
import { startChats } from "@/features/chats/chatEngine";
import type { ChatContent } from "@/features/chats/chatMessage";
import { getConversationList } from "@/features/chats/conversations";
import { sendMessage } from "@/features/chats/sending/outbox";
import { getSummaries, getSummary, markConversationRead } from "@/features/chats/summaries";
import { createTypingReporter } from "@/features/chats/typing";
import type { Session } from "@/services/session/session";

const TEXT_REPLIES = [
  "Hey! Just came out of the studio. What's up?",
  "Ha, that made my day. Coffee at the terrace later?",
  "Count me in. I'll bring the good biscuits",
  "Give me ten minutes, the glue on my model is still wet",
  "Have you seen the plans for this week? A few look great",
];

const REPLIES_BY_KIND: Partial<Record<ChatContent["kind"], string>> = {
  photo: "Love that photo! Where did you take it?",
  video: "Watched it twice already",
  voice: "Listened to it on my way to the library. Agreed!",
  system: "Sorry I missed your call, I'm in a lecture. Message me!",
};

/**
 * Reads, types and answers each direct message that arrives from now on, with the app's own code.
 * `stepDelayMs` separates the steps, so that the sender sees each status.
 */
export function answerMessages(session: Session, stepDelayMs: number): void {
  const startTime = Date.now();
  const answeringIds = new Set<string>();
  let replyCount = 0;

  async function answerConversation(conversationId: string): Promise<void> {
    answeringIds.add(conversationId);
    await delay(stepDelayMs);
    const kind = getSummary(session, conversationId).previews.at(-1)?.content.kind ?? "text";
    markConversationRead(session, conversationId);
    createTypingReporter(session, conversationId)();
    await delay(stepDelayMs);
    const text = REPLIES_BY_KIND[kind] ?? TEXT_REPLIES[replyCount % TEXT_REPLIES.length] ?? "";
    replyCount += 1;
    await sendMessage(session, conversationId, { kind: "text", text });
    answeringIds.delete(conversationId);
    answerUnreadConversations();
  }

  function answerUnreadConversations(): void {
    for (const { id, type } of getConversationList(session).store.getState().conversations ?? []) {
      const hasNewMessage = getSummary(session, id).unread.some(
        ({ sentAt }) => sentAt >= startTime,
      );
      if (type === "direct" && hasNewMessage && !answeringIds.has(id)) void answerConversation(id);
    }
  }

  startChats(session);
  getSummaries(session).store.subscribe(answerUnreadConversations);
  getConversationList(session).store.subscribe(answerUnreadConversations);
}
