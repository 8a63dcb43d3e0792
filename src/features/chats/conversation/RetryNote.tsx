import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getMediaFailureTexts } from "@/components/media/mediaFailureTexts";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useSession } from "@/hooks/contexts";
import { describeFailure } from "@/locales/describeFailure";
import { sizes } from "@/styles/metrics";
import { getOutbox } from "../sending/outbox";

interface RetryNoteProps {
  itemId: string;
  /** Why a message was not sent, or null for a failed deletion or reaction. */
  reason: string | null;
  isOwn: boolean;
}

export function RetryNote({ itemId, reason, isOwn }: RetryNoteProps) {
  const { t } = useTranslation("chats");
  const outbox = getOutbox(useSession());
  const featureTexts = {
    ...getMediaFailureTexts(),
    ...t("restrictions", { returnObjects: true }),
    forbidden: t("bubble.notSent"),
  };
  const align = isOwn ? "right" : undefined;
  return (
    <Touchable onPress={() => outbox.retry(itemId)} style={styles.note}>
      <Text variant="caption" tone="error" align={align}>
        {reason === null ? t("bubble.changeFailed") : describeFailure(reason, featureTexts)}
      </Text>
      <Text variant="captionStrong" tone="error" align={align}>
        {t("bubble.retry")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
});
