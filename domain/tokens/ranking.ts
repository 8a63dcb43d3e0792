import { z } from "zod";
import { idSchema, timestampSchema } from "../schemas";
import { DAY_MS, getDayKey } from "../time";

export const ALL_TIME_PERIOD = "allTime";
export const RANKING_PAGE_SIZE = 20;

/** `universities/{id}/rankings/{period}/scores/{userId}`: written only by the server. */
export const scoreSchema = z.object({
  id: idSchema,
  points: z.int(),
  /** When the user reached `points`. */
  reachedAt: timestampSchema,
});
export type Score = z.infer<typeof scoreSchema>;

/** `universities/{id}/rankings/{period}`: a copy of the first page, so that it costs one read. */
export const rankingSchema = z.object({ leaders: z.array(scoreSchema) });

export function getRankingPath(universityId: string, period: string): string {
  return `universities/${universityId}/rankings/${period}`;
}

/** The period of the week that contains `time`: the date of its Monday in `timeZone`. */
export function getWeekPeriod(time: number, timeZone: string): string {
  // A day key parses as midnight UTC, where every day has the same length.
  const day = new Date(getDayKey(time, timeZone));
  const daysSinceMonday = (day.getUTCDay() + 6) % 7;
  return getDayKey(day.getTime() - daysSinceMonday * DAY_MS, "UTC");
}

/** More points first, then the earlier achiever, then the lower user id. */
export function compareScores(score: Score, otherScore: Score): number {
  return (
    otherScore.points - score.points ||
    score.reachedAt - otherScore.reachedAt ||
    (score.id < otherScore.id ? -1 : 1)
  );
}

/** The first page after one user's score has risen to `score`. */
export function insertLeader(leaders: Score[], score: Score): Score[] {
  return [...leaders.filter((leader) => leader.id !== score.id), score]
    .sort(compareScores)
    .slice(0, RANKING_PAGE_SIZE);
}
