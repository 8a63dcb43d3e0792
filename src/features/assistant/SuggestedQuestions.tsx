import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

const SUGGESTION_KEYS = ["tonight", "revision", "friday"] as const;

interface SuggestedQuestionsProps {
  isDisabled: boolean;
  onAsk(question: string): void;
}

export function SuggestedQuestions({ isDisabled, onAsk }: SuggestedQuestionsProps) {
  const { t } = useTranslation("assistant");
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        icon="assistant"
        accent="blue"
        title={t("empty.title")}
        message={t("empty.message")}
      >
        {SUGGESTION_KEYS.map((key) => {
          const question = t(`suggestions.${key}`);
          return (
            <Button
              key={key}
              label={question}
              variant="surface"
              size="small"
              isDisabled={isDisabled}
              onPress={() => onAsk(question)}
            />
          );
        })}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
