import type { PlanCategory } from "@domain/plans/plan";
import type { Feature } from "@/navigation/routes";
import { PlanAttendeesScreen } from "./detail/PlanAttendeesScreen";
import { PlanDetailScreen } from "./detail/PlanDetailScreen";
import { PlanFormScreen } from "./form/PlanFormScreen";
import { getPlanChannel } from "./planWrites";

export type PlanRoutes = {
  PlanDetail: { planId: string };
  PlanAttendees: { planId: string };
  /** Edits `planId`, reopens the failed `draftId`, or prefills a new plan with the other two. */
  PlanForm:
    { planId?: string; draftId?: string; title?: string; category?: PlanCategory } | undefined;
};

export const plansFeature: Feature<keyof PlanRoutes> = {
  screens: {
    PlanDetail: { component: PlanDetailScreen, path: "plans/:planId" },
    PlanAttendees: { component: PlanAttendeesScreen },
    PlanForm: { component: PlanFormScreen, options: { animation: "slide_from_bottom" } },
  },
  // Opening the channel publishes the plans that an earlier run queued.
  start: getPlanChannel,
};
