import { DAY_MS, HOUR_MS } from "../time";
import { createEmptyPlanForm, createPlanFormSchema, toPlanFormValues } from "./planForm";

const NOW = Date.UTC(2027, 2, 27, 12, 10);
const VALUES = { ...createEmptyPlanForm(NOW), title: "Pub quiz", placeName: "The Old Bell" };
const STORED_PLAN = {
  startsAt: NOW - HOUR_MS,
  visibility: "university",
  attendeeIds: ["a", "b", "c"],
};

function parseForm(overrides, storedPlan = null) {
  return createPlanFormSchema(storedPlan, () => NOW).safeParse({ ...VALUES, ...overrides });
}

function listIssues(overrides, storedPlan = null) {
  const issues = parseForm(overrides, storedPlan).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path[0]}:${message}`);
}

it("starts a new plan on the first half hour that is an hour away", () => {
  expect(VALUES.startsAt).toBe(Date.UTC(2027, 2, 27, 13, 30));
});

it("trims the texts and converts the pin and the capacity", () => {
  const { data } = parseForm({ title: " Quiz ", capacity: " 12 ", pin: { lat: 1, lng: 2 } });

  expect(data).toMatchObject({ title: "Quiz", capacity: 12, lat: 1, lng: 2 });
});

it("restores the form from its own result", () => {
  const values = { ...VALUES, capacity: "12", pin: { lat: 0, lng: 0 } };

  expect(toPlanFormValues(parseForm(values).data)).toEqual(values);
});

it.each([
  ["a blank title", { title: "  " }, "title:required"],
  ["a line break in the title", { title: "a\nb" }, "title:singleLine"],
  ["a title of 81 characters", { title: "a".repeat(81) }, "title:tooLong"],
  ["a blank place", { placeName: "" }, "placeName:required"],
  ["a start at the present", { startsAt: NOW }, "startsAt:startPassed"],
  ["an end equal to the start", { endsAt: VALUES.startsAt }, "endsAt:endBeforeStart"],
  ["a duration of 15 days", { endsAt: VALUES.startsAt + 15 * DAY_MS }, "endsAt:durationTooLong"],
  ["a capacity of 0", { capacity: "0" }, "capacity:capacityRange"],
  ["a capacity of 2001", { capacity: "2001" }, "capacity:capacityRange"],
  ["a fractional capacity", { capacity: "2.5" }, "capacity:capacityRange"],
])("refuses %s", (_name, overrides, expectedIssue) => {
  expect(listIssues(overrides)).toEqual([expectedIssue]);
});

it("reports a passed start together with a missing title", () => {
  expect(listIssues({ title: "", startsAt: NOW })).toHaveLength(2);
});

describe("editing a running plan with three attendees", () => {
  it("keeps the start that has passed", () => {
    expect(listIssues({ startsAt: STORED_PLAN.startsAt, capacity: "3" }, STORED_PLAN)).toEqual([]);
  });

  it.each([
    ["a capacity of 2", { capacity: "2" }, "capacity:belowAttendees"],
    ["narrowing it to friends", { visibility: "friends" }, "visibility:audienceHasJoined"],
    ["an end in the past", { startsAt: STORED_PLAN.startsAt, endsAt: NOW - 1 }, "endsAt:endPassed"],
  ])("refuses %s", (_name, overrides, expectedIssue) => {
    expect(listIssues(overrides, STORED_PLAN)).toEqual([expectedIssue]);
  });
});
