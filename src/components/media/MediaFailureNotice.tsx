import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/locales/describeFailure";
import { FailureNotice, Notice } from "../ui/Notice";
import { getMediaFailureTexts } from "./mediaFailureTexts";

interface MediaFailureNoticeProps {
  /** Renders nothing for null. */
  reason: string | null;
  hasGutter?: boolean;
}

/** Why picking or uploading failed. A refused camera permission links to the system settings. */
export function MediaFailureNotice({ reason, hasGutter }: MediaFailureNoticeProps) {
  const { t } = useTranslation();
  const featureTexts = getMediaFailureTexts();
  if (reason !== "cameraDenied") {
    return <FailureNotice reason={reason} featureTexts={featureTexts} hasGutter={hasGutter} />;
  }
  return (
    <Notice
      icon="camera"
      message={describeFailure(reason, featureTexts)}
      action={{ label: t("actions.openSettings"), onPress: () => void openSettings() }}
      hasGutter={hasGutter}
    />
  );
}
