import { isNearby } from "@domain/plans/distance";
import { getPlanPin, isPlanActive, type Plan, type PlanCategory } from "@domain/plans/plan";
import type { Coordinates } from "@domain/schemas";
import { formatDay } from "@/locales/formatTime";
import { i18n } from "@/locales/i18n";
import type { PlanScope } from "../planLists";

export interface PlanFilter {
  scope: PlanScope;
  category: PlanCategory | null;
}

export const NO_FILTER: PlanFilter = { scope: "all", category: null };

export type PlanListItem =
  | { type: "featured" | "plan"; key: string; plan: Plan }
  | { type: "heading"; key: string; title: string };

export function filterPlans(
  plans: Plan[],
  { scope, category }: PlanFilter,
  position: Coordinates | null,
  now: number,
): Plan[] {
  return plans.filter(
    (plan) =>
      !plan.hidden &&
      isPlanActive(plan, now) &&
      (category === null || plan.category === category) &&
      (scope !== "nearby" || (position !== null && isNearby(position, getPlanPin(plan)))),
  );
}

/** The next plan to start as the featured card, then the others by start under day headings. */
export function groupPlansByDay(plans: Plan[], now: number): PlanListItem[] {
  const sortedPlans = [...plans].sort((plan, otherPlan) => plan.startsAt - otherPlan.startsAt);
  const featured = sortedPlans.find((plan) => plan.startsAt > now) ?? sortedPlans[0];
  if (!featured) return [];

  const items: PlanListItem[] = [{ type: "featured", key: featured.id, plan: featured }];
  let previousTitle = "";
  for (const plan of sortedPlans.filter((candidate) => candidate !== featured)) {
    const title =
      plan.startsAt <= now ? i18n.t("plans:list.happeningNow") : formatDay(plan.startsAt, now);
    if (title !== previousTitle) items.push({ type: "heading", key: `heading:${title}`, title });
    items.push({ type: "plan", key: plan.id, plan });
    previousTitle = title;
  }
  return items;
}
