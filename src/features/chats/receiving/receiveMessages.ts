import type { Session } from "@/services/session/session";
import type { ChatMessage } from "../chatMessage";
import { updateSummaries } from "../summaries";
import { applyMessages } from "../summary";
import { getThread } from "../threads";

/** Applies new and changed messages to their threads and summaries. Resolves to whether they are stored. */
export async function receiveMessages(session: Session, messages: ChatMessage[]): Promise<boolean> {
  const conversationIds = [...new Set(messages.map(({ conversationId }) => conversationId))];
  const selectMessages = (id: string) => messages.filter((item) => item.conversationId === id);
  await Promise.all(conversationIds.map((id) => getThread(session, id).loaded));

  const [isStored] = await Promise.all([
    updateSummaries(session, conversationIds, (summary, id) =>
      applyMessages(summary, selectMessages(id), session.userId),
    ),
    ...conversationIds.map((id) => getThread(session, id).applyChanges(selectMessages(id))),
  ]);
  return isStored;
}
