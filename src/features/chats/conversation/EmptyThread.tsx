import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import type { Conversation } from "@domain/chats/conversation";
import { EmptyState } from "@/components/ui/EmptyState";
import { useSession } from "@/hooks/contexts";

export function EmptyThread({
  conversation,
  canSend,
}: {
  conversation: Conversation;
  canSend: boolean;
}) {
  const { t } = useTranslation("chats");
  const predatesDevice = conversation.createdAt < useSession().linkedAt;
  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      <EmptyState
        icon={predatesDevice ? "device" : "chats"}
        accent="pink"
        title={t(canSend && !predatesDevice ? "thread.emptyTitle" : "list.noMessages")}
        message={t(predatesDevice ? "thread.newDevice" : "thread.encrypted")}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
