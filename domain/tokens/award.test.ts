import { listPlanAwards } from "./award";

const PLAN = {
  id: "p",
  hostId: "host",
  state: "past",
  hidden: false,
  attendeeIds: ["a", "b", "c"],
};

it.each([
  ["three attendees and their host", {}, ["host", "a", "b", "c"]],
  ["two attendees without their host", { attendeeIds: ["a", "b"] }, ["a", "b"]],
  ["nobody for a cancelled plan", { state: "cancelled" }, []],
  ["nobody for a plan that has not ended", { state: "full" }, []],
  ["nobody for a hidden plan", { hidden: true }, []],
])("awards %s", (_name, overrides, expectedUserIds) => {
  const awards = listPlanAwards({ ...PLAN, ...overrides });

  expect(awards.map((award) => award.userId)).toEqual(expectedUserIds);
});
