import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { CATEGORY_ACCENTS } from "../categoryStyles";
import type { PlanFilter } from "./planListItems";

interface PlansEmptyStateProps {
  filter: PlanFilter;
  onClearFilter(): void;
}

export function PlansEmptyState({ filter, onClearFilter }: PlansEmptyStateProps) {
  const { t } = useTranslation("plans");
  const navigation = useNavigation();
  const { scope, category } = filter;
  const textKey = category ? "category" : scope;

  return (
    <EmptyState
      icon={category ?? (scope === "nearby" ? "location" : "plans")}
      accent={category ? CATEGORY_ACCENTS[category] : "yellow"}
      title={t(`empty.${textKey}.title`)}
      message={t(`empty.${textKey}.message`)}
    >
      {scope === "going" ? (
        <Button size="small" label={t("list.showAll")} onPress={onClearFilter} />
      ) : (
        <Button
          size="small"
          label={t("empty.start")}
          onPress={() => navigation.navigate("PlanForm", category ? { category } : undefined)}
        />
      )}
    </EmptyState>
  );
}
