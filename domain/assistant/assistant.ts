import { z } from "zod";
import { defineCallable } from "../callable";
import { createTextSchema, idSchema, timestampSchema } from "../schemas";
import { MINUTE_MS } from "../time";

export const DAILY_QUESTION_LIMIT = 30;
export const MAX_QUESTION_LENGTH = 1000;
/** How long the server holds a part of the quota for a prepared question. */
export const QUESTION_HOLD_MS = 2 * MINUTE_MS;

export const questionSchema = createTextSchema(MAX_QUESTION_LENGTH).min(1, "required");

/** `accounts/{userId}/assistantTurns/{id}`: written only by the server. */
export const assistantTurnSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Shared by a question and its answer. */
  exchangeId: idSchema,
  role: z.enum(["user", "assistant"]),
  text: z.string(),
  /** False for an answer that was stopped or broke off. */
  isComplete: z.boolean(),
  createdAt: timestampSchema,
});
export type AssistantTurn = z.infer<typeof assistantTurnSchema>;

/** `assistantQuotas/{userId}`: the questions asked on the day `dayKey`. Written only by the server. */
export const assistantQuotaSchema = z.object({
  dayKey: z.string(),
  questionCount: z.int(),
  /** Until this time in epoch milliseconds, one remaining question is held for a prepared one. */
  heldUntil: z.number().default(0),
});
export type AssistantQuota = z.infer<typeof assistantQuotaSchema>;

export function countRemainingQuestions(quota: AssistantQuota | null, dayKey: string): number {
  return DAILY_QUESTION_LIMIT - (quota?.dayKey === dayKey ? quota.questionCount : 0);
}

/**
 * Streams the answer as string chunks. Repeating an `exchangeId` replaces that exchange.
 * Without `question` it only prepares `exchangeId`, so that its answer later starts without a delay.
 * That is not a callable of its own, because two Functions never share an instance's memory.
 */
export const askAssistantContract = defineCallable({
  name: "askAssistant",
  input: z.object({
    exchangeId: z.string().regex(/^[\w-]{1,64}$/),
    question: questionSchema.optional(),
  }),
  output: z.object({ answer: z.string() }).nullable(),
});

export const clearAssistantHistoryContract = defineCallable({
  name: "clearAssistantHistory",
  input: z.strictObject({}),
  output: z.null(),
});
