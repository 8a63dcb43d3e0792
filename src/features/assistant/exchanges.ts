import type { AssistantTurn } from "@domain/assistant/assistant";

/** A question with its answer so far. */
export interface Exchange {
  id: string;
  question: string;
  answer: string;
  status: "streaming" | "complete" | "incomplete";
  /** Why the answer broke off in this run of the app. Null when it did not, or was stopped. */
  failureReason: string | null;
}

/** The exchanges, oldest first. `latestExchange` replaces its stored copy: it is what the user saw. */
export function mergeExchanges(
  newestTurnsFirst: AssistantTurn[],
  latestExchange: Exchange | null,
): Exchange[] {
  const exchanges = new Map<string, Exchange>();
  let question: AssistantTurn | undefined;
  for (const turn of [...newestTurnsFirst].reverse()) {
    if (turn.role === "user") {
      question = turn;
    } else if (question?.exchangeId === turn.exchangeId) {
      exchanges.set(turn.exchangeId, {
        id: turn.exchangeId,
        question: question.text,
        answer: turn.text,
        status: turn.isComplete ? "complete" : "incomplete",
        failureReason: null,
      });
    }
  }
  if (latestExchange) exchanges.set(latestExchange.id, latestExchange);
  return [...exchanges.values()];
}
