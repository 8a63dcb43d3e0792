import { useTranslation } from "react-i18next";
import { reportReasonSchema } from "@domain/moderation/report";
import { useAccount, useIsSuspended } from "@/hooks/useAccount";
import { formatDate } from "@/locales/formatTime";
import { Notice } from "../ui/Notice";

/** Why the account is suspended and until when. Renders nothing for an active account. */
export function SuspensionNotice({ hasGutter = true }: { hasGutter?: boolean }) {
  const { t } = useTranslation("moderation");
  const account = useAccount();
  const isSuspended = useIsSuspended();
  if (!account || !isSuspended) return null;

  const { suspendedUntil, suspensionReason } = account;
  const reason = t(
    `suspension.reasons.${reportReasonSchema.catch("other").parse(suspensionReason)}`,
  );
  const message =
    suspendedUntil === null
      ? t("suspension.permanent", { reason })
      : t("suspension.temporary", { reason, date: formatDate(suspendedUntil, "dateAndTime") });
  return <Notice variant="error" icon="suspended" message={message} hasGutter={hasGutter} />;
}
