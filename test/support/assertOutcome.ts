import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

/** For `it.each` tables of rules tests, whose first column is the expected outcome. */
export function assertOutcome(outcome: "allows" | "denies", request: Promise<unknown>) {
  return outcome === "allows" ? assertSucceeds(request) : assertFails(request);
}
