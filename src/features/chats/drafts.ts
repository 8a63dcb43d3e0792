import { z } from "zod";
import { defineSessionSingleton, type Session } from "@/services/session/session";
import { createPersistedStore } from "@/services/session/persistedStore";

/** More code units than any message may have. It keeps a huge paste from filling the storage. */
const MAX_DRAFT_LENGTH = 70_000;

const draftsSchema = z.object({ drafts: z.record(z.string(), z.string()) });

/** Unsent text by conversation id. */
export const getDrafts = defineSessionSingleton((session) =>
  createPersistedStore(session, "chatDrafts", draftsSchema, { drafts: {} }),
);

export function getDraft(session: Session, conversationId: string): string {
  return getDrafts(session).store.getState().drafts[conversationId] ?? "";
}

export function setDraft(session: Session, conversationId: string, text: string): void {
  const { store, save } = getDrafts(session);
  const drafts = { ...store.getState().drafts, [conversationId]: text.slice(0, MAX_DRAFT_LENGTH) };
  if (text === "") delete drafts[conversationId];
  store.setState({ drafts });
  void save();
}
