import { Timestamp, type DocumentReference, type Transaction } from "firebase-admin/firestore";
import { parseDocument, parseOptionalDocument } from "@domain/documents";
import {
  getRankingPath,
  insertLeader,
  RANKING_PAGE_SIZE,
  rankingSchema,
  scoreSchema,
  type Score,
} from "@domain/tokens/ranking";
import { firestore } from "../core/firebase";

interface StoredScore {
  ranking: DocumentReference;
  leaders: Score[];
  score: Score | null;
}

export function toScoreDocument({ points, reachedAt }: Score) {
  return { points, reachedAt: Timestamp.fromMillis(reachedAt) };
}

export async function readStoredScore(
  transaction: Transaction,
  universityId: string,
  period: string,
  userId: string,
): Promise<StoredScore> {
  const ranking = firestore.doc(getRankingPath(universityId, period));
  const [rankingSnapshot, scoreSnapshot] = await Promise.all([
    transaction.get(ranking),
    transaction.get(ranking.collection("scores").doc(userId)),
  ]);
  return {
    ranking,
    leaders: parseOptionalDocument(rankingSchema, rankingSnapshot)?.leaders ?? [],
    score: parseOptionalDocument(scoreSchema, scoreSnapshot),
  };
}

/** Writes the shared ranking document only for a score on the first page, so it is rarely contended. */
export function writeScore(transaction: Transaction, stored: StoredScore, score: Score): void {
  transaction.set(stored.ranking.collection("scores").doc(score.id), toScoreDocument(score));
  const leaders = insertLeader(stored.leaders, score);
  if (leaders.includes(score)) transaction.set(stored.ranking, { leaders });
}

/** Copies the first page from the scores again, after one of them was removed. */
export async function rebuildLeaders(ranking: DocumentReference): Promise<void> {
  const firstPage = ranking
    .collection("scores")
    .orderBy("points", "desc")
    .orderBy("reachedAt")
    .limit(RANKING_PAGE_SIZE);
  await firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.get(firstPage);
    const leaders = snapshots.docs.map((snapshot) => parseDocument(scoreSchema, snapshot));
    transaction.set(ranking, { leaders });
  });
}
