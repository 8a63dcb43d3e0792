import { useTranslation } from "react-i18next";
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from "@domain/plans/planForm";
import { FormField } from "@/components/ui/FormField";
import { CategoryField } from "./CategoryField";
import { PinField } from "./PinField";
import { TimeFields } from "./TimeFields";
import { getPlanIssueTexts, type PlanFormState } from "./usePlanForm";
import { VisibilityField } from "./VisibilityField";

export function PlanFields({ control }: Pick<PlanFormState, "control">) {
  const { t } = useTranslation("plans");
  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t("form.title")}
        placeholder={t("form.titlePlaceholder")}
        maxLength={MAX_TITLE_LENGTH}
      />
      <CategoryField control={control} />
      <TimeFields control={control} />
      <FormField
        control={control}
        name="placeName"
        label={t("form.placeName")}
        placeholder={t("form.placePlaceholder")}
        maxLength={MAX_PLACE_NAME_LENGTH}
      />
      <PinField control={control} />
      <FormField
        control={control}
        name="description"
        label={t("form.description")}
        hint={t("form.descriptionHint")}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <FormField
        control={control}
        name="capacity"
        label={t("form.capacity")}
        placeholder={t("form.capacityPlaceholder")}
        hint={t("form.capacityHint")}
        errorTexts={getPlanIssueTexts()}
        inputMode="numeric"
      />
      <VisibilityField control={control} />
    </>
  );
}
