import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { isPlanActive, type Plan } from "@domain/plans/plan";
import { UserRow } from "@/components/people/UserRow";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { useUniversity } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { formatDay } from "@/locales/formatTime";
import { addPlanToCalendar, openDirections } from "./externalApps";
import { formatDistance, formatTimeRange } from "../formatPlan";
import { PermissionFailureNotice } from "../PermissionFailureNotice";
import { usePosition } from "../usePosition";

/** When, where and who hosts. */
export function PlanFacts({ plan, now }: { plan: Plan; now: number }) {
  const { t } = useTranslation("plans");
  const navigation = useNavigation();
  const campusCenter = useUniversity()?.campusCenter;
  const distance = formatDistance(plan, usePosition().position);
  const externalApp = useAction((openApp: () => Promise<void>) => openApp());
  const isActive = isPlanActive(plan, now);

  return (
    <>
      <PermissionFailureNotice reason={externalApp.failureReason} />
      <ListGroup>
        <ListRow
          icon="time"
          title={formatDay(plan.startsAt, now)}
          caption={formatTimeRange(plan)}
          trailing={
            isActive && (
              <IconButton
                icon="addToCalendar"
                variant="yellow"
                label={t("actions.addToCalendar")}
                onPress={() => externalApp.run(() => addPlanToCalendar(plan))}
              />
            )
          }
        />
        <ListRow
          icon="location"
          title={plan.placeName}
          caption={distance === null ? undefined : t("distance.away", { distance })}
          trailing={
            isActive &&
            campusCenter && (
              <IconButton
                icon="directions"
                variant="blue"
                label={t("actions.directions")}
                onPress={() => externalApp.run(() => openDirections(plan, campusCenter))}
              />
            )
          }
        />
        <UserRow
          userId={plan.hostId}
          caption={t("detail.host")}
          onPress={() => navigation.navigate("UserProfile", { userId: plan.hostId })}
        />
      </ListGroup>
    </>
  );
}
