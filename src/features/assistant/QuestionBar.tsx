import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MAX_QUESTION_LENGTH, questionSchema } from "@domain/assistant/assistant";
import { IconButton } from "@/components/ui/IconButton";
import { InputBar } from "@/components/ui/InputBar";
import { playImpactHaptic } from "@/services/haptics";

interface QuestionBarProps {
  leading: ReactNode;
  isDisabled: boolean;
  isStreaming: boolean;
  onType(): void;
  onAsk(question: string): void;
  onStop(): void;
}

export function QuestionBar({
  leading,
  isDisabled,
  isStreaming,
  onType,
  onAsk,
  onStop,
}: QuestionBarProps) {
  const { t } = useTranslation(["assistant", "common"]);
  const [draft, setDraft] = useState("");
  const isTooLong = draft.trim() !== "" && !questionSchema.safeParse(draft).success;

  function changeDraft(text: string) {
    setDraft(text);
    onType();
  }

  function sendDraft() {
    playImpactHaptic();
    onAsk(draft.trim());
    setDraft("");
  }

  return (
    <InputBar
      label={t("questionLabel")}
      value={draft}
      onChangeText={changeDraft}
      onSend={sendDraft}
      isDisabled={isDisabled}
      leading={leading}
      sendVariant="blue"
      error={
        isTooLong ? t("common:validation.tooLong", { maxLength: MAX_QUESTION_LENGTH }) : undefined
      }
      trailing={
        isStreaming ? (
          <IconButton icon="stop" variant="inverse" label={t("stop")} onPress={onStop} />
        ) : undefined
      }
    />
  );
}
