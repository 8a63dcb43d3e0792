import { COMMON_FAILURE_REASONS } from "@domain/failure";
import { i18n } from "./i18n";

/** Words a failure reason for the user. `featureTexts` words a feature's own reasons. */
export function describeFailure(reason: string, featureTexts: Record<string, string> = {}): string {
  const commonReason = COMMON_FAILURE_REASONS.find((candidate) => candidate === reason);
  return featureTexts[reason] ?? i18n.t(`failures.${commonReason ?? "unknown"}`);
}
