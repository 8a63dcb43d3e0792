import { getPlanState } from "./plan";

const PLAN = { state: "open", endsAt: 1000, capacity: 2, attendeeIds: ["a"] };

it.each([
  ["open below its capacity", {}, 0, "open"],
  ["full at its capacity", { attendeeIds: ["a", "b"] }, 0, "full"],
  ["open again after its capacity rises", { state: "full", capacity: 3 }, 0, "open"],
  ["full at 2,000 without a capacity", { capacity: null, attendeeIds: Array(2000) }, 0, "full"],
  ["open at its end", {}, 1000, "open"],
  ["past after its end", {}, 1001, "past"],
  ["still cancelled after its end", { state: "cancelled" }, 1001, "cancelled"],
])("is %s", (_name, overrides, now, expectedState) => {
  expect(getPlanState({ ...PLAN, ...overrides }, now)).toBe(expectedState);
});
