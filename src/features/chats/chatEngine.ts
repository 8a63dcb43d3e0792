import type { Session } from "@/services/session/session";
import { getChatSettings } from "./chatSettings";
import { getConversationList } from "./conversations";
import { getDrafts } from "./drafts";
import { getMessageSync } from "./receiving/messageSync";
import { getOutbox } from "./sending/outbox";
import { getReceiptSync } from "./receipts";

/** Starts receiving, sending and acknowledging messages for the rest of the session. */
export function startChats(session: Session): void {
  getConversationList(session);
  getMessageSync(session);
  getReceiptSync(session);
  getOutbox(session);
  getChatSettings(session);
  getDrafts(session);
}

/** Listens again, after a failure or when the user pulls to refresh. */
export function reloadChats(session: Session): void {
  getConversationList(session).restartListener();
  getMessageSync(session).restartListener();
  getReceiptSync(session).restartListener();
}
