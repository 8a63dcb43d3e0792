import { isPlanActive } from "@domain/plans/plan";
import { firestore } from "../core/firebase";
import { leavePlan, saveCancellation } from "./attendance";
import { runPlanTransaction } from "./planTransaction";

/** Cancels and deletes the plans that the user hosts, and frees the user's spot in all others. */
export async function withdrawPlansData(userId: string): Promise<void> {
  const now = Date.now();
  const plans = firestore.collection("plans").select();
  const [hostedPlans, joinedPlans] = await Promise.all([
    plans.where("hostId", "==", userId).get(),
    plans.where("attendeeIds", "array-contains", userId).get(),
  ]);
  for (const { id, ref } of hostedPlans.docs) {
    await runPlanTransaction(id, async (transaction, plan) => {
      if (plan && isPlanActive(plan, now)) await saveCancellation(transaction, plan, now);
    });
    await ref.delete();
  }
  for (const { id } of joinedPlans.docs) await leavePlan(id, userId, now);
}
