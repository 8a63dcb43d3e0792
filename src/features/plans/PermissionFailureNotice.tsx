import { FailureNotice } from "@/components/ui/Notice";
import { PermissionNotice } from "@/components/ui/PermissionNotice";
import { describeFailure } from "@/locales/describeFailure";
import { getPlanFailureTexts } from "./formatPlan";

const PERMISSION_REASONS = ["locationDenied", "calendarDenied"];

/** A `FailureNotice` that links to the system settings when a permission was refused. */
export function PermissionFailureNotice({ reason }: { reason: string | null }) {
  if (reason === null || !PERMISSION_REASONS.includes(reason)) {
    return <FailureNotice reason={reason} featureTexts={getPlanFailureTexts()} />;
  }
  return <PermissionNotice message={describeFailure(reason, getPlanFailureTexts())} />;
}
