import type { PlanCategory } from "@domain/plans/plan";
import type { AccentName } from "@/styles/colors";

/** A category is also the role of its icon: `<Icon name={category} />`. */
export const CATEGORY_ACCENTS: Record<PlanCategory, AccentName> = {
  study: "yellow",
  sport: "lime",
  party: "pink",
  event: "blue",
  other: "violet",
};
