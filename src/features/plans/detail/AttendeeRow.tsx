import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { removeAttendeeContract } from "@domain/plans/callables";
import { ACTIVE_PLAN_STATES, type Plan } from "@domain/plans/plan";
import { UserRow } from "@/components/people/UserRow";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { IconButton } from "@/components/ui/IconButton";
import { useSession } from "@/hooks/contexts";
import { useDisplayName } from "@/hooks/useUser";
import { spacing } from "@/styles/metrics";
import { usePlanAction } from "../usePlanAction";

/** Opens the attendee's profile. The host can also remove them. */
export function AttendeeRow({ plan, userId }: { plan: Plan; userId: string }) {
  const { t } = useTranslation("plans");
  const session = useSession();
  const navigation = useNavigation();
  const name = useDisplayName(userId);
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = usePlanAction(() =>
    session.call(removeAttendeeContract, { planId: plan.id, userId }),
  );
  const canRemove = plan.hostId === session.userId && ACTIVE_PLAN_STATES.includes(plan.state);

  return (
    <View style={[styles.row, canRemove && styles.withButton]}>
      <View style={styles.user}>
        <UserRow
          userId={userId}
          trailing={null}
          onPress={() => navigation.navigate("UserProfile", { userId })}
        />
      </View>
      {canRemove && (
        <IconButton
          icon="removeFriend"
          variant="muted"
          label={t("removeAttendee.label", { name })}
          isDisabled={removal.isPending}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("removeAttendee.title", { name })}
        message={t("removeAttendee.message")}
        confirmLabel={t("removeAttendee.confirm")}
        onConfirm={removal.run}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  withButton: { paddingRight: spacing.gutter },
  user: { flex: 1 },
});
