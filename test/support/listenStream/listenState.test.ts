import { applyRequest, applyResponse, isStale } from "./listenState";

const TARGET_ID = 2;

const createTargetChange = (targetChangeType, cause = null) => ({
  targetChange: { targetChangeType, targetIds: [TARGET_ID], cause },
});
const createVersion = (seconds) => ({
  documentChange: {
    document: { name: "posts/a", updateTime: { seconds } },
    targetIds: [TARGET_ID],
    removedTargetIds: [],
  },
});
const CURRENT = createTargetChange("CURRENT");
const DELETION = { documentDelete: { document: "posts/a", removedTargetIds: [TARGET_ID] } };

function createState(responses) {
  const state = new Map();
  applyRequest(state, { database: "db", addTarget: { targetId: TARGET_ID, documents: {} } });
  for (const response of responses) applyResponse(state, response);
  return state;
}

describe("against a server that holds version 2", () => {
  const expectedState = createState([createVersion(2), CURRENT]);

  it.each([
    ["skipped the update", [createVersion(1), CURRENT]],
    ["sent the older version last", [createVersion(2), createVersion(1), CURRENT]],
    ["stopped before the target was current", [createVersion(2)]],
  ])("finds a stream stale that %s", (_fault, responses) => {
    expect(isStale(createState(responses), expectedState)).toBe(true);
  });

  it("accepts a stream that received the update", () => {
    const state = createState([createVersion(1), CURRENT, createVersion(2)]);
    expect(isStale(state, expectedState)).toBe(false);
  });

  it("ignores a target that the rules denied", () => {
    const state = createState([createTargetChange("REMOVE", { code: 7 })]);
    expect(isStale(state, expectedState)).toBe(false);
  });
});

describe("against a server without the document", () => {
  const expectedState = createState([CURRENT]);

  it("finds a stream stale that skipped the deletion", () => {
    expect(isStale(createState([createVersion(1), CURRENT]), expectedState)).toBe(true);
  });

  it.each([
    ["a deletion", [DELETION]],
    ["a reset", [createTargetChange("RESET"), CURRENT]],
  ])("accepts a stream that received %s", (_change, responses) => {
    const state = createState([createVersion(1), CURRENT, ...responses]);
    expect(isStale(state, expectedState)).toBe(false);
  });
});
