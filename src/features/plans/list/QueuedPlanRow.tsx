import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { PlanDetails } from "@domain/plans/plan";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { FailureNotice } from "@/components/ui/Notice";
import { Tag } from "@/components/ui/Tag";
import { useSession } from "@/hooks/contexts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatDate } from "@/locales/formatTime";
import type { QueueItem } from "@/services/queue/queueTypes";
import { spacing } from "@/styles/metrics";
import { getPlanFailureTexts } from "../formatPlan";
import { PlanSummary, usePlanCardStyles } from "./PlanSummary";
import { getPlanChannel } from "../planWrites";

/** A plan that waits to be published, or a draft that could not be. */
export function QueuedPlanRow({ item }: { item: QueueItem<PlanDetails> }) {
  const { t } = useTranslation("plans");
  const { card } = usePlanCardStyles();
  const isOnline = useIsOnline();
  const { payload: details, status } = item;

  return (
    <View style={card}>
      <PlanSummary
        details={details}
        timeCaption={formatDate(details.startsAt, "dateAndTime")}
        placeCaption={details.placeName}
      >
        {status === "failed" ? (
          <Tag label={t("status.draft")} />
        ) : (
          <Tag icon="pending" label={t(isOnline ? "status.publishing" : "status.queued")} />
        )}
      </PlanSummary>
      {status === "failed" && <DraftActions item={item} />}
    </View>
  );
}

function DraftActions({ item: { id, reason } }: { item: QueueItem<PlanDetails> }) {
  const { t } = useTranslation(["plans", "common"]);
  const navigation = useNavigation();
  const channel = getPlanChannel(useSession());
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <FailureNotice
        reason={reason}
        featureTexts={getPlanFailureTexts()}
        onRetry={reason === "startPassed" ? undefined : () => channel.retry(id)}
      />
      <View style={styles.actions}>
        <Button
          size="small"
          variant="muted"
          label={t("common:actions.delete")}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          size="small"
          variant="yellow"
          label={t("common:actions.edit")}
          onPress={() => navigation.navigate("PlanForm", { draftId: id })}
        />
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("deleteDraft.title")}
        message={t("common:discard.message")}
        confirmLabel={t("deleteDraft.confirm")}
        onConfirm={() => void channel.remove(id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: spacing.sm },
});
