import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { startOfHour } from "date-fns/startOfHour";
import { getPlanConversationId, type Plan } from "@domain/plans/plan";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import { firestore } from "../../functions/src/core/firebase";
import { syncEntries } from "../../functions/src/entries/syncEntries";
import { planEntryKind } from "../../functions/src/plans/planEntries";
import { buildTestPlan, toPlanDocument } from "../../test/support/planFactories";
import { writeConversation, writeMessage, writeReceipt, writeSystemMessage } from "./chatWriters";
import { PLAN_FIXTURES, type PlanFixture } from "./planFixtures";
import { getSeededIdentity, NORTHFIELD } from "./students";

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;
/** From this many hours before midnight, the coming evening is tomorrow's. */
const EVENING_CUTOFF_HOURS = 5;
const MESSAGE_INTERVAL_MS = 9 * MINUTE_MS;

function getStartTime(start: PlanFixture["start"], now: number): number {
  if (!start) return startOfHour(now).getTime();
  const [dayOffset, hour] = start;
  const firstDay = startOfDay(now + EVENING_CUTOFF_HOURS * HOUR_MS);
  return addDays(firstDay, dayOffset).getTime() + hour * HOUR_MS;
}

function buildPlan(fixture: PlanFixture, now: number): Plan {
  const { start, durationHours, pinOffset, messages, ...fields } = fixture;
  const startsAt = getStartTime(start, now);
  const { lat, lng } = NORTHFIELD.campusCenter;
  return buildTestPlan(getSeededIdentity(fixture.hostId), {
    ...fields,
    ...(pinOffset && { lat: lat + pinOffset / METERS_PER_DEGREE_OF_LATITUDE, lng }),
    startsAt,
    endsAt: startsAt + durationHours * HOUR_MS,
    createdAt: Math.min(startsAt, now) - 4 * DAY_MS,
  });
}

async function writePlanChat(plan: Plan, messages: [string, string][], lastSentAt: number) {
  const conversation = await writeConversation(
    [getSeededIdentity(plan.hostId), ...plan.attendeeIds.map(getSeededIdentity)],
    {
      id: getPlanConversationId(plan.id),
      type: "plan",
      title: plan.title,
      planId: plan.id,
      isLocked: plan.state === "cancelled",
      createdAt: plan.createdAt,
    },
  );
  const creation = { id: "created", sentAt: plan.createdAt };
  await writeSystemMessage(conversation, plan.hostId, { type: "planCreated" }, creation);
  for (const [index, [handle, text]] of messages.entries()) {
    const sentAt = lastSentAt - (messages.length - index) * MESSAGE_INTERVAL_MS;
    const options = { id: `message-${index}`, sentAt };
    await writeMessage(conversation, getSeededIdentity(handle), text, options);
  }
  if (plan.state === "cancelled") {
    const cancellation = { id: "cancelled", sentAt: lastSentAt };
    await writeSystemMessage(conversation, plan.hostId, { type: "planCancelled" }, cancellation);
  }
  // The last message of the stats chat stays unread.
  const unreadMs = plan.id === "stats-revision" ? 1.5 * MESSAGE_INTERVAL_MS : 0;
  if (conversation.memberIds.includes("maya")) {
    await writeReceipt(conversation.id, "maya", lastSentAt - unreadMs, lastSentAt);
  }
}

export async function seedPlans(now: number): Promise<void> {
  await Promise.all(
    PLAN_FIXTURES.map(async (fixture, index) => {
      const plan = buildPlan(fixture, now);
      const lastSentAt = Math.min(plan.endsAt, now - index ** 2 * 0.6 * HOUR_MS);
      // The chat comes first, so that the plan's trigger finds it and keeps its history.
      await writePlanChat(plan, fixture.messages ?? [], lastSentAt);
      const reference = firestore.doc(`plans/${plan.id}`);
      await reference.set(toPlanDocument(plan));
      await syncEntries(planEntryKind, reference);
    }),
  );
}
