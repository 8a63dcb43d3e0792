import { collection, limit, orderBy, query } from "firebase/firestore";
import { createStore } from "zustand/vanilla";
import {
  askAssistantContract,
  assistantQuotaSchema,
  assistantTurnSchema,
  clearAssistantHistoryContract,
  QUESTION_HOLD_MS,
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
  /** Dropped whenever the history changes, because the server prepared it with the old history. */
  let preparedExchange: { id: string; expiresAt: number } | null = null;

  function stopAnswer(): void {
    abortController.abort();
  }

  /** Lets the server start up, check the quota and load the prompt before the question is sent. */
  async function prepareQuestion(): Promise<void> {
    const isStreaming = store.getState().latestExchange?.status === "streaming";
    if (isStreaming || (preparedExchange && Date.now() < preparedExchange.expiresAt)) return;
    preparedExchange = { id: createId(), expiresAt: Date.now() + QUESTION_HOLD_MS };
    // After a failure the question is only answered later, and it reports failures of its own.
    await session.call(askAssistantContract, { exchangeId: preparedExchange.id }).catch(() => null);
  }

  /** Pass the `id` of an incomplete exchange to answer it again. */
  async function askQuestion(
    question: string,
    id = preparedExchange?.id ?? createId(),
  ): Promise<void> {
    preparedExchange = null;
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
    preparedExchange = null;
    store.setState({ latestExchange: null });
  }

  session.onClose(stopAnswer);
  const history = createRemoteQuery(session, "assistantTurns", newestTurns, assistantTurnSchema);
  return { store, history, prepareQuestion, askQuestion, stopAnswer, clearHistory };
});
