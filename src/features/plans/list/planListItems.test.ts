import { HOUR_MS } from "@domain/time";
import { buildTestPlan } from "../../../../test/support/planFactories";
import { setPhoneTimeZone } from "../../../../test/support/timeZone";
import { formatTimeRange } from "../formatPlan";
import { filterPlans, groupPlansByDay, NO_FILTER } from "./planListItems";

setPhoneTimeZone("Europe/London");

const HOST = { userId: "host", universityId: "university" };
const NOW = Date.parse("2027-03-27T12:00Z");

function buildPlan(title, startsAt, overrides = {}) {
  return buildTestPlan(HOST, { title, startsAt, ...overrides });
}

function listTitles(plans, now) {
  return groupPlansByDay(plans, now).map((item) => item.title ?? item.plan.title);
}

it("features the next plan and lists a running one first below it", () => {
  const plans = [
    buildPlan("Later", NOW + 3 * HOUR_MS),
    buildPlan("Next", NOW + HOUR_MS),
    buildPlan("Running", NOW - HOUR_MS),
  ];

  expect(listTitles(plans, NOW)).toEqual(["Next", "Happening now", "Running", "Today", "Later"]);
});

it("leaves out a plan that has ended before the server marks it as past", () => {
  expect(filterPlans([buildPlan("Ended", NOW - 3 * HOUR_MS)], NO_FILTER, null, NOW)).toEqual([]);
});

describe("a plan on 29 March at 10:00, across London's clock change on the 28th", () => {
  const plan = buildPlan("Quiz", Date.parse("2027-03-29T09:00Z"));

  it("is shown at 10:00", () => {
    expect(formatTimeRange(plan)).toMatch(/^10:00\sAM – 12:00\sPM$/);
  });

  it.each([
    ["2027-03-27T23:59Z", "Mon, Mar 29"],
    ["2027-03-28T00:00Z", "Tomorrow"],
    ["2027-03-28T22:59Z", "Tomorrow"],
    ["2027-03-28T23:00Z", "Today"],
  ])("at %s is under the heading %s", (time, expectedHeading) => {
    const now = Date.parse(time);

    expect(listTitles([buildPlan("Next", now + 1), plan], now)[1]).toBe(expectedHeading);
  });
});
