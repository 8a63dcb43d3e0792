import { useForm, type UseFormReturn } from "react-hook-form";
import { MAX_CAPACITY, type Plan, type PlanDetails } from "@domain/plans/plan";
import {
  createPlanFormSchema,
  MAX_DURATION_DAYS,
  type PlanFormValues,
} from "@domain/plans/planForm";
import { i18n } from "@/locales/i18n";
import { createZodResolver } from "@/services/createZodResolver";

export type PlanFormState = UseFormReturn<PlanFormValues, unknown, PlanDetails>;

export function usePlanForm(defaultValues: PlanFormValues, storedPlan: Plan | null): PlanFormState {
  return useForm({
    defaultValues,
    resolver: createZodResolver(createPlanFormSchema(storedPlan)),
  });
}

/** Words the issue messages of `createPlanFormSchema`. */
export function getPlanIssueTexts(): Record<string, string> {
  return i18n.t("plans:issues", {
    returnObjects: true,
    maxCapacity: MAX_CAPACITY,
    maxDayCount: MAX_DURATION_DAYS,
  });
}
