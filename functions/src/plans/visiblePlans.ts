import type { Account } from "@domain/accounts/account";
import { parseDocument } from "@domain/documents";
import { ACTIVE_PLAN_STATES, isPlanActive, planSchema, type Plan } from "@domain/plans/plan";
import { firestore } from "../core/firebase";
import { areFriends, isBlockedEitherWay, listBlockedEitherWay } from "../core/relationships";

/** How many plans `listVisiblePlans` reads for each one that it may return. */
const SCAN_FACTOR = 3;

async function isSharedWith({ hostId, visibility }: Plan, userId: string): Promise<boolean> {
  return visibility === "university" || userId === hostId || areFriends(userId, hostId);
}

/** Whether blocks and `visibility` let `userId`, a member of the plan's university, see it. */
export async function isInPlanAudience(plan: Plan, userId: string): Promise<boolean> {
  return !(await isBlockedEitherWay(userId, plan.hostId)) && isSharedWith(plan, userId);
}

/** The same test as the `get` rule of plans, without its exceptions for a hidden plan. */
export async function isPlanVisible(plan: Plan, account: Account): Promise<boolean> {
  return (
    plan.universityId === account.universityId && !plan.hidden && isInPlanAudience(plan, account.id)
  );
}

/** At most `limit` running and upcoming plans that `account` may see, soonest first. */
export async function listVisiblePlans(
  account: Account,
  now: number,
  limit: number,
): Promise<Plan[]> {
  const activePlans = firestore
    .collection("plans")
    .where("universityId", "==", account.universityId)
    .where("state", "in", ACTIVE_PLAN_STATES)
    .orderBy("startsAt")
    .limit(limit * SCAN_FACTOR);
  const [snapshots, blockedIds] = await Promise.all([
    activePlans.get(),
    listBlockedEitherWay(account.id),
  ]);
  const plans = snapshots.docs
    .map((snapshot) => parseDocument(planSchema, snapshot))
    .filter((plan) => isPlanActive(plan, now) && !plan.hidden && !blockedIds.has(plan.hostId));
  const isShared = await Promise.all(plans.map((plan) => isSharedWith(plan, account.id)));
  return plans.filter((_, index) => isShared[index]).slice(0, limit);
}
