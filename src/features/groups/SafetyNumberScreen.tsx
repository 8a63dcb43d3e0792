import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import type { Conversation } from "@domain/chats/conversation";
import { createSafetyNumber, listComparedKeys } from "@domain/groups/safetyNumber";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { useBottomInset } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/hooks/contexts";
import { useDisplayName } from "@/hooks/useUser";
import type { ScreenProps } from "@/navigation/routes";
import { spacing } from "@/styles/metrics";
import { MemberScreen } from "./MemberScreen";
import { SafetyNumberCard } from "./SafetyNumberCard";
import { getVerifiedNumbers, saveVerifiedNumber } from "./verifiedNumbers";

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
  const session = useSession();
  const paddingBottom = useBottomInset();
  const name = useDisplayName(userId);
  const verifiedNumber = useStore(
    getVerifiedNumbers(session).store,
    ({ numbersByUser }) => numbersByUser[userId],
  );
  const [ownKeys, partnerKeys] = listComparedKeys(conversation, session, userId);
  if (partnerKeys.publicKeys.length === 0) {
    return (
      <EmptyState
        icon="key"
        accent="blue"
        title={t("noKeys")}
        message={t("noKeysHelp", { name })}
      />
    );
  }

  const blocks = createSafetyNumber(ownKeys, partnerKeys);
  const number = blocks.join(" ");
  const isVerified = verifiedNumber === number;
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      {verifiedNumber && !isVerified && (
        <Notice variant="error" icon="key" message={t("changed")} />
      )}
      <SafetyNumberCard blocks={blocks} users={[ownKeys, partnerKeys]} isVerified={isVerified} />
      <Text tone="onSurfaceVariant">{t("explanation", { name })}</Text>
      <Text variant="bodySmall" tone="onSurfaceCaption" style={styles.note}>
        {t("devicesNote")}
      </Text>
      <Button
        label={t(isVerified ? "clear" : "verify")}
        variant={isVerified ? "muted" : "violet"}
        onPress={() => void saveVerifiedNumber(session, userId, isVerified ? null : number)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.sm },
  note: { flexGrow: 1 },
});
