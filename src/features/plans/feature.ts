import type { Feature } from "@/navigation/routes";

export type PlanRoutes = {
  PlanDetail: { planId: string };
  /** With `planId` it edits that plan. Otherwise `title` and `category` prefill a new one. */
  PlanForm:
    | {
        planId?: string;
        title?: string;
        category?: "study" | "sport" | "party" | "event" | "other";
      }
    | undefined;
};

export const plansFeature: Feature<keyof PlanRoutes> = { screens: {} };
