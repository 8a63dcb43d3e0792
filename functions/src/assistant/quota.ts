import {
  assistantQuotaSchema,
  countRemainingQuestions,
  DAILY_QUESTION_LIMIT,
  QUESTION_HOLD_MS,
  type AssistantQuota,
} from "@domain/assistant/assistant";
import { parseOptionalDocument } from "@domain/documents";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";

/** A hold that is never used must not keep a user from the day's last questions. */
const MIN_REMAINING_COUNT_TO_HOLD = 10;

export function getQuotaReference(userId: string) {
  return firestore.doc(`assistantQuotas/${userId}`);
}

/** Writes the changes that `getChanges` returns, in a transaction. Resolves to whether it had any. */
function updateQuota(
  userId: string,
  getChanges: (quota: AssistantQuota | null) => Partial<AssistantQuota> | null,
): Promise<boolean> {
  const reference = getQuotaReference(userId);
  return firestore.runTransaction(async (transaction) => {
    const quota = parseOptionalDocument(assistantQuotaSchema, await transaction.get(reference));
    const changes = getChanges(quota);
    if (changes) transaction.set(reference, changes, { merge: true });
    return changes !== null;
  });
}

function addQuestions(quota: AssistantQuota | null, dayKey: string, addedCount: number) {
  const askedCount = DAILY_QUESTION_LIMIT - countRemainingQuestions(quota, dayKey);
  return { dayKey, questionCount: askedCount + addedCount };
}

function isHeld(quota: AssistantQuota | null, now: number): boolean {
  return quota !== null && now < quota.heldUntil;
}

/** Counts one question on the day `dayKey`, or refuses with `quotaExhausted`. */
export async function countQuestion(userId: string, dayKey: string, now: number): Promise<void> {
  await updateQuota(userId, (quota) => {
    const heldCount = isHeld(quota, now) ? 1 : 0;
    if (countRemainingQuestions(quota, dayKey) <= heldCount) {
      throw createRefusal("quotaExhausted", `the daily limit is ${DAILY_QUESTION_LIMIT} questions`);
    }
    return addQuestions(quota, dayKey, 1);
  });
}

/** Keeps one question from `countQuestion` for `QUESTION_HOLD_MS`. Resolves to whether it could. */
export function holdQuestion(userId: string, dayKey: string, now: number): Promise<boolean> {
  return updateQuota(userId, (quota) =>
    isHeld(quota, now) || countRemainingQuestions(quota, dayKey) < MIN_REMAINING_COUNT_TO_HOLD
      ? null
      : { ...addQuestions(quota, dayKey, 0), heldUntil: now + QUESTION_HOLD_MS },
  );
}

export async function countHeldQuestion(userId: string, dayKey: string): Promise<void> {
  await updateQuota(userId, (quota) => ({ ...addQuestions(quota, dayKey, 1), heldUntil: 0 }));
}

/** Returns a question that got no answer, unless the day has changed since it was counted. */
export async function refundQuestion(userId: string, dayKey: string): Promise<void> {
  await updateQuota(userId, (quota) =>
    quota?.dayKey === dayKey ? addQuestions(quota, dayKey, -1) : null,
  );
}
