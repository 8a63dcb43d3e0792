import { FieldValue, Timestamp, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import { firestore } from "../core/firebase";
import type { FunctionServices } from "../FunctionServices";
import { PURGE_STEPS } from "./steps";

/** Records each finished step, so that a run that fails or times out is resumed by the next. */
async function purgeAccount(deletion: QueryDocumentSnapshot, services: FunctionServices) {
  const completedSteps: string[] = deletion.get("completedSteps");
  for (const [stepName, runStep] of Object.entries(PURGE_STEPS)) {
    if (completedSteps.includes(stepName)) continue;
    await runStep(deletion.id, services);
    await deletion.ref.update({ completedSteps: FieldValue.arrayUnion(stepName) });
  }
  await deletion.ref.delete();
}

/** Purges every deleted account that is due. One account's failure stops no other. */
export async function purgeDeletedAccounts(
  services: FunctionServices,
  universityId: string,
  now: number,
): Promise<void> {
  const deletions = await firestore
    .collection("accountDeletions")
    .where("universityId", "==", universityId)
    .where("purgeAt", "<=", Timestamp.fromMillis(now))
    .get();
  const errors: unknown[] = [];
  for (const deletion of deletions.docs) {
    await purgeAccount(deletion, services).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `the purge failed for ${errors.length} accounts`);
  }
}
