import { collection, limit, orderBy, query } from "firebase/firestore";
import { createStore } from "zustand/vanilla";
import {
  assistantQuotaSchema,
  assistantTurnSchema,
  clearAssistantHistoryContract,
} from "@domain/assistant/assistant";
import { createId } from "@/services/crypto/createId";
import { getFailureReason } from "@/services/firebase/failureReason";
import { createRemoteQuery, defineRemoteDocuments } from "@/services/session/remoteValue";
import { defineSessionSingleton } from "@/services/session/session";
import type { Exchange } from "./exchanges";
import { streamAnswer } from "./streamAnswer";

const SHOWN_TURN_COUNT = 100;

export const getRemoteQuota = defineRemoteDocuments("assistantQuotas", assistantQuotaSchema);

export const getAssistant = defineSessionSingleton((session) => {
  const turns = collection(session.firestore, "accounts", session.userId, "assistantTurns");
  const newestTurns = query(turns, orderBy("createdAt", "desc"), limit(SHOWN_TURN_COUNT));
  /** Only the latest exchange is held here. Earlier ones come from `history`. */
  const store = createStore<{ latestExchange: Exchange | null }>(() => ({ latestExchange: null }));
  let abortController = new AbortController();

  function stopAnswer(): void {
    abortController.abort();
  }

  /** Pass the `id` of an incomplete exchange to answer it again. */
  async function askQuestion(question: string, id = createId()): Promise<void> {
    abortController = new AbortController();
    const { signal } = abortController;
    let exchange: Exchange = { id, question, answer: "", status: "streaming", failureReason: null };

    function updateExchange(changes: Partial<Exchange>): void {
      exchange = { ...exchange, ...changes };
      store.setState({ latestExchange: exchange });
    }

    updateExchange({});
    try {
      await streamAnswer(session, { exchangeId: id, question }, signal, (chunk) =>
        updateExchange({ answer: exchange.answer + chunk }),
      );
      updateExchange({ status: "complete" });
    } catch (error) {
      updateExchange({
        status: "incomplete",
        failureReason: signal.aborted ? null : getFailureReason(error),
      });
    }
  }

  async function clearHistory(): Promise<void> {
    await session.call(clearAssistantHistoryContract, {});
    store.setState({ latestExchange: null });
  }

  session.onClose(stopAnswer);
  const history = createRemoteQuery(session, "assistantTurns", newestTurns, assistantTurnSchema);
  return { store, history, askQuestion, stopAnswer, clearHistory };
});
