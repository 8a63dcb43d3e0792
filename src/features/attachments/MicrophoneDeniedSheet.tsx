import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import { ExplanationSheet } from "./ExplanationSheet";

export function MicrophoneDeniedSheet(props: { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation(["attachments", "common"]);
  return (
    <ExplanationSheet
      {...props}
      icon="microphoneOff"
      title={t("recorder.denied.title")}
      message={t("recorder.denied.message")}
      confirmLabel={t("common:actions.openSettings")}
      onConfirm={() => void openSettings()}
    />
  );
}
