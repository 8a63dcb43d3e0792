import type { Transaction } from "firebase-admin/firestore";
import type { Conversation } from "@domain/chats/conversation";
import { parseOptionalDocument } from "@domain/documents";
import { getPlanState, planSchema, type Plan } from "@domain/plans/plan";
import { firestore } from "../core/firebase";
import { syncPlanConversation } from "./planConversation";

function getPlanReference(planId: string) {
  return firestore.doc(`plans/${planId}`);
}

/** Runs `changePlan` in a transaction with the current plan, or with null if it does not exist. */
export function runPlanTransaction(
  planId: string,
  changePlan: (transaction: Transaction, plan: Plan | null) => Promise<void>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getPlanReference(planId));
    await changePlan(transaction, parseOptionalDocument(planSchema, snapshot));
  });
}

/** Stores `changes` with the state that follows from them, and updates the chat. Reads, then writes. */
export async function savePlan(
  transaction: Transaction,
  stored: Plan,
  changes: Partial<Pick<Plan, "attendeeIds" | "state">>,
  now: number,
): Promise<Conversation> {
  const state = getPlanState({ ...stored, ...changes }, now);
  const conversation = await syncPlanConversation(transaction, { ...stored, ...changes, state });
  if (state !== stored.state || changes.attendeeIds) {
    transaction.update(getPlanReference(stored.id), { ...changes, state });
  }
  return conversation;
}
