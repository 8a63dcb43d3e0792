import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { firestore } from "./firebase";
import { createRefusal } from "./refusal";

export interface RateLimit {
  maxCount: number;
  windowMs: number;
  /** The reason of the refusal. Defaults to `rateLimited`. */
  reason?: string;
}

/**
 * Counts `amount` of `action` by `subjectId` in the current fixed window, and refuses it past the limit.
 * The count is written before it is read, so parallel requests cannot exceed `maxCount`.
 */
export async function enforceRateLimit(
  action: string,
  subjectId: string,
  { maxCount, windowMs, reason = "rateLimited" }: RateLimit,
  now: number,
  amount = 1,
): Promise<void> {
  const windowIndex = Math.floor(now / windowMs);
  const expiresAt = Timestamp.fromMillis((windowIndex + 1) * windowMs);
  const counter = firestore.doc(`rateLimits/${subjectId}_${action}_${windowIndex}`);
  await counter.set({ subjectId, count: FieldValue.increment(amount), expiresAt }, { merge: true });
  const count: number = (await counter.get()).get("count");
  if (count > maxCount) {
    throw createRefusal(reason, `${action} allows a count of ${maxCount} in ${windowMs} ms`);
  }
}
