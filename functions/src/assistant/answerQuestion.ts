import { error as logError } from "firebase-functions/logger";
import { getDayKey } from "@domain/time";
import type { CallerContext } from "../core/callables";
import { createRefusal } from "../core/refusal";
import { getTimeZone } from "../core/timeZones";
import { listVisiblePlans } from "../plans/visiblePlans";
import type { AssistantModel, ModelMessage } from "./AssistantModel";
import { createPrompt } from "./prompt";
import { refundQuestion, reserveQuestionWhile } from "./quota";
import { listRecentTurns, saveExchange } from "./turns";

const CONTEXT_PLAN_COUNT = 15;

/** Forwards the model's chunks to the caller, and resolves to what arrived even if the stream broke. */
async function relayAnswer(
  model: AssistantModel,
  prompt: ModelMessage[],
  response: CallerContext["response"],
) {
  const signal = response?.signal ?? new AbortController().signal;
  let answer = "";
  try {
    for await (const chunk of model.streamAnswer(prompt, signal)) {
      answer += chunk;
      await response?.sendChunk(chunk);
    }
    return { answer, isComplete: answer !== "" };
  } catch (error) {
    if (!signal.aborted) logError("the assistant model failed", error);
    return { answer, isComplete: false };
  }
}

export async function answerQuestion(
  model: AssistantModel,
  { exchangeId, question }: { exchangeId: string; question: string },
  { account, now, response }: CallerContext,
): Promise<{ answer: string }> {
  const timeZone = await getTimeZone(account.universityId, now);
  const dayKey = getDayKey(now, timeZone);
  const [turns, plans] = await reserveQuestionWhile(account.id, dayKey, () =>
    Promise.all([listRecentTurns(account.id), listVisiblePlans(account, now, CONTEXT_PLAN_COUNT)]),
  );
  const history = turns.filter((turn) => turn.exchangeId !== exchangeId);
  const prompt = createPrompt({ question, history, plans, timeZone, now });

  const { answer, isComplete } = await relayAnswer(model, prompt, response);
  if (answer === "") await refundQuestion(account.id, dayKey);
  else await saveExchange(account.id, { exchangeId, question, answer, isComplete, askedAt: now });

  if (!isComplete)
    throw createRefusal("unavailable", `the model stopped after ${answer.length} characters`);
  return { answer };
}
