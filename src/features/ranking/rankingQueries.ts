import {
  collection,
  doc,
  documentId,
  endBefore,
  getCountFromServer,
  getDocsFromServer,
  limit,
  limitToLast,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type QueryConstraint,
} from "firebase/firestore";
import { z } from "zod";
import { parseDocument } from "@domain/documents";
import {
  compareScores,
  getRankingPath,
  RANKING_PAGE_SIZE,
  rankingSchema,
  scoreSchema,
  type Score,
} from "@domain/tokens/ranking";
import { getFailureReason } from "@/services/firebase/failureReason";
import { listenToDocument } from "@/services/firebase/listeners";
import { createRemoteValue, type RemoteValue } from "@/services/session/remoteValue";
import type { Session } from "@/services/session/session";
import type { PageSource } from "./usePagedItems";

const standingSchema = z.object({ score: scoreSchema, rank: z.int() });
export type Standing = z.infer<typeof standingSchema>;

function getScoresPath(session: Session, period: string): string {
  return `${getRankingPath(session.universityId, period)}/scores`;
}

function queryScores(session: Session, period: string, ...constraints: QueryConstraint[]) {
  return query(
    collection(session.firestore, getScoresPath(session, period)),
    orderBy("points", "desc"),
    orderBy("reachedAt"),
    orderBy(documentId()),
    ...constraints,
  );
}

function toCursor({ points, reachedAt, id }: Score) {
  return [points, Timestamp.fromMillis(reachedAt), id];
}

async function fetchScores(session: Session, period: string, ...constraints: QueryConstraint[]) {
  const snapshots = await getDocsFromServer(queryScores(session, period, ...constraints));
  return snapshots.docs.map((snapshot) => parseDocument(scoreSchema, snapshot));
}

function fetchScoresAfter(session: Session, period: string, score: Score): Promise<Score[]> {
  return fetchScores(session, period, startAfter(...toCursor(score)), limit(RANKING_PAGE_SIZE));
}

export async function fetchScoreBefore(session: Session, period: string, score: Score) {
  const scores = await fetchScores(session, period, endBefore(...toCursor(score)), limitToLast(1));
  return scores[0];
}

export async function fetchRank(session: Session, period: string, score: Score): Promise<number> {
  const ahead = await getCountFromServer(
    queryScores(session, period, endBefore(...toCursor(score))),
  );
  return ahead.data().count + 1;
}

function createRemoteLeaders(session: Session, period: string): RemoteValue<Score[]> {
  const path = getRankingPath(session.universityId, period);
  return createRemoteValue(session, path, z.array(scoreSchema), ({ onValue, onFailure }) =>
    listenToDocument(doc(session.firestore, path), rankingSchema, {
      onValue: (ranking) => onValue(ranking?.leaders ?? []),
      onFailure,
    }),
  );
}

export function createScoreSource(session: Session, period: string): PageSource<Score> {
  return {
    firstPage: createRemoteLeaders(session, period),
    pageSize: RANKING_PAGE_SIZE,
    fetchPageAfter: (score) => fetchScoresAfter(session, period, score),
    compareItems: compareScores,
  };
}

/** Null while `userId` has no score in `period`. The rank is counted again when the score changes. */
export function createRemoteStanding(
  session: Session,
  period: string,
  userId: string,
): RemoteValue<Standing | null> {
  const reference = doc(session.firestore, getScoresPath(session, period), userId);
  return createRemoteValue(session, reference.path, standingSchema.nullable(), (observer) => {
    let latestScore: Score | null = null;

    async function reportStanding(score: Score | null): Promise<void> {
      latestScore = score;
      try {
        const standing = score && { score, rank: await fetchRank(session, period, score) };
        if (score === latestScore) observer.onValue(standing);
      } catch (error) {
        observer.onFailure(getFailureReason(error));
      }
    }

    return listenToDocument(reference, scoreSchema, {
      onValue: (score) => void reportStanding(score),
      onFailure: observer.onFailure,
    });
  });
}
