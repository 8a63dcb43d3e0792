import { MINUTE_MS } from "@domain/time";
import { runWithFaults } from "../support/faultRun";

/**
 * The emulator can corrupt a Listen stream, which the SDK takes for RESOURCE_EXHAUSTED and answers
 * with a back-off of up to 90 s. One run reconnects often enough to meet that several times.
 */
const RUN_TIMEOUT_MS = 6 * MINUTE_MS;

jest.setTimeout(RUN_TIMEOUT_MS + MINUTE_MS);

it("loses, duplicates, reorders and garbles no message while connections drop and clients restart", async () => {
  const options = {
    seed: 1,
    clientCount: 4,
    messagesPerClient: 10,
    faultPercentage: 40,
    timeoutMs: RUN_TIMEOUT_MS,
  };

  const { faultCount, storedCount, defects } = await runWithFaults(options);

  expect(faultCount).toBeGreaterThan(8);
  expect(defects).toEqual({ lost: 0, duplicated: 0, reordered: 0, undecryptable: 0, stuck: 0 });
  expect(storedCount).toBe(40);
});
