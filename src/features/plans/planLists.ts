import { and, collection, or, query, where, type Query } from "firebase/firestore";
import {
  ACTIVE_PLAN_STATES,
  getPlanPin,
  planSchema,
  type Plan,
  type PlanCategory,
} from "@domain/plans/plan";
import { createEntryList } from "@/services/entries/entryList";
import type { EntryList } from "@/services/entries/entryListTypes";
import { queryEntries } from "@/services/entries/queryEntries";
import { defineSessionSingleton, type Session } from "@/services/session/session";

export type PlanScope = "all" | "nearby" | "going";
type PlanListKey = PlanScope | PlanCategory;

const getOpenLists = defineSessionSingleton(() => new Map<PlanListKey, EntryList<Plan>>());

/** The plans that the user hosts or has joined. */
function queryOwnPlans({ firestore, userId }: Session): Query {
  return query(
    collection(firestore, "plans"),
    and(
      where("hidden", "==", false),
      where("state", "in", ACTIVE_PLAN_STATES),
      or(where("hostId", "==", userId), where("attendeeIds", "array-contains", userId)),
    ),
  );
}

function queryList(session: Session, key: PlanListKey): Query {
  switch (key) {
    case "all":
      return queryEntries(session, "planEntries");
    case "nearby":
      return queryEntries(session, "planEntries", where("hasPin", "==", true));
    case "going":
      return queryOwnPlans(session);
    default:
      return queryEntries(session, "planEntries", where("category", "==", key));
  }
}

/** `nearby` and `going` load every page, since the phone filters them by distance and category. */
export function getPlanList(session: Session, key: PlanListKey): EntryList<Plan> {
  const lists = getOpenLists(session);
  const list =
    lists.get(key) ??
    createEntryList(session, {
      cacheKey: `planList:${key}`,
      createQuery: () => queryList(session, key),
      order: "asc",
      sortField: key === "going" ? "startsAt" : "sortAt",
      targetPath: "plans",
      schema: planSchema,
      getOwnerId: (plan) => plan.hostId,
      loadsAllPages: key === "nearby" || key === "going",
    });
  lists.set(key, list);
  return list;
}

/** Shows the user's new plan before the server has listed it. */
export function insertOwnPlan(session: Session, plan: Plan): void {
  const keys: PlanListKey[] = ["all", plan.category];
  if (getPlanPin(plan)) keys.push("nearby");
  for (const key of keys) getOpenLists(session).get(key)?.insertItem(plan, plan.startsAt);
}
