import { Timestamp } from "firebase-admin/firestore";
import { parseDocument } from "@domain/documents";
import { isPlanActive, planSchema, type Plan } from "@domain/plans/plan";
import { DAY_MS, HOUR_MS } from "@domain/time";
import { firestore } from "../core/firebase";
import { notifyUsers } from "./notifyUsers";
import type { PushSender } from "./PushSender";

const REMINDER_LEAD_MS = HOUR_MS;

/** The edits that change whether or how an attendee gets there. */
const NOTIFIED_FIELDS = ["title", "startsAt", "endsAt", "placeName", "lat", "lng"] as const;

function describePlan(plan: Plan) {
  return { targetId: plan.id, actorId: plan.hostId, subject: plan.title };
}

/** `updateId` is the same each time that the trigger repeats this update. */
export async function notifyOfPlanUpdate(
  sender: PushSender | null,
  { before, after, updateId }: { before: Plan; after: Plan; updateId: string },
): Promise<void> {
  const event = { ...describePlan(after), recipientIds: after.attendeeIds };
  if (after.state === "cancelled" && before.state !== "cancelled") {
    await notifyUsers(sender, { ...event, id: after.id, type: "planCancelled" });
  } else if (!after.hidden && NOTIFIED_FIELDS.some((field) => before[field] !== after[field])) {
    await notifyUsers(sender, { ...event, id: `${after.id}_${updateId}`, type: "planChanged" });
  }
}

/** The marker spares later runs the attendee list. A new start time gets a reminder of its own. */
async function sendPlanReminder(sender: PushSender | null, plan: Plan): Promise<void> {
  const id = `${plan.id}_${plan.startsAt}`;
  const marker = firestore.doc(`planReminders/${id}`);
  if ((await marker.get()).exists) return;
  const recipientIds = [plan.hostId, ...plan.attendeeIds];
  await notifyUsers(sender, { ...describePlan(plan), id, type: "planReminder", recipientIds });
  await marker.set({ expiresAt: Timestamp.fromMillis(plan.startsAt + DAY_MS) });
}

export async function sendPlanReminders(
  sender: PushSender | null,
  universityId: string,
  now: number,
): Promise<void> {
  const snapshot = await firestore
    .collection("plans")
    .where("universityId", "==", universityId)
    .where("startsAt", ">", Timestamp.fromMillis(now))
    .where("startsAt", "<=", Timestamp.fromMillis(now + REMINDER_LEAD_MS))
    .get();
  const plans = snapshot.docs
    .map((document) => parseDocument(planSchema, document))
    .filter((plan) => !plan.hidden && isPlanActive(plan, now));
  await Promise.all(plans.map((plan) => sendPlanReminder(sender, plan)));
}
