import { QUESTION_HOLD_MS } from "@domain/assistant/assistant";
import { getDayKey, SECOND_MS } from "@domain/time";
import type { CallerContext } from "../core/callables";
import { getTimeZone } from "../core/timeZones";
import type { ModelMessage } from "./AssistantModel";
import { loadPromptPrefix } from "./prompt";
import { countQuestion, holdQuestion, refundQuestion } from "./quota";

/** Shorter than the hold, which must last until the question is counted. */
const PREPARED_ADMISSION_TTL_MS = QUESTION_HOLD_MS - 15 * SECOND_MS;

/** What an authorized caller needs to have one question answered. */
export interface Admission {
  userId: string;
  timeZone: string;
  promptPrefix: ModelMessage[];
  /** True when the question is held in the quota, and not counted yet. */
  isHeld: boolean;
}

/** By device id and exchange id. A question that reaches another instance is admitted anew. */
const preparedAdmissions = new Map<string, Admission & { expiresAt: number }>();

/** Counts the question while it loads the prompt. If the loading fails, nothing is counted. */
export async function admitQuestion(
  exchangeId: string,
  { account, now }: CallerContext,
): Promise<Admission> {
  const timeZone = await getTimeZone(account.universityId, now);
  const dayKey = getDayKey(now, timeZone);
  const [counting, loading] = await Promise.allSettled([
    countQuestion(account.id, dayKey, now),
    loadPromptPrefix(account, exchangeId, timeZone, now),
  ]);
  if (counting.status === "rejected") throw counting.reason;
  if (loading.status === "rejected") {
    await refundQuestion(account.id, dayKey);
    throw loading.reason;
  }
  return { userId: account.id, timeZone, promptPrefix: loading.value, isHeld: false };
}

/** Admits a question that is still being typed, if the quota can hold one. */
export async function prepareAdmission(
  exchangeId: string,
  { account, deviceId, now }: CallerContext,
): Promise<void> {
  const timeZone = await getTimeZone(account.universityId, now);
  if (!(await holdQuestion(account.id, getDayKey(now, timeZone), now))) return;
  for (const [key, { expiresAt }] of preparedAdmissions) {
    if (expiresAt <= now) preparedAdmissions.delete(key);
  }
  preparedAdmissions.set(`${deviceId}/${exchangeId}`, {
    userId: account.id,
    timeZone,
    promptPrefix: await loadPromptPrefix(account, exchangeId, timeZone, now),
    isHeld: true,
    expiresAt: now + PREPARED_ADMISSION_TTL_MS,
  });
}

/** Returns the admission that `deviceId` prepared for `exchangeId`, once. */
export function takePreparedAdmission(
  exchangeId: string,
  deviceId: string,
  now: number,
): Admission | null {
  const key = `${deviceId}/${exchangeId}`;
  const admission = preparedAdmissions.get(key);
  preparedAdmissions.delete(key);
  return admission && now < admission.expiresAt ? admission : null;
}
