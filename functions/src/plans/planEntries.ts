import type { Query } from "firebase-admin/firestore";
import { ACTIVE_PLAN_STATES } from "@domain/plans/plan";
import { firestore } from "../core/firebase";
import type { EntryKind } from "../entries/entryKind";

export const planEntryKind: EntryKind = {
  getEntryCollection: () => firestore.collection("planEntries"),
  describeListing: (plan) =>
    plan.get("hidden") || !ACTIVE_PLAN_STATES.includes(plan.get("state"))
      ? null
      : {
          ownerId: plan.get("hostId"),
          universityId: plan.get("universityId"),
          audience: plan.get("visibility"),
          sortAt: plan.get("startsAt"),
          filters: { category: plan.get("category"), hasPin: plan.get("lat") !== null },
        },
};

export function queryActivePlans(hostId: string): Query {
  return firestore
    .collection("plans")
    .where("hostId", "==", hostId)
    .where("state", "in", ACTIVE_PLAN_STATES);
}
