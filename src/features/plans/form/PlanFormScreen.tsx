import { useCallback, useState } from "react";
import { createEmptyPlanForm, toPlanFormValues, type PlanFormValues } from "@domain/plans/planForm";
import { useSession } from "@/hooks/contexts";
import type { ScreenProps } from "@/navigation/routes";
import { PlanForm } from "./PlanForm";
import { PlanLoader } from "../PlanLoader";
import { createPlan, getPlanChannel, updatePlan } from "../planWrites";

export function PlanFormScreen(props: ScreenProps<"PlanForm">) {
  const session = useSession();
  const planId = props.route.params?.planId;
  if (planId === undefined) return <NewPlanForm {...props} />;

  return (
    <PlanLoader planId={planId}>
      {(plan) => (
        <PlanForm
          defaultValues={toPlanFormValues(plan)}
          storedPlan={plan}
          savePlan={(details) => updatePlan(session, planId, details)}
          onSaved={props.navigation.goBack}
        />
      )}
    </PlanLoader>
  );
}

function NewPlanForm({ route, navigation }: ScreenProps<"PlanForm">) {
  const session = useSession();
  const { draftId, title = "", category } = route.params ?? {};

  const [defaultValues] = useState((): PlanFormValues => {
    const { items } = getPlanChannel(session).store.getState();
    const draft = items.find((item) => item.id === draftId);
    if (draft) return toPlanFormValues(draft.payload);
    const emptyForm = createEmptyPlanForm(Date.now());
    return { ...emptyForm, title, category: category ?? emptyForm.category };
  });
  const showPlans = useCallback(() => navigation.popTo("Tabs", { screen: "Plans" }), [navigation]);

  return (
    <PlanForm
      defaultValues={defaultValues}
      storedPlan={null}
      savePlan={(details) => createPlan(session, details, draftId)}
      onSaved={showPlans}
    />
  );
}
