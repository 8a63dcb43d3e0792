import { dropAttendee } from "./attendance";
import { queryActivePlans } from "./planEntries";
import { runPlanTransaction } from "./planTransaction";
import { isInPlanAudience } from "./visiblePlans";

async function dropIfExcluded(hostId: string, userId: string, now: number): Promise<void> {
  const joinedPlans = await queryActivePlans(hostId)
    .where("attendeeIds", "array-contains", userId)
    .select()
    .get();
  for (const { id } of joinedPlans.docs) {
    await runPlanTransaction(id, async (transaction, plan) => {
      if (plan && !(await isInPlanAudience(plan, userId))) {
        await dropAttendee(transaction, plan, userId, now);
      }
    });
  }
}

/**
 * After a block or an unfriending, takes each user out of the other's plans that they can no longer
 * see. They would otherwise hold a spot in a plan that they cannot open or leave.
 */
export async function dropExcludedAttendees(userId: string, otherUserId: string, now: number) {
  await dropIfExcluded(userId, otherUserId, now);
  await dropIfExcluded(otherUserId, userId, now);
}
