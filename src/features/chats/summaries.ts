import { z } from "zod";
import { defineSessionSingleton, type Session } from "@/services/session/session";
import { createPersistedStore } from "@/services/session/persistedStore";
import { applyOwnReceipt, EMPTY_SUMMARY, summarySchema, type Summary } from "./summary";

const summariesSchema = z.object({ summaries: z.record(z.string(), summarySchema) });

export const getSummaries = defineSessionSingleton((session) =>
  createPersistedStore(session, "chatSummaries", summariesSchema, { summaries: {} }),
);

export function getSummary(session: Session, conversationId: string): Summary {
  return getSummaries(session).store.getState().summaries[conversationId] ?? EMPTY_SUMMARY;
}

/** Applies `update` to each of `conversationIds` in one change. Resolves to whether it is stored. */
export async function updateSummaries(
  session: Session,
  conversationIds: string[],
  update: (summary: Summary, conversationId: string) => Summary,
): Promise<boolean> {
  const { store, loaded, save } = getSummaries(session);
  await loaded;
  const changes = conversationIds.flatMap((id) => {
    const summary = getSummary(session, id);
    const updated = update(summary, id);
    return updated === summary ? [] : [[id, updated] as const];
  });
  if (changes.length === 0) return true;
  store.setState(({ summaries }) => ({
    summaries: { ...summaries, ...Object.fromEntries(changes) },
  }));
  return save();
}

/** Marks everything received so far as read. The receipt follows when the server is reachable. */
export function markConversationRead(session: Session, conversationId: string): void {
  void updateSummaries(session, [conversationId], (summary) =>
    applyOwnReceipt(summary, { readAt: summary.ownWatermarks.deliveredAt }),
  );
}
