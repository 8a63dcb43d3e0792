import { DAY_MS } from "@domain/time";
import { firestore } from "../../functions/src/core/firebase";
import { suspendTestUser } from "../../test/support/factories";
import { getSeededIdentity } from "../seed/students";

/** Suspends a seeded user for a week, runs `playSteps`, and lifts the suspension again. */
export async function playWhileSuspended(handle: string, playSteps: () => Promise<void>) {
  await suspendTestUser(getSeededIdentity(handle), Date.now() + 7 * DAY_MS);
  try {
    await playSteps();
  } finally {
    await firestore
      .doc(`accounts/${handle}`)
      .update({ status: "active", suspendedUntil: null, suspensionReason: null });
  }
}
