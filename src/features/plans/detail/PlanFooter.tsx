import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { leavePlanContract } from "@domain/plans/callables";
import {
  getParticipation,
  getPlanConversationId,
  listChatMemberIds,
  type Plan,
  type PlanState,
} from "@domain/plans/plan";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Notice } from "@/components/ui/Notice";
import { useSession } from "@/hooks/contexts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { spacing } from "@/styles/metrics";
import { JoinButton } from "../JoinButton";
import { usePlanAction } from "../usePlanAction";

export function PlanFooter({ plan, state }: { plan: Plan; state: PlanState }) {
  const { t } = useTranslation("plans");
  const navigation = useNavigation();
  const { userId } = useSession();
  const participation = getParticipation(plan, userId);

  if (participation === "none") {
    return state === "open" ? (
      <JoinButton planId={plan.id} />
    ) : (
      <Notice message={t(`detail.closed.${state}`)} />
    );
  }

  const isInChat = listChatMemberIds(plan).includes(userId);
  // Until the server has marked the plan as past, leaving would forfeit its tokens.
  const canLeave = participation === "attendee" && (state !== "past" || plan.state === "past");
  const conversationId = getPlanConversationId(plan.id);
  return (
    <>
      {!isInChat && <Notice icon="chats" message={t("detail.chatFull")} />}
      <View style={styles.buttons}>
        {canLeave && <LeaveButton planId={plan.id} />}
        <Button
          variant="lime"
          icon="chats"
          label={t("actions.openChat")}
          isDisabled={!isInChat}
          onPress={() => navigation.navigate("Conversation", { conversationId }, { pop: true })}
          style={styles.chatButton}
        />
      </View>
    </>
  );
}

function LeaveButton({ planId }: { planId: string }) {
  const { t } = useTranslation("plans");
  const session = useSession();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const leave = usePlanAction(() => session.call(leavePlanContract, { planId }));

  return (
    <>
      <Button
        variant="muted"
        label={t("actions.leave")}
        isLoading={leave.isPending}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("leave.title")}
        message={t("leave.message")}
        confirmLabel={t("leave.confirm")}
        onConfirm={leave.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.sm },
  chatButton: { flex: 1, paddingHorizontal: spacing.md },
});
