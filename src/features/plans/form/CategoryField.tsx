import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { planCategorySchema } from "@domain/plans/plan";
import { Chip } from "@/components/ui/Chip";
import { ChoiceField } from "./ChoiceField";
import type { PlanFormState } from "./usePlanForm";

export function CategoryField({ control }: Pick<PlanFormState, "control">) {
  const { t } = useTranslation("plans");
  const { field } = useController({ control, name: "category" });
  return (
    <ChoiceField label={t("form.category")}>
      {planCategorySchema.options.map((category) => (
        <Chip
          key={category}
          icon={category}
          label={t(`categories.${category}`)}
          isSelected={field.value === category}
          onPress={() => field.onChange(category)}
        />
      ))}
    </ChoiceField>
  );
}
