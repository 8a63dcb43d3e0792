import { useEffect, useMemo, useState } from "react";
import type { Score } from "@domain/tokens/ranking";
import { useSession } from "@/hooks/contexts";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import {
  createRemoteStanding,
  createScoreSource,
  fetchScoreBefore,
  type Standing,
} from "./rankingQueries";
import { usePagedItems } from "./usePagedItems";

export interface OwnPosition extends Standing {
  /** The score one rank higher, when it is known. */
  scoreAhead: Score | undefined;
}

/** The score before `standing`, fetched again whenever `standing` changes. */
function useScoreAhead(period: string, standing: Standing | null | undefined): Score | undefined {
  const session = useSession();
  const [result, setResult] = useState<{ standing: Standing; scoreAhead: Score | undefined }>();

  useEffect(() => {
    if (!standing) return;
    fetchScoreBefore(session, period, standing.score).then(
      (scoreAhead) => setResult({ standing, scoreAhead }),
      // The own position is complete without its "to pass" caption.
      () => undefined,
    );
  }, [session, period, standing]);

  return result?.standing === standing ? result?.scoreAhead : undefined;
}

/** The scores of one period, which must not change, and the signed-in user's position in them. */
export function useRanking(period: string) {
  const session = useSession();
  const [source, remoteStanding] = useMemo(
    () =>
      [
        createScoreSource(session, period),
        createRemoteStanding(session, period, session.userId),
      ] as const,
    [session, period],
  );
  const { items: scores, reload, ...paging } = usePagedItems(source);
  const { value: standing, failureReason: standingFailureReason } = useRemoteValue(remoteStanding);

  // A listed position comes from the list, so that the pinned row never disagrees with it.
  const ownIndex = scores?.findIndex((score) => score.id === session.userId) ?? -1;
  const listedScore = scores?.[ownIndex];
  const scoreAhead = useScoreAhead(period, scores && !listedScore ? standing : undefined);
  const ownPosition: OwnPosition | null | undefined = listedScore
    ? { score: listedScore, rank: ownIndex + 1, scoreAhead: scores?.[ownIndex - 1] }
    : standing && { ...standing, scoreAhead };

  return {
    ...paging,
    failureReason: paging.failureReason ?? (listedScore ? null : standingFailureReason),
    scores,
    ownPosition,
    reload() {
      reload();
      remoteStanding.reload();
    },
  };
}
