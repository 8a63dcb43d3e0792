import { useTranslation } from "react-i18next";
import { getRemainingCapacity, getParticipation, type Plan } from "@domain/plans/plan";
import { Tag } from "@/components/ui/Tag";
import { useSession } from "@/hooks/contexts";

interface PlanStatusTagProps {
  plan: Plan;
  /** On a category's colour, where lime and grey would not stand out. */
  isOnAccent?: boolean;
}

/** "Hosting", "Going" or "Full". Renders nothing for an open plan that the user has not joined. */
export function PlanStatusTag({ plan, isOnAccent = false }: PlanStatusTagProps) {
  const { t } = useTranslation("plans");
  const participation = getParticipation(plan, useSession().userId);
  const variant = isOnAccent ? "ink" : "lime";
  if (participation === "host") return <Tag variant={variant} label={t("status.hosting")} />;
  if (participation === "attendee") {
    return <Tag variant={variant} icon="check" label={t("status.going")} />;
  }
  if (getRemainingCapacity(plan) > 0) return null;
  return <Tag variant={isOnAccent ? "ink" : "muted"} label={t("status.full")} />;
}
