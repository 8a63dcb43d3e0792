import { Timestamp } from "firebase-admin/firestore";
import type { Conversation } from "@domain/chats/conversation";
import { parseDocument } from "@domain/documents";
import { getPlanConversationId, planSchema, type Plan } from "@domain/plans/plan";
import { DAY_MS, HOUR_MS } from "@domain/time";
import type { Identity } from "@/services/session/identity";
import { readConversation } from "../../dev/seed/chatWriters";
import { firestore } from "../../functions/src/core/firebase";
import { createTestId } from "./factories";
import { waitUntil } from "./waitUntil";

/** An open, two-hour plan that starts in a day. It is not stored. */
export function buildTestPlan(
  host: Pick<Identity, "userId" | "universityId">,
  overrides: Partial<Plan> = {},
): Plan {
  const startsAt = overrides.startsAt ?? Date.now() + DAY_MS;
  return {
    id: createTestId(),
    hostId: host.userId,
    universityId: host.universityId,
    title: "Stats revision",
    description: "",
    category: "study",
    startsAt,
    endsAt: startsAt + 2 * HOUR_MS,
    placeName: "Library 2B",
    lat: null,
    lng: null,
    capacity: null,
    visibility: "university",
    state: "open",
    attendeeIds: [],
    hidden: false,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function toPlanDocument({ id, startsAt, endsAt, createdAt, ...fields }: Plan) {
  return {
    ...fields,
    startsAt: Timestamp.fromMillis(startsAt),
    endsAt: Timestamp.fromMillis(endsAt),
    createdAt: Timestamp.fromMillis(createdAt),
  };
}

/** Stores a plan. Its trigger then lists it and creates its chat. */
export async function createTestPlan(host: Identity, overrides: Partial<Plan> = {}): Promise<Plan> {
  const plan = buildTestPlan(host, overrides);
  await firestore.doc(`plans/${plan.id}`).set(toPlanDocument(plan));
  return plan;
}

export async function readTestPlan(planId: string): Promise<Plan> {
  return parseDocument(planSchema, await firestore.doc(`plans/${planId}`).get());
}

/** Resolves when the plan's trigger has run. */
export function waitForPlanChat(planId: string): Promise<Conversation> {
  return waitUntil(() => readConversation(getPlanConversationId(planId)));
}
