import type { University } from "@domain/accounts/university";
import type { Award } from "@domain/tokens/award";
import { getRankingPath, type Score } from "@domain/tokens/ranking";
import { splitIntoChunks } from "@domain/splitIntoChunks";
import type { Identity } from "@/services/session/identity";
import { firestore } from "../../functions/src/core/firebase";
import { awardTokens } from "../../functions/src/tokens/awardTokens";
import { rebuildLeaders, toScoreDocument } from "../../functions/src/tokens/scores";
import { createTestId } from "./factories";

/** Gives 10 tokens for attending a plan, unless `overrides` names another reason. */
export async function awardTestTokens(
  university: University,
  { userId }: Identity,
  overrides: Partial<Award> = {},
): Promise<Award> {
  const award: Award = {
    userId,
    reason: "plan_attended",
    sourceId: createTestId(),
    earnedAt: Date.now(),
    ...overrides,
  };
  await awardTokens(university, award);
  return award;
}

/** Stores scores without their events or accounts, for a long ranking. */
export async function createTestScores(universityId: string, period: string, scores: Score[]) {
  const ranking = firestore.doc(getRankingPath(universityId, period));
  for (const chunk of splitIntoChunks(scores, 500)) {
    const batch = firestore.batch();
    for (const score of chunk) {
      batch.set(ranking.collection("scores").doc(score.id), toScoreDocument(score));
    }
    await batch.commit();
  }
  await rebuildLeaders(ranking);
}

export async function readTokenBalance({ userId }: Identity): Promise<number> {
  return (await firestore.doc(`accounts/${userId}`).get()).get("tokenBalance");
}
