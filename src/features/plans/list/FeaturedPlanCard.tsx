import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { getRemainingCapacity, getParticipation, type Plan } from "@domain/plans/plan";
import type { Coordinates } from "@domain/schemas";
import { UserAvatar } from "@/components/people/UserAvatar";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useSession } from "@/hooks/contexts";
import { formatDate } from "@/locales/formatTime";
import { accents } from "@/styles/colors";
import { radii, sizes, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { CATEGORY_ACCENTS } from "../categoryStyles";
import { formatAttendance, formatDistance, joinCaptions } from "../formatPlan";
import { JoinButton } from "../JoinButton";
import { PlanBanner } from "../PlanBanner";
import { PlanStatusTag } from "../PlanStatusTag";
import { useVisibleAttendeeIds } from "../useVisibleAttendeeIds";

const AVATAR_COUNT = 3;

export function FeaturedPlanCard({ plan, position }: { plan: Plan; position: Coordinates | null }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useSession();
  const avatarIds = [...useVisibleAttendeeIds(plan), plan.hostId].slice(0, AVATAR_COUNT);
  const accent = CATEGORY_ACCENTS[plan.category];
  const { onFill } = accents[accent];
  const canJoin = getParticipation(plan, userId) === "none" && getRemainingCapacity(plan) > 0;
  const startTime = formatDate(plan.startsAt, "time");

  return (
    <ColorBlock accent={accent} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate("PlanDetail", { planId: plan.id })}
        style={styles.banner}
      >
        <PlanBanner plan={plan} titleLineCount={2}>
          <View style={styles.place}>
            <Icon name="location" size="small" color={onFill} />
            <Text variant="bodySmall" color={onFill} numberOfLines={2} style={styles.text}>
              {joinCaptions(plan.placeName, startTime, formatDistance(plan, position))}
            </Text>
          </View>
        </PlanBanner>
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.avatars}>
          {avatarIds.map((avatarId) => (
            <View key={avatarId} style={styles.avatar}>
              <UserAvatar userId={avatarId} size="tiny" />
            </View>
          ))}
        </View>
        <Text variant="label" color={onFill} style={styles.text}>
          {formatAttendance(plan)}
        </Text>
        {canJoin ? (
          <JoinButton key={plan.id} planId={plan.id} variant="ink" size="small" />
        ) : (
          <PlanStatusTag plan={plan} isOnAccent />
        )}
      </View>
    </ColorBlock>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { minHeight: 232, marginHorizontal: spacing.gutter, borderRadius: radii.media },
  banner: { flexGrow: 1, padding: spacing.gutter, paddingBottom: spacing.md },
  place: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flex: 1 },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    margin: spacing.gutter,
    marginTop: 0,
  },
  avatars: { flexDirection: "row", paddingRight: spacing.sm },
  avatar: {
    marginRight: -spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.white,
  },
}));
