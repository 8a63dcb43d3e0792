import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_MEMBER_COUNT, type Conversation } from "@domain/chats/conversation";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { Icon } from "@/components/ui/Icon";
import { ListGroup, ListRow, SwitchRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { ConversationAvatar } from "@/features/chats/ConversationAvatar";
import { useChatSettings } from "@/features/chats/useChatSettings";
import { spacing } from "@/styles/metrics";

export function GroupInfoHeader({ group, canManage }: { group: Conversation; canManage: boolean }) {
  const { t } = useTranslation("groups");
  const navigation = useNavigation();
  const { id: conversationId, planId, memberIds } = group;
  const { isMuted, isPinned, updateSettings } = useChatSettings(conversationId);
  const title = group.title ?? "";

  return (
    <View style={styles.header}>
      <SuspensionNotice hasGutter={false} />
      <View style={styles.identity}>
        <ConversationAvatar conversation={group} size="huge" />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <View style={styles.encryption}>
          <Icon name="locked" size="tiny" tone="onSurfaceCaption" />
          <Text variant="caption" tone="onSurfaceCaption">
            {t("info.encrypted")}
          </Text>
        </View>
      </View>
      <ListGroup>
        {planId !== null && (
          <ListRow
            icon="plans"
            iconVariant="yellow"
            title={t("info.openPlan")}
            onPress={() => navigation.navigate("PlanDetail", { planId })}
          />
        )}
        {canManage && memberIds.length < MAX_MEMBER_COUNT && (
          <ListRow
            icon="addFriend"
            iconVariant="pink"
            title={t("add.title")}
            onPress={() => navigation.navigate("AddGroupMembers", { conversationId })}
          />
        )}
        {canManage && (
          <ListRow
            icon="edit"
            title={t("info.rename")}
            onPress={() => navigation.navigate("RenameGroup", { conversationId, title })}
          />
        )}
        <SwitchRow
          icon="mute"
          title={t("info.mute")}
          value={isMuted}
          onValueChange={(value) => updateSettings({ isMuted: value })}
        />
        <SwitchRow
          icon="pin"
          title={t("info.pin")}
          value={isPinned}
          onValueChange={(value) => updateSettings({ isPinned: value })}
        />
      </ListGroup>
      <Text role="heading" variant="captionStrong" tone="onSurfaceCaption" style={styles.caption}>
        {t("memberCount", { count: memberIds.length })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingVertical: spacing.sm },
  identity: { alignItems: "center", gap: spacing.sm },
  encryption: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
});
