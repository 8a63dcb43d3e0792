import { error as logError } from "firebase-functions/logger";
import { getDayKey } from "@domain/time";
import type { RequestContext } from "../core/callables";
import { createRefusal } from "../core/refusal";
import type { Admission } from "./admission";
import type { AssistantModel, ModelMessage } from "./AssistantModel";
import { countHeldQuestion, refundQuestion } from "./quota";
import { saveExchange } from "./turns";

/** Forwards the model's chunks to the caller, and resolves to what arrived even if the stream broke. */
async function relayAnswer(
  model: AssistantModel,
  prompt: ModelMessage[],
  response: RequestContext["response"],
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
  { userId, timeZone, promptPrefix, isHeld }: Admission,
  { now, response }: RequestContext,
): Promise<{ answer: string }> {
  const dayKey = getDayKey(now, timeZone);
  const [{ answer, isComplete }] = await Promise.all([
    relayAnswer(model, [...promptPrefix, { role: "user", content: question }], response),
    isHeld && countHeldQuestion(userId, dayKey),
  ]);
  if (answer === "") await refundQuestion(userId, dayKey);
  else await saveExchange(userId, { exchangeId, question, answer, isComplete, askedAt: now });

  if (!isComplete)
    throw createRefusal("unavailable", `the model stopped after ${answer.length} characters`);
  return { answer };
}
