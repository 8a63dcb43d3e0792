import type { DocumentSnapshot } from "firebase-admin/firestore";
import { getMessagePath } from "@domain/chats/message";
import { parseOptionalDocument } from "@domain/documents";
import { getPlanConversationId, planSchema, type Plan } from "@domain/plans/plan";
import { postSystemMessage } from "../chats/messages";
import { firestore } from "../core/firebase";
import { hasListingChanged, syncEntries } from "../entries/syncEntries";
import { planEntryKind } from "./planEntries";
import { runPlanTransaction, savePlan } from "./planTransaction";

/** The fields that hosts and moderators write, and that the state or the chat depends on. */
const SYNCED_FIELDS = ["title", "capacity", "hidden"] as const;
const TIME_FIELDS = ["startsAt", "endsAt"] as const;
const PLACE_FIELDS = ["placeName", "lat", "lng"] as const;

function hasChanged(before: Plan, after: Plan, fields: readonly (keyof Plan)[]): boolean {
  return fields.some((field) => before[field] !== after[field]);
}

function describeChange(before: Plan, after: Plan): "time" | "place" | "details" | null {
  const hasNewTime = hasChanged(before, after, TIME_FIELDS);
  const hasNewPlace = hasChanged(before, after, PLACE_FIELDS);
  if (hasNewTime) return hasNewPlace ? "details" : "time";
  return hasNewPlace ? "place" : null;
}

/** Brings the entries, the state and the chat up to date after any write. It can be repeated. */
export async function handlePlanWrite(
  write: { before: DocumentSnapshot; after: DocumentSnapshot },
  now: number,
): Promise<void> {
  if (hasListingChanged(planEntryKind, write)) await syncEntries(planEntryKind, write.after.ref);

  const before = parseOptionalDocument(planSchema, write.before);
  const after = parseOptionalDocument(planSchema, write.after);
  if (!after) return;
  const change = before && describeChange(before, after);
  if (before && !change && !hasChanged(before, after, SYNCED_FIELDS)) return;

  const id = `changed-${write.after.updateTime?.toMillis()}`;
  const message = firestore.doc(getMessagePath(getPlanConversationId(after.id), id));
  await runPlanTransaction(after.id, async (transaction, plan) => {
    if (!plan) return;
    const needsMessage = change && !(await transaction.get(message)).exists;
    const conversation = await savePlan(transaction, plan, {}, now);
    if (!needsMessage) return;
    postSystemMessage(transaction, conversation, {
      id,
      senderId: plan.hostId,
      event: { type: "planChanged", change },
    });
  });
}
