import { useNavigation } from "@react-navigation/native";
import type { Plan } from "@domain/plans/plan";
import type { Coordinates } from "@domain/schemas";
import { Touchable } from "@/components/ui/Touchable";
import { formatAttendance, formatDistance, formatTimeRange, joinCaptions } from "../formatPlan";
import { PlanStatusTag } from "../PlanStatusTag";
import { PlanSummary, usePlanCardStyles } from "./PlanSummary";

export function PlanRow({ plan, position }: { plan: Plan; position: Coordinates | null }) {
  const navigation = useNavigation();
  const { card } = usePlanCardStyles();
  return (
    <Touchable onPress={() => navigation.navigate("PlanDetail", { planId: plan.id })} style={card}>
      <PlanSummary
        details={plan}
        timeCaption={joinCaptions(formatTimeRange(plan), formatDistance(plan, position))}
        placeCaption={joinCaptions(plan.placeName, formatAttendance(plan))}
      >
        <PlanStatusTag plan={plan} />
      </PlanSummary>
    </Touchable>
  );
}
