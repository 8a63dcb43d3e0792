import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import type { Conversation } from "@domain/chats/conversation";
import { FailureNotice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/hooks/contexts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { spacing } from "@/styles/metrics";
import { EncryptionNote } from "../EncryptionNote";

interface HistoryStartProps {
  conversation: Conversation;
  hasFullHistory: boolean;
  failureReason: string | null;
  onRetry(): void;
}

/** Above the oldest loaded message: why there is nothing earlier, or that more is coming. */
export function HistoryStart({
  conversation,
  hasFullHistory,
  failureReason,
  onRetry,
}: HistoryStartProps) {
  const { t } = useTranslation(["chats", "common"]);
  const { linkedAt } = useSession();
  const isOnline = useIsOnline();

  if (hasFullHistory) {
    if (conversation.createdAt < linkedAt) return <EncryptionNote text={t("thread.newDevice")} />;
    const isDirect = conversation.type === "direct";
    return <EncryptionNote text={t(isDirect ? "thread.encrypted" : "thread.encryptedGroup")} />;
  }
  return (
    <View style={styles.status}>
      {!isOnline && (
        <Text variant="caption" tone="onSurfaceCaption" align="center">
          {t("thread.historyOffline")}
        </Text>
      )}
      {isOnline && <FailureNotice reason={failureReason} onRetry={onRetry} />}
      {isOnline && !failureReason && (
        <ActivityIndicator size="small" aria-label={t("common:loading")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { padding: spacing.gutter } });
