import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { cancelPlanContract } from "@domain/plans/callables";
import type { Plan } from "@domain/plans/plan";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { IconButton } from "@/components/ui/IconButton";
import { useSession } from "@/hooks/contexts";
import { sharePlan } from "./externalApps";
import { usePlanAction } from "../usePlanAction";

/** The header's actions: share, and a menu to edit and cancel, or to report. */
export function PlanMenu({ plan, isActive }: { plan: Plan; isActive: boolean }) {
  const { t } = useTranslation(["plans", "common"]);
  const session = useSession();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const sharing = usePlanAction(() => sharePlan(plan));
  const cancellation = usePlanAction(() => session.call(cancelPlanContract, { planId: plan.id }));
  const isHost = plan.hostId === session.userId;

  return (
    <>
      {isActive && !plan.hidden && (
        <IconButton icon="share" label={t("actions.share")} onPress={sharing.run} />
      )}
      {(isActive || !isHost) && (
        <IconButton
          icon="more"
          label={t("common:actions.more")}
          isDisabled={cancellation.isPending}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          isHost &&
            !plan.hidden && {
              icon: "edit",
              label: t("actions.edit"),
              onPress: () => navigation.navigate("PlanForm", { planId: plan.id }),
            },
          isHost && {
            icon: "cancelled",
            label: t("cancel.label"),
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
          !isHost && {
            icon: "report",
            label: t("common:actions.report"),
            isDestructive: true,
            onPress: () => navigation.navigate("Report", { targetType: "plan", targetId: plan.id }),
          },
        ]}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("cancel.title")}
        message={t("cancel.message")}
        confirmLabel={t("cancel.confirm")}
        onConfirm={cancellation.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
