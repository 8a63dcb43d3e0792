import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import { FailureNotice, Notice } from "@/components/ui/Notice";
import { describeFailure } from "@/locales/describeFailure";
import { getPlanFailureTexts } from "./formatPlan";

const PERMISSION_REASONS = ["locationDenied", "calendarDenied"];

/** A `FailureNotice` that links to the system settings when a permission was refused. */
export function PermissionFailureNotice({ reason }: { reason: string | null }) {
  const { t } = useTranslation();
  if (reason === null || !PERMISSION_REASONS.includes(reason)) {
    return <FailureNotice reason={reason} featureTexts={getPlanFailureTexts()} />;
  }
  return (
    <Notice
      message={describeFailure(reason, getPlanFailureTexts())}
      action={{ label: t("actions.openSettings"), onPress: () => void openSettings() }}
    />
  );
}
