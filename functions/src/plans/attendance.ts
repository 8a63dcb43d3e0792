import type { Transaction } from "firebase-admin/firestore";
import type { Account } from "@domain/accounts/account";
import { getParticipation, getPlanState, isPlanActive, type Plan } from "@domain/plans/plan";
import { postSystemMessage } from "../chats/messages";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";
import { runPlanTransaction, savePlan } from "./planTransaction";
import { isPlanVisible } from "./visiblePlans";

/** Kept under the account, so that it is deleted with it and nobody else can read it. */
function getRemovalReference(planId: string, userId: string) {
  return firestore.doc(`accounts/${userId}/planRemovals/${planId}`);
}

function createNotFoundRefusal(planId: string) {
  return createRefusal("notFound", `planId ${planId} was not found`);
}

function createClosedRefusal(planId: string) {
  return createRefusal("planClosed", `planId ${planId} is cancelled or past`);
}

/** Someone else's plan is refused like a missing one. */
function requireHostedPlan(planId: string, plan: Plan | null, hostId: string): Plan {
  if (plan?.hostId !== hostId) throw createNotFoundRefusal(planId);
  return plan;
}

export async function dropAttendee(
  transaction: Transaction,
  plan: Plan,
  userId: string,
  now: number,
): Promise<void> {
  const attendeeIds = plan.attendeeIds.filter((attendeeId) => attendeeId !== userId);
  if (attendeeIds.length < plan.attendeeIds.length) {
    await savePlan(transaction, plan, { attendeeIds }, now);
  }
}

export function joinPlan(planId: string, account: Account, now: number): Promise<void> {
  return runPlanTransaction(planId, async (transaction, plan) => {
    if (!plan || !(await isPlanVisible(plan, account))) throw createNotFoundRefusal(planId);
    if (getParticipation(plan, account.id) !== "none") return;
    if (!isPlanActive(plan, now)) throw createClosedRefusal(planId);
    if (getPlanState(plan, now) === "full") {
      throw createRefusal("planFull", `planId ${planId} has ${plan.attendeeIds.length} attendees`);
    }
    if ((await transaction.get(getRemovalReference(planId, account.id))).exists) {
      throw createRefusal("removedFromPlan", `the host removed the caller from planId ${planId}`);
    }
    await savePlan(transaction, plan, { attendeeIds: [...plan.attendeeIds, account.id] }, now);
  });
}

export function leavePlan(planId: string, userId: string, now: number): Promise<void> {
  return runPlanTransaction(planId, async (transaction, plan) => {
    if (!plan) return;
    if (plan.hostId === userId) {
      throw createRefusal("hostCannotLeave", `the host of planId ${planId} can only cancel it`);
    }
    await dropAttendee(transaction, plan, userId, now);
  });
}

export function removeAttendee(planId: string, hostId: string, userId: string, now: number) {
  return runPlanTransaction(planId, async (transaction, storedPlan) => {
    const plan = requireHostedPlan(planId, storedPlan, hostId);
    if (!isPlanActive(plan, now)) throw createClosedRefusal(planId);
    if (!plan.attendeeIds.includes(userId)) return;
    await dropAttendee(transaction, plan, userId, now);
    transaction.set(getRemovalReference(planId, userId), {});
  });
}

export async function saveCancellation(transaction: Transaction, plan: Plan, now: number) {
  const conversation = await savePlan(transaction, plan, { state: "cancelled" }, now);
  postSystemMessage(transaction, conversation, {
    senderId: plan.hostId,
    event: { type: "planCancelled" },
  });
}

export function cancelPlan(planId: string, hostId: string, now: number): Promise<void> {
  return runPlanTransaction(planId, async (transaction, storedPlan) => {
    const plan = requireHostedPlan(planId, storedPlan, hostId);
    if (plan.state === "cancelled") return;
    if (!isPlanActive(plan, now)) throw createClosedRefusal(planId);
    await saveCancellation(transaction, plan, now);
  });
}
