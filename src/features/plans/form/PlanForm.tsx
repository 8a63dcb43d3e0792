import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Plan, PlanDetails } from "@domain/plans/plan";
import type { PlanFormValues } from "@domain/plans/planForm";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { Button } from "@/components/ui/Button";
import { DiscardGuard } from "@/components/ui/DiscardGuard";
import { Header } from "@/components/ui/Header";
import { FailureNotice, Notice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { FieldMessage } from "@/components/ui/TextField";
import { useIsSuspended } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useIsOnline } from "@/hooks/useIsOnline";
import { PlanFields } from "./PlanFields";
import { usePlanForm } from "./usePlanForm";

interface PlanFormProps {
  defaultValues: PlanFormValues;
  /** The plan being edited, or null for a new one. */
  storedPlan: Plan | null;
  savePlan(details: PlanDetails): Promise<void>;
  /** Leaves the screen. It must keep its identity between renders. */
  onSaved(): void;
}

export function PlanForm({ defaultValues, storedPlan, savePlan, onSaved }: PlanFormProps) {
  const { t } = useTranslation(["plans", "common"]);
  const isOnline = useIsOnline();
  const isSuspended = useIsSuspended();
  const { control, handleSubmit, formState } = usePlanForm(defaultValues, storedPlan);
  const [isSaved, setIsSaved] = useState(false);
  const mode = storedPlan ? "edit" : "create";

  const saving = useAction(
    handleSubmit(async (details) => {
      await savePlan(details);
      setIsSaved(true);
    }),
  );

  // An effect, so that `DiscardGuard` has let go before the screen closes.
  useEffect(() => {
    if (isSaved) onSaved();
  }, [isSaved, onSaved]);

  return (
    <ScrollScreen
      header={<Header leading="close" title={t(`form.${mode}.title`)} />}
      footer={
        <>
          <FailureNotice
            reason={saving.failureReason}
            featureTexts={{ forbidden: t("form.edit.refused") }}
          />
          {Object.keys(formState.errors).length > 0 && <FieldMessage error={t("form.hasIssues")} />}
          <Button
            label={t(`form.${mode}.submit`)}
            isLoading={saving.isPending}
            isDisabled={isSuspended || (mode === "edit" && !isOnline)}
            onPress={saving.run}
          />
        </>
      }
    >
      {!isOnline && <Notice variant="inverse" icon="offline" message={t(`form.${mode}.offline`)} />}
      <SuspensionNotice hasGutter={false} />
      <PlanFields control={control} />
      <DiscardGuard hasUnsavedInput={formState.isDirty && !isSaved} />
    </ScrollScreen>
  );
}
