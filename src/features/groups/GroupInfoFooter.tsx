import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import type { Conversation } from "@domain/chats/conversation";
import { leaveGroupContract } from "@domain/groups/callables";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { useSession } from "@/hooks/contexts";
import { spacing } from "@/styles/metrics";
import { useGroupAction } from "./useGroupAction";

export function GroupInfoFooter({ group }: { group: Conversation }) {
  const { t } = useTranslation("groups");
  return (
    <View style={styles.footer}>
      {group.type === "plan" && <Notice message={t("info.planMembers")} />}
      {group.type === "group" && <LeaveGroupRow group={group} />}
    </View>
  );
}

function LeaveGroupRow({ group }: { group: Conversation }) {
  const { t } = useTranslation("groups");
  const navigation = useNavigation();
  const { userId } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveGroup = useGroupAction(leaveGroupContract, () => {
    if (navigation.isFocused()) navigation.navigate("Tabs", { screen: "Chats" }, { pop: true });
  });
  const needsSuccessor =
    group.memberIds.length > 1 && group.adminIds.every((adminId) => adminId === userId);

  return (
    <ListGroup>
      <ListRow
        icon="signOut"
        title={t("leave.action")}
        isDestructive
        trailing={leaveGroup.isPending ? <ActivityIndicator size={18} /> : null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("leave.title", { title: group.title })}
        message={t(needsSuccessor ? "leave.lastAdminMessage" : "leave.message")}
        confirmLabel={t("leave.confirm")}
        onConfirm={() => leaveGroup.run({ conversationId: group.id })}
        onClose={() => setIsConfirming(false)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.lg } });
