import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { spacing } from "@/styles/metrics";
import { isAnswerable, type DisplayedMessage } from "../displayedMessages";
import { sendMessage } from "../sending/outbox";
import { MessageQuote } from "./Quote";
import { ReactionPicker } from "./ReactionPicker";
import { useThreadActions } from "./threadContext";
import type { MessageRowData } from "./threadRows";

interface MessageSheetProps {
  row: MessageRowData;
  onClose(): void;
  onDelete(message: DisplayedMessage): void;
  onShowReaders(message: DisplayedMessage): void;
  onFailure(error: unknown): void;
}

export function MessageSheet({
  row,
  onClose,
  onDelete,
  onShowReaders,
  onFailure,
}: MessageSheetProps) {
  const { t } = useTranslation(["chats", "common"]);
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const { conversation, canSend, startReply } = useThreadActions();
  const { message, reactions } = row;
  const { id: targetId, conversationId, content } = message;
  const isOwn = message.senderId === session.userId;
  const isStored = isAnswerable(message);
  const isInGroup =
    conversation.type !== "direct" && conversation.memberIds.includes(session.userId);
  const ownReaction = reactions?.find(({ userIds }) => userIds.includes(session.userId));

  function sendReaction(emoji: string | null) {
    onClose();
    sendMessage(session, conversationId, { kind: "reaction", targetId, emoji }).catch(onFailure);
  }

  function copyText(text: string) {
    setStringAsync(text).then(() => showToast(t("menu.copied")), onFailure);
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      actions={[
        canSend &&
          isStored && { icon: "reply", label: t("menu.reply"), onPress: () => startReply(message) },
        content.kind === "text" && {
          icon: "copy",
          label: t("menu.copy"),
          onPress: () => copyText(content.text),
        },
        isOwn &&
          isStored &&
          isInGroup && {
            icon: "views",
            label: t("menu.readBy"),
            onPress: () => onShowReaders(message),
          },
        !isOwn && {
          icon: "report",
          label: t("common:actions.report"),
          onPress: () =>
            navigation.navigate("Report", { targetType: "message", targetId, conversationId }),
        },
        isOwn && {
          icon: "delete",
          label: message.pending ? t("common:actions.delete") : t("menu.deleteForEveryone"),
          isDestructive: true,
          onPress: () => onDelete(message),
        },
      ]}
    >
      <View style={styles.quote}>
        <MessageQuote message={message} />
      </View>
      {canSend && isStored && (
        <ReactionPicker selectedEmoji={ownReaction?.emoji} onSelect={sendReaction} />
      )}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  quote: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
