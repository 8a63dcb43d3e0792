import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { getPartnerId, type Conversation } from "@domain/chats/conversation";
import { Notice } from "@/components/ui/Notice";
import { useSession } from "@/hooks/contexts";
import { useSafetyNumber } from "./useSafetyNumber";

/** Stays in a direct conversation while its safety number differs from the one that was verified. */
export function SafetyNumberWarning({ conversation }: { conversation: Conversation }) {
  const partnerId = getPartnerId(conversation, useSession().userId);
  return partnerId && <PartnerWarning conversation={conversation} userId={partnerId} />;
}

function PartnerWarning({ conversation, userId }: { conversation: Conversation; userId: string }) {
  const { t } = useTranslation("groups", { keyPrefix: "safetyNumber" });
  const navigation = useNavigation();
  if (!useSafetyNumber(conversation, userId).hasChanged) return null;
  return (
    <Notice
      variant="error"
      icon="key"
      message={t("changed")}
      action={{
        label: t("compare"),
        onPress: () =>
          navigation.navigate("SafetyNumber", { conversationId: conversation.id, userId }),
      }}
      hasGutter
    />
  );
}
