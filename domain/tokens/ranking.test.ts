import fc from "fast-check";
import { compareScores, getWeekPeriod, insertLeader, RANKING_PAGE_SIZE } from "./ranking";

// London's clocks go forward on Sunday 28 March 2027, and back on Sunday 31 October.
it.each([
  ["Europe/London", "2027-03-21T23:59:59Z", "2027-03-15"],
  ["Europe/London", "2027-03-22T00:00:00Z", "2027-03-22"],
  ["Europe/London", "2027-03-28T22:59:59Z", "2027-03-22"],
  ["Europe/London", "2027-03-28T23:00:00Z", "2027-03-29"],
  ["Europe/London", "2027-10-31T23:59:59Z", "2027-10-25"],
  ["Europe/London", "2027-11-01T00:00:00Z", "2027-11-01"],
  ["America/Chicago", "2027-01-04T05:59:59Z", "2026-12-28"],
  ["America/Chicago", "2027-01-04T06:00:00Z", "2027-01-04"],
])("in %s, puts %s in the week of %s", (timeZone, time, expectedPeriod) => {
  expect(getWeekPeriod(Date.parse(time), timeZone)).toBe(expectedPeriod);
});

it("ranks the earlier achiever first in a tie", () => {
  const scores = [
    { id: "a", points: 10, reachedAt: 2 },
    { id: "b", points: 10, reachedAt: 1 },
  ];

  expect(scores.sort(compareScores).map((score) => score.id)).toEqual(["b", "a"]);
});

it("keeps the leaders equal to the first page of all scores after any awards", () => {
  const award = fc.record({ userIndex: fc.nat(40), amount: fc.constantFrom(1, 5, 10, 20) });
  fc.assert(
    fc.property(fc.array(award, { minLength: 60, maxLength: 200 }), (awards) => {
      const scores = new Map();
      let leaders = [];
      for (const [reachedAt, { userIndex, amount }] of awards.entries()) {
        const id = `user${userIndex}`;
        scores.set(id, { id, points: (scores.get(id)?.points ?? 0) + amount, reachedAt });
        leaders = insertLeader(leaders, scores.get(id));
      }

      expect(leaders).toEqual([...scores.values()].sort(compareScores).slice(0, RANKING_PAGE_SIZE));
    }),
    { seed: 1, numRuns: 30 },
  );
});
