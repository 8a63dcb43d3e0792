import { DAY_MS } from "@domain/time";
import { ALL_TIME_PERIOD, getRankingPath } from "@domain/tokens/ranking";
import { firestore } from "../../functions/src/core/firebase";
import { leavePlan } from "../../functions/src/plans/attendance";
import { endPlans } from "../../functions/src/plans/endPlans";
import { createTokensFunctions } from "../../functions/src/tokens";
import { purgeTokensData, withdrawTokensData } from "../../functions/src/tokens/purge";
import { matchRefusal, runCallable } from "../support/clients";
import { createTestCampus, createTestUser } from "../support/factories";
import { createTestPost } from "../support/feedFactories";
import { createTestPlan } from "../support/planFactories";
import { awardTestTokens, createTestScores, readTokenBalance } from "../support/tokenFactories";
import { waitUntil } from "../support/waitUntil";

const { claimDailyOpen } = createTokensFunctions();

async function readLeaders(university, period = ALL_TIME_PERIOD) {
  const ranking = await firestore.doc(getRankingPath(university.id, period)).get();
  return ranking.get("leaders").map(({ id, points }) => [id, points]);
}

function awardPost(university, user, time, sourceId = time) {
  const earnedAt = Date.parse(time);
  return awardTestTokens(university, user, {
    reason: "post",
    sourceId: `post${sourceId}`,
    earnedAt,
  });
}

describe("an award", () => {
  it("raises the account's balance, the profile's balance and the score", async () => {
    const { university, maya } = await createTestCampus();

    await awardTestTokens(university, maya);

    const profile = await firestore.doc(`profiles/${maya.userId}`).get();
    expect([await readTokenBalance(maya), profile.get("tokenBalance")]).toEqual([10, 10]);
    expect(await readLeaders(university)).toEqual([[maya.userId, 10]]);
  });

  it.each(["post", "plan_hosted"])("for %s is given once when repeated", async (reason) => {
    const { university, maya } = await createTestCampus();
    const award = await awardTestTokens(university, maya, { reason });
    const expectedBalance = await readTokenBalance(maya);

    await awardTestTokens(university, maya, award);

    expect(await readTokenBalance(maya)).toBe(expectedBalance);
  });

  it("is not given to a deleted account", async () => {
    const { university } = await createTestCampus();
    const user = await createTestUser(university, { account: { status: "deleted" } });

    await awardTestTokens(university, user);

    expect(await readTokenBalance(user)).toBe(0);
  });

  it("counts towards the week that began on Monday 00:00 after a clock change", async () => {
    const { university, maya, tomas } = await createTestCampus();

    await awardPost(university, maya, "2027-03-28T22:59:59Z");
    await awardPost(university, tomas, "2027-03-28T23:00:00Z");

    expect(await readLeaders(university, "2027-03-22")).toEqual([[maya.userId, 5]]);
    expect(await readLeaders(university, "2027-03-29")).toEqual([[tomas.userId, 5]]);
  });

  it("ranks the earlier achiever first even when its trigger runs later", async () => {
    const { university, maya, tomas } = await createTestCampus();

    await awardPost(university, maya, "2027-03-02T10:00:01Z");
    await awardPost(university, tomas, "2027-03-02T10:00:00Z");

    expect((await readLeaders(university)).map(([id]) => id)).toEqual([tomas.userId, maya.userId]);
  });
});

describe("the daily award", () => {
  it("is given once for parallel claims", async () => {
    const { maya } = await createTestCampus();

    await Promise.all([1, 2, 3].map(() => runCallable(claimDailyOpen, maya, {})));

    expect(await readTokenBalance(maya)).toBe(1);
  });

  it("is refused when signed out", async () => {
    await expect(runCallable(claimDailyOpen, null, {})).rejects.toMatchObject(
      matchRefusal("signedOut"),
    );
  });
});

describe("the post award", () => {
  it("is given three times for four parallel posts", async () => {
    const { university, maya } = await createTestCampus();

    await Promise.all(
      [1, 2, 3, 4].map((id) => awardPost(university, maya, "2027-03-02T10:00Z", id)),
    );

    expect(await readTokenBalance(maya)).toBe(15);
  });

  it("is available again after midnight in the university's time zone", async () => {
    const { university, maya } = await createTestCampus();
    for (const id of [1, 2, 3]) await awardPost(university, maya, "2027-06-01T22:59Z", id);

    await awardPost(university, maya, "2027-06-01T23:00Z");

    expect(await readTokenBalance(maya)).toBe(20);
  });

  it("is given for a story", async () => {
    const { maya } = await createTestCampus();

    await createTestPost(maya, { isStory: true });

    await waitUntil(async () => expect(await readTokenBalance(maya)).toBe(5));
  });
});

it("gives 20 to the host and 10 to each of three attendees when a plan ends", async () => {
  const { university, maya, tomas, priya } = await createTestCampus();
  const attendees = [tomas, priya, await createTestUser(university)];
  await createTestPlan(maya, { attendeeIds: attendees.map((user) => user.userId) });

  await endPlans(university.id, Date.now() + 2 * DAY_MS);

  await waitUntil(async () => {
    expect(await Promise.all([maya, ...attendees].map(readTokenBalance))).toEqual([20, 10, 10, 10]);
  });
});

it("awards an attendee who leaves after the end, before the plan is marked as past", async () => {
  const { maya, tomas } = await createTestCampus();
  const plan = await createTestPlan(maya, { attendeeIds: [tomas.userId] });

  await leavePlan(plan.id, tomas.userId, plan.endsAt + 1);

  await waitUntil(async () => expect(await readTokenBalance(tomas)).toBe(10));
});

describe("deleting an account", () => {
  it("moves the next score onto the first page", async () => {
    const { university, maya } = await createTestCampus();
    const scores = Array.from({ length: 21 }, (_, index) => ({
      id: index === 0 ? maya.userId : `user${index}`,
      points: 100 - index,
      reachedAt: 0,
    }));
    await createTestScores(university.id, ALL_TIME_PERIOD, scores);

    await withdrawTokensData(maya.userId);

    expect(await readLeaders(university)).toEqual(
      scores.slice(1).map(({ id, points }) => [id, points]),
    );
  });

  it("purges the events", async () => {
    const { university, maya } = await createTestCampus();
    await awardTestTokens(university, maya);

    await purgeTokensData(maya.userId);

    const events = await firestore
      .collection("tokenEvents")
      .where("userId", "==", maya.userId)
      .get();
    expect(events.size).toBe(0);
  });
});
