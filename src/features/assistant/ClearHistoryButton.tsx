import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { IconButton } from "@/components/ui/IconButton";
import { useToast } from "@/components/ui/Toast";
import { useAction } from "@/hooks/useAction";
import { describeFailure } from "@/locales/describeFailure";

interface ClearHistoryButtonProps {
  isDisabled: boolean;
  clearHistory(): Promise<void>;
}

export function ClearHistoryButton({ isDisabled, clearHistory }: ClearHistoryButtonProps) {
  const { t } = useTranslation(["assistant", "common"]);
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearing = useAction(clearHistory, (reason) => showToast(describeFailure(reason)));
  return (
    <>
      <IconButton
        icon="delete"
        label={t("clear.label")}
        isDisabled={isDisabled || clearing.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("clear.title")}
        message={t("clear.message")}
        confirmLabel={t("common:actions.clear")}
        onConfirm={clearing.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
