import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getRemainingCapacity, type Plan, type PlanState } from "@domain/plans/plan";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/styles/metrics";
import { AttendeeRow } from "./AttendeeRow";
import { useVisibleAttendeeIds } from "../useVisibleAttendeeIds";

const PREVIEW_COUNT = 4;

export function AttendeePreview({ plan, state }: { plan: Plan; state: PlanState }) {
  const { t } = useTranslation("plans");
  const navigation = useNavigation();
  const attendeeIds = useVisibleAttendeeIds(plan);
  const count = plan.attendeeIds.length;
  const isActive = state === "open" || state === "full";

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {count === 0 ? t("nobodyYet") : t(isActive ? "goingCount" : "joinedCount", { count })}
        </Text>
        {isActive && plan.capacity !== null && (
          <Tag
            label={
              state === "full"
                ? t("noSpotsLeft")
                : t("spotsLeft", { count: getRemainingCapacity(plan) })
            }
          />
        )}
      </View>
      {attendeeIds.length > 0 && (
        <ListGroup>
          {attendeeIds.slice(0, PREVIEW_COUNT).map((userId) => (
            <AttendeeRow key={userId} plan={plan} userId={userId} />
          ))}
          {attendeeIds.length > PREVIEW_COUNT && (
            <ListRow
              icon="friends"
              title={t("detail.seeEveryone")}
              onPress={() => navigation.navigate("PlanAttendees", { planId: plan.id })}
            />
          )}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
