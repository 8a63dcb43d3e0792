import { Timestamp, type Transaction } from "firebase-admin/firestore";
import { accountSchema, type Account } from "@domain/accounts/account";
import type { University } from "@domain/accounts/university";
import { parseOptionalDocument } from "@domain/documents";
import { getAwardEventIds, type Award } from "@domain/tokens/award";
import { ALL_TIME_PERIOD, getWeekPeriod } from "@domain/tokens/ranking";
import { AWARD_AMOUNTS } from "@domain/tokens/tokenEvent";
import { firestore } from "../core/firebase";
import { readStoredScore, writeScore } from "./scores";

/** The first unused event document, or null when `award` was given or its limit is reached. */
async function findFreeEvent(transaction: Transaction, award: Award, timeZone: string) {
  const events = await transaction.getAll(
    ...getAwardEventIds(award, timeZone).map((id) => firestore.doc(`tokenEvents/${id}`)),
  );
  if (events.some((event) => event.get("sourceId") === award.sourceId)) return null;
  return events.find((event) => !event.exists)?.ref ?? null;
}

/** Null for an account that is deleted or has not finished onboarding. */
async function findEligibleAccount(
  transaction: Transaction,
  userId: string,
): Promise<Account | null> {
  const [accountSnapshot, profileSnapshot] = await Promise.all([
    transaction.get(firestore.doc(`accounts/${userId}`)),
    transaction.get(firestore.doc(`profiles/${userId}`)),
  ]);
  const account = parseOptionalDocument(accountSchema, accountSnapshot);
  return account?.status !== "deleted" && profileSnapshot.exists ? account : null;
}

/** Records `award` with the balances and scores in one transaction. Repeating it changes nothing. */
export async function awardTokens(university: University, award: Award): Promise<void> {
  const { userId, reason, sourceId, earnedAt } = award;
  const amount = AWARD_AMOUNTS[reason];
  const periods = [ALL_TIME_PERIOD, getWeekPeriod(earnedAt, university.timeZone)];

  await firestore.runTransaction(async (transaction) => {
    const event = await findFreeEvent(transaction, award, university.timeZone);
    if (!event) return;
    const account = await findEligibleAccount(transaction, userId);
    if (!account) return;
    const storedScores = await Promise.all(
      periods.map((period) => readStoredScore(transaction, university.id, period, userId)),
    );

    const createdAt = Timestamp.fromMillis(earnedAt);
    const tokenBalance = account.tokenBalance + amount;
    transaction.create(event, { userId, reason, sourceId, amount, createdAt });
    transaction.update(firestore.doc(`accounts/${userId}`), { tokenBalance });
    transaction.update(firestore.doc(`profiles/${userId}`), { tokenBalance });
    for (const stored of storedScores) {
      writeScore(transaction, stored, {
        id: userId,
        points: (stored.score?.points ?? 0) + amount,
        reachedAt: Math.max(stored.score?.reachedAt ?? 0, earnedAt),
      });
    }
  });
}
