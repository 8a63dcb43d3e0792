import { setTimeout as delay } from "node:timers/promises";

/** A backend runs one Function at a time, so a trigger can wait behind those of earlier tests. */
const TIMEOUT_MS = 100_000;
const POLL_INTERVAL_MS = 25;

/** Repeats `assertion` until it stops throwing, and resolves to its result. */
export async function waitUntil<Result>(
  assertion: () => Result | Promise<Result>,
): Promise<Result> {
  const deadline = performance.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
