import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import type { Conversation } from "@domain/chats/conversation";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { useBottomInset } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useDisplayName } from "@/hooks/useUser";
import type { ScreenProps } from "@/navigation/routes";
import { spacing } from "@/styles/metrics";
import { MemberScreen } from "./MemberScreen";
import { SafetyNumberCard } from "./SafetyNumberCard";
import { useSafetyNumber } from "./useSafetyNumber";

export function SafetyNumberScreen({ route }: ScreenProps<"SafetyNumber">) {
  const { t } = useTranslation("groups");
  const { conversationId, userId } = route.params;
  return (
    <MemberScreen title={t("safetyNumber.title")} conversationId={conversationId}>
      {(conversation) => <Comparison conversation={conversation} userId={userId} />}
    </MemberScreen>
  );
}

function Comparison({ conversation, userId }: { conversation: Conversation; userId: string }) {
  const { t } = useTranslation("groups", { keyPrefix: "safetyNumber" });
  const paddingBottom = useBottomInset();
  const name = useDisplayName(userId);
  const { blocks, users, isVerified, ...safetyNumber } = useSafetyNumber(conversation, userId);
  if (!safetyNumber.hasPartnerKeys) {
    return (
      <EmptyState
        icon="key"
        accent="blue"
        title={t("noKeys")}
        message={t("noKeysHelp", { name })}
      />
    );
  }

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      {safetyNumber.hasChanged && <Notice variant="error" icon="key" message={t("changed")} />}
      <SafetyNumberCard blocks={blocks} users={users} isVerified={isVerified} />
      <Text tone="onSurfaceVariant">{t("explanation", { name })}</Text>
      <Text variant="bodySmall" tone="onSurfaceCaption" style={styles.note}>
        {t("devicesNote")}
      </Text>
      {!isVerified && <Button label={t("verify")} onPress={safetyNumber.markVerified} />}
      {(isVerified || safetyNumber.hasChanged) && (
        <Button label={t("clear")} variant="muted" onPress={safetyNumber.clearVerified} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.sm },
  note: { flexGrow: 1 },
});
