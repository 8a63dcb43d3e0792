import { Timestamp } from "firebase-admin/firestore";
import { ACTIVE_PLAN_STATES } from "@domain/plans/plan";
import { firestore } from "../core/firebase";
import { runPlanTransaction, savePlan } from "./planTransaction";

/** Marks the plans that ended before `now` as past, which unlists them and gives their awards. */
export async function endPlans(universityId: string, now: number): Promise<void> {
  const endedPlans = await firestore
    .collection("plans")
    .where("universityId", "==", universityId)
    .where("state", "in", ACTIVE_PLAN_STATES)
    .where("endsAt", "<", Timestamp.fromMillis(now))
    .select()
    .get();
  for (const { id } of endedPlans.docs) {
    await runPlanTransaction(id, async (transaction, plan) => {
      if (plan) await savePlan(transaction, plan, {}, now);
    });
  }
}
