import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { FailureNotice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { closeBoldSpan, toPlainText } from "./answerBlocks";
import { AnswerText } from "./AnswerText";
import type { Exchange } from "./exchanges";

interface ExchangeViewProps {
  exchange: Exchange;
  /** Undefined when the exchange cannot be answered again now. */
  onRetry?(): void;
}

export function ExchangeView({ exchange, onRetry }: ExchangeViewProps) {
  const { t } = useTranslation(["assistant", "common"]);
  const showToast = useToast();
  const { question, status, failureReason } = exchange;
  const answer = status === "complete" ? exchange.answer : closeBoldSpan(exchange.answer);
  const wasStopped = status === "incomplete" && failureReason === null;
  const failureTexts = {
    unavailable: t("unavailable"),
    offline: t("unavailable"),
    quotaExhausted: t("quotaExhausted"),
  };

  async function copyAnswer() {
    await setStringAsync(toPlainText(answer));
    showToast(t("copied"));
  }

  return (
    <View style={styles.exchange}>
      <View style={styles.question}>
        <Text color={accents.blue.onFill}>{question}</Text>
      </View>
      <AnswerText answer={answer} />
      {status === "streaming" && answer === "" && (
        <Text tone="onSurfaceCaption">{t("thinking")}</Text>
      )}
      {wasStopped && (
        <Text variant="caption" tone="onSurfaceCaption">
          {t("stopped")}
        </Text>
      )}
      <FailureNotice reason={failureReason} featureTexts={failureTexts} onRetry={onRetry} />
      {status !== "streaming" && (
        <View style={styles.actions}>
          {answer !== "" && (
            <Chip icon="copy" label={t("copy")} onPress={() => void copyAnswer()} />
          )}
          {wasStopped && onRetry && (
            <Chip icon="retry" label={t("common:actions.retry")} onPress={onRetry} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  question: {
    alignSelf: "flex-end",
    maxWidth: "85%",
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: accents.blue.fill,
  },
  actions: { flexDirection: "row", gap: spacing.sm },
});
