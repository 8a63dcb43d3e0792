import { FieldValue, Timestamp } from "firebase-admin/firestore";
import type { Account } from "@domain/accounts/account";
import { DAY_MS, getDayKey } from "@domain/time";
import { MAX_TRANSLATIONS_PER_DAY } from "@domain/translation/callables";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";
import { getTimeZone } from "../core/timeZones";

/**
 * Runs `translate` unless the account has used its translations for the university's day.
 * A run that rejects is not counted.
 */
export async function runWithinDailyLimit<Result>(
  account: Account,
  now: number,
  translate: () => Promise<Result>,
): Promise<Result> {
  const timeZone = await getTimeZone(account.universityId, now);
  const counter = firestore.doc(`rateLimits/${account.id}_translation_${getDayKey(now, timeZone)}`);
  const expiresAt = Timestamp.fromMillis(now + 2 * DAY_MS);

  await firestore.runTransaction(async (transaction) => {
    const count: number = (await transaction.get(counter)).get("count") ?? 0;
    if (count >= MAX_TRANSLATIONS_PER_DAY) {
      throw createRefusal("translationLimit", `the daily limit is ${MAX_TRANSLATIONS_PER_DAY}`);
    }
    transaction.set(counter, { subjectId: account.id, count: count + 1, expiresAt });
  });

  try {
    return await translate();
  } catch (error) {
    await counter.update({ count: FieldValue.increment(-1) });
    throw error;
  }
}
