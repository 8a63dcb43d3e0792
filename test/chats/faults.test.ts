import { runWithFaults } from "../support/faultRun";

it("loses, duplicates, reorders and garbles no message while connections drop and clients restart", async () => {
  const options = {
    seed: 1,
    clientCount: 4,
    messagesPerClient: 10,
    faultPercentage: 40,
    timeoutMs: 100_000,
  };

  const { faultCount, storedCount, defects } = await runWithFaults(options);

  expect(faultCount).toBeGreaterThan(8);
  expect(defects).toEqual({ lost: 0, duplicated: 0, reordered: 0, undecryptable: 0, stuck: 0 });
  expect(storedCount).toBe(40);
});
