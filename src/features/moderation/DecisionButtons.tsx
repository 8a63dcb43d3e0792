import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { resolveReportsContract, type Decision } from "@domain/moderation/decision";
import type { Evidence } from "@domain/moderation/evidence";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { FailureNotice } from "@/components/ui/Notice";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { spacing } from "@/styles/metrics";

const SUSPENSIONS = ["suspendForWeek", "suspendPermanently"] as const;

/** Resolves `report` together with the other open reports of its target. */
export function DecisionButtons({ report }: { report: Evidence }) {
  const { t } = useTranslation("moderation");
  const session = useSession();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [unconfirmedDecision, setUnconfirmedDecision] = useState<Decision | null>(null);
  const { targetType, targetId, parentId } = report;
  const isProfile = targetType === "user";
  const resolve = useAction(async (decision: Decision) => {
    await session.call(resolveReportsContract, { targetType, targetId, parentId, decision });
    showToast(t(`decisions.${decision}.done`));
  });

  return (
    <>
      <FailureNotice
        reason={resolve.failureReason}
        featureTexts={{ notFound: t("queue.alreadyResolved") }}
      />
      <View style={styles.buttons}>
        <Button
          label={t("decisions.dismiss.label")}
          variant="muted"
          size="small"
          isDisabled={resolve.isPending}
          onPress={() => resolve.run("dismiss")}
          style={styles.button}
        />
        <Button
          label={t("queue.takeAction")}
          variant="inverse"
          size="small"
          isDisabled={resolve.isPending}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        />
      </View>
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("queue.takeAction")}
        actions={[
          {
            label: t("decisions.hide.label"),
            caption: t(isProfile ? "decisions.hide.profileCaption" : "decisions.hide.caption"),
            icon: "hide",
            onPress: () => resolve.run("hide"),
          },
          ...SUSPENSIONS.map((decision) => ({
            label: t(`decisions.${decision}.label`),
            caption: t(`decisions.${decision}.caption`),
            icon: decision === "suspendForWeek" ? ("suspended" as const) : ("block" as const),
            isDestructive: true,
            onPress: () => setUnconfirmedDecision(decision),
          })),
        ]}
      />
      {unconfirmedDecision && (
        <ConfirmDialog
          isOpen
          title={t("confirmSuspension.title", { name: report.authorName })}
          message={t(isProfile ? "confirmSuspension.profileMessage" : "confirmSuspension.message")}
          confirmLabel={t(`decisions.${unconfirmedDecision}.label`)}
          onConfirm={() => resolve.run(unconfirmedDecision)}
          onClose={() => setUnconfirmedDecision(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
});
