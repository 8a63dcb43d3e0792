import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { audienceSchema } from "@domain/schemas";
import { Chip } from "@/components/ui/Chip";
import { ChoiceField } from "./ChoiceField";
import { getPlanIssueTexts, type PlanFormState } from "./usePlanForm";

export function VisibilityField({ control }: Pick<PlanFormState, "control">) {
  const { t } = useTranslation("plans");
  const { field, fieldState } = useController({ control, name: "visibility" });
  const issue = fieldState.error?.message;
  return (
    <ChoiceField label={t("form.visibility")} error={issue && getPlanIssueTexts()[issue]}>
      {audienceSchema.options.map((visibility) => (
        <Chip
          key={visibility}
          icon={visibility}
          label={t(`visibility.${visibility}`)}
          isSelected={field.value === visibility}
          onPress={() => field.onChange(visibility)}
        />
      ))}
    </ChoiceField>
  );
}
