import {
  assistantQuotaSchema,
  countRemainingQuestions,
  DAILY_QUESTION_LIMIT,
} from "@domain/assistant/assistant";
import { parseOptionalDocument } from "@domain/documents";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";

export function getQuotaReference(userId: string) {
  return firestore.doc(`assistantQuotas/${userId}`);
}

/** Counts one question on the day `dayKey`, or refuses with `quotaExhausted`. */
async function reserveQuestion(userId: string, dayKey: string): Promise<void> {
  const reference = getQuotaReference(userId);
  await firestore.runTransaction(async (transaction) => {
    const quota = parseOptionalDocument(assistantQuotaSchema, await transaction.get(reference));
    const remainingCount = countRemainingQuestions(quota, dayKey);
    if (remainingCount <= 0) {
      throw createRefusal("quotaExhausted", `the daily limit is ${DAILY_QUESTION_LIMIT} questions`);
    }
    transaction.set(reference, {
      dayKey,
      questionCount: DAILY_QUESTION_LIMIT - remainingCount + 1,
    });
  });
}

/** Returns a question that got no answer, unless the day has changed since it was reserved. */
export async function refundQuestion(userId: string, dayKey: string): Promise<void> {
  const reference = getQuotaReference(userId);
  await firestore.runTransaction(async (transaction) => {
    const quota = parseOptionalDocument(assistantQuotaSchema, await transaction.get(reference));
    if (quota?.dayKey === dayKey)
      transaction.update(reference, { questionCount: quota.questionCount - 1 });
  });
}

/** Reserves a question and runs `prepare` at the same time. If `prepare` fails, nothing is counted. */
export async function reserveQuestionWhile<Result>(
  userId: string,
  dayKey: string,
  prepare: () => Promise<Result>,
): Promise<Result> {
  const [reservation, preparation] = await Promise.allSettled([
    reserveQuestion(userId, dayKey),
    prepare(),
  ]);
  if (reservation.status === "rejected") throw reservation.reason;
  if (preparation.status === "fulfilled") return preparation.value;
  await refundQuestion(userId, dayKey);
  throw preparation.reason;
}
