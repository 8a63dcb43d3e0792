import { Timestamp } from "firebase-admin/firestore";
import type { University } from "@domain/accounts/university";
import { parseDocument } from "@domain/documents";
import { planSchema } from "@domain/plans/plan";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import {
  createDailyOpenAward,
  getAwardEventIds,
  listPlanAwards,
  type Award,
} from "@domain/tokens/award";
import { ALL_TIME_PERIOD, getRankingPath, getWeekPeriod } from "@domain/tokens/ranking";
import { AWARD_AMOUNTS, tokenEventSchema, type TokenEvent } from "@domain/tokens/tokenEvent";
import { firestore } from "../../functions/src/core/firebase";
import { rebuildLeaders, toScoreDocument } from "../../functions/src/tokens/scores";
import { LAKESIDE, NORTHFIELD, STUDENTS, type Student } from "./students";

const HISTORY_DAY_COUNT = 21;

/** Most active first. The other students have only today's daily award. */
const ACTIVE_HANDLES =
  "tomas amara liwei priya jonas sofia maya omar chloe kwame hana noah zara felix ines dev".split(
    " ",
  );

function listHistoricalAwards({ handle: userId, university }: Student, now: number): Award[] {
  const activityRank = ACTIVE_HANDLES.indexOf(userId);
  const openedAt = now - (activityRank + 1) * MINUTE_MS;
  const awards = [createDailyOpenAward(userId, now, university.timeZone)];
  if (activityRank < 0) return awards;

  for (let dayIndex = 1; dayIndex <= HISTORY_DAY_COUNT; dayIndex += 1) {
    const dayTime = openedAt - dayIndex * DAY_MS;
    const occursEvery = (baseDayCount: number) =>
      (dayIndex + activityRank) % Math.round(baseDayCount * (1 + activityRank / 6)) === 0;
    const addAward = (reason: Award["reason"], hourOffset: number) =>
      awards.push({
        userId,
        reason,
        sourceId: `seed-${dayIndex}`,
        earnedAt: dayTime + hourOffset * HOUR_MS,
      });
    awards.push(createDailyOpenAward(userId, dayTime, university.timeZone));
    if (occursEvery(1)) addAward("post", 0.4);
    if (occursEvery(2)) addAward("plan_attended", 1.7);
    if (occursEvery(5)) addAward("plan_hosted", 2.3);
  }
  return awards;
}

function toTokenEvent({ earnedAt, ...fields }: Award, { timeZone }: University): TokenEvent {
  const [id = ""] = getAwardEventIds({ earnedAt, ...fields }, timeZone);
  return { ...fields, id, amount: AWARD_AMOUNTS[fields.reason], createdAt: earnedAt };
}

function sumEvents(userId: string, events: TokenEvent[]) {
  return {
    id: userId,
    points: events.reduce((sum, event) => sum + event.amount, 0),
    reachedAt: Math.max(...events.map((event) => event.createdAt)),
  };
}

/** Recomputes the totals from all events, since triggers award the seeded posts meanwhile. */
async function writeAwards({ handle, university }: Student, awards: Award[], week: string) {
  await firestore.runTransaction(async (transaction) => {
    const account = firestore.doc(`accounts/${handle}`);
    await transaction.get(account);
    const stored = await transaction.get(
      firestore.collection("tokenEvents").where("userId", "==", handle),
    );
    const storedEvents = stored.docs.map((snapshot) => parseDocument(tokenEventSchema, snapshot));
    const newEvents = awards
      .map((award) => toTokenEvent(award, university))
      .filter((event) => !storedEvents.some(({ id }) => id === event.id));
    for (const { id, createdAt, ...fields } of newEvents) {
      const document = { ...fields, createdAt: Timestamp.fromMillis(createdAt) };
      transaction.set(firestore.doc(`tokenEvents/${id}`), document);
    }

    const events = [...storedEvents, ...newEvents];
    const total = sumEvents(handle, events);
    const weekTotal = sumEvents(
      handle,
      events.filter((event) => getWeekPeriod(event.createdAt, university.timeZone) === week),
    );
    const getScore = (period: string) =>
      firestore.doc(`${getRankingPath(university.id, period)}/scores/${handle}`);
    transaction.update(account, { tokenBalance: total.points });
    transaction.update(firestore.doc(`profiles/${handle}`), { tokenBalance: total.points });
    transaction.set(getScore(ALL_TIME_PERIOD), toScoreDocument(total));
    transaction.set(getScore(week), toScoreDocument(weekTotal));
  });
}

export async function seedRanking(now: number): Promise<void> {
  const pastPlans = await firestore.collection("plans").where("state", "==", "past").get();
  const planAwards = pastPlans.docs.flatMap((snapshot) =>
    listPlanAwards(parseDocument(planSchema, snapshot)),
  );
  for (const university of [NORTHFIELD, LAKESIDE]) {
    const week = getWeekPeriod(now, university.timeZone);
    for (const student of STUDENTS.filter((candidate) => candidate.university === university)) {
      const ownPlanAwards = planAwards.filter((award) => award.userId === student.handle);
      await writeAwards(student, [...listHistoricalAwards(student, now), ...ownPlanAwards], week);
    }
    for (const period of [ALL_TIME_PERIOD, week]) {
      await rebuildLeaders(firestore.doc(getRankingPath(university.id, period)));
    }
  }
}
