import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Plan } from "@domain/plans/plan";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { PlansSkeleton } from "./PlansSkeleton";
import { usePlan } from "./usePlan";

interface PlanLoaderProps {
  planId: string;
  /** Renders the whole screen once the plan is known. */
  children(plan: Plan): ReactNode;
}

/** The loading, failed and not-found states of a screen about one plan. */
export function PlanLoader({ planId, children }: PlanLoaderProps) {
  const { t } = useTranslation("plans");
  const navigation = useNavigation();
  const { plan, failureReason, reload } = usePlan(planId);
  if (plan) return children(plan);

  return (
    <Screen>
      <Header />
      <OfflineNotice />
      <FailureNotice reason={failureReason} onRetry={reload} hasGutter />
      {plan === undefined && (
        <LoadingPlaceholder failureReason={failureReason} skeleton={<PlansSkeleton />} />
      )}
      {plan === null && (
        <EmptyState
          icon="notFound"
          accent="yellow"
          title={t("notFound.title")}
          message={t("notFound.message")}
        >
          <Button
            size="small"
            variant="yellow"
            label={t("list.showAll")}
            onPress={() => navigation.navigate("Tabs", { screen: "Plans" }, { pop: true })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
