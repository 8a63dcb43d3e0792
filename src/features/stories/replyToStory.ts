import type { Post } from "@domain/feed/post";
import { openDirectConversation } from "@/features/chats/conversations";
import { sendMessage } from "@/features/chats/sending/outbox";
import type { Session } from "@/services/session/session";

/** Queues `text` as an encrypted direct message to the story's author. */
export async function replyToStory(session: Session, story: Post, text: string): Promise<void> {
  const conversationId = await openDirectConversation(session, story.authorId);
  await sendMessage(session, conversationId, { kind: "text", text, storyId: story.id });
}
