import { useTranslation } from "react-i18next";
import { FailureNotice, Notice } from "@/components/ui/Notice";
import { useDisplayName } from "@/hooks/useUser";
import { getGroupFailureTexts } from "./useGroupAction";

interface GroupFailureNoticeProps {
  /** Renders nothing for null. */
  reason: string | null;
  unreachableIds?: string[];
}

export function GroupFailureNotice({ reason, unreachableIds = [] }: GroupFailureNoticeProps) {
  const [userId, ...otherIds] = unreachableIds;
  if (reason === "membersUnreachable" && userId) {
    return <UnreachableNotice userId={userId} otherCount={otherIds.length} />;
  }
  return <FailureNotice reason={reason} featureTexts={getGroupFailureTexts()} />;
}

function UnreachableNotice({ userId, otherCount }: { userId: string; otherCount: number }) {
  const { t } = useTranslation("groups");
  const name = useDisplayName(userId);
  const message =
    otherCount === 0
      ? t("failures.unreachable", { name })
      : t("failures.unreachableWithOthers", { name, count: otherCount });
  return <Notice variant="error" message={message} />;
}
