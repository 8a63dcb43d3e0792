import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { cancelPlanContract } from "@domain/plans/callables";
import type { Plan } from "@domain/plans/plan";
import { OptionsMenu } from "@/components/OptionsMenu";
import { IconButton } from "@/components/ui/IconButton";
import { useSession } from "@/hooks/contexts";
import { sharePlan } from "./externalApps";
import { usePlanAction } from "../usePlanAction";

/** The header's actions: share, and a menu to edit and cancel, or to report. */
export function PlanMenu({ plan, isActive }: { plan: Plan; isActive: boolean }) {
  const { t } = useTranslation(["plans", "common"]);
  const session = useSession();
  const navigation = useNavigation();
  const sharing = usePlanAction(() => sharePlan(plan));
  const cancellation = usePlanAction(() => session.call(cancelPlanContract, { planId: plan.id }));
  const isHost = plan.hostId === session.userId;

  return (
    <>
      {isActive && !plan.hidden && (
        <IconButton icon="share" label={t("actions.share")} onPress={sharing.run} />
      )}
      {(isActive || !isHost) && (
        <OptionsMenu
          label={t("common:actions.more")}
          isDisabled={cancellation.isPending}
          actions={[
            isHost &&
              !plan.hidden && {
                icon: "edit",
                label: t("actions.edit"),
                onPress: () => navigation.navigate("PlanForm", { planId: plan.id }),
              },
            !isHost && {
              icon: "report",
              label: t("common:actions.report"),
              onPress: () =>
                navigation.navigate("Report", { targetType: "plan", targetId: plan.id }),
            },
          ]}
          destructiveAction={
            isHost && {
              icon: "cancelled",
              label: t("cancel.label"),
              confirmation: {
                title: t("cancel.title"),
                message: t("cancel.message"),
                confirmLabel: t("cancel.confirm"),
                dismissLabel: t("cancel.dismiss"),
                onConfirm: cancellation.run,
              },
            }
          }
        />
      )}
    </>
  );
}
