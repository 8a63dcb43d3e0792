import { useTranslation } from "react-i18next";
import { planCategorySchema } from "@domain/plans/plan";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { NO_FILTER, type PlanFilter } from "./planListItems";
import type { PlanScope } from "../planLists";

interface PlanFilterChipsProps {
  filter: PlanFilter;
  hasLocationPermission: boolean;
  onChange(filter: PlanFilter): void;
}

/** A category combines with "Near me" or "Going". Pressing a selected chip clears it. */
export function PlanFilterChips({ filter, hasLocationPermission, onChange }: PlanFilterChipsProps) {
  const { t } = useTranslation("plans");
  const getScopeProps = (scope: PlanScope) => ({
    isSelected: filter.scope === scope,
    onPress: () => onChange({ ...filter, scope: filter.scope === scope ? "all" : scope }),
  });

  return (
    <ChipRow>
      <Chip
        label={t("filters.all")}
        isSelected={filter.scope === "all" && filter.category === null}
        onPress={() => onChange(NO_FILTER)}
      />
      {hasLocationPermission && (
        <Chip icon="location" label={t("filters.nearby")} {...getScopeProps("nearby")} />
      )}
      <Chip label={t("filters.going")} {...getScopeProps("going")} />
      {planCategorySchema.options.map((category) => (
        <Chip
          key={category}
          label={t(`categories.${category}`)}
          isSelected={filter.category === category}
          onPress={() =>
            onChange({ ...filter, category: filter.category === category ? null : category })
          }
        />
      ))}
    </ChipRow>
  );
}
