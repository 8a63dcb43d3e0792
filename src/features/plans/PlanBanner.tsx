import type { ReactNode } from "react";
import { View } from "react-native";
import type { Plan } from "@domain/plans/plan";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { formatDate } from "@/locales/formatTime";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { CATEGORY_ACCENTS } from "./categoryStyles";

interface PlanBannerProps {
  plan: Plan;
  titleLineCount?: number;
  /** Rendered below the title. */
  children: ReactNode;
}

/** The date, category icon and title, inside a `ColorBlock` of the category's accent. */
export function PlanBanner({ plan, titleLineCount, children }: PlanBannerProps) {
  const styles = useStyles();
  const { onFill } = accents[CATEGORY_ACCENTS[plan.category]];
  return (
    <View style={styles.banner}>
      <View style={styles.top}>
        <View style={styles.date}>
          <Text variant="micro" tone="ink" style={styles.weekday}>
            {formatDate(plan.startsAt, "weekday")}
          </Text>
          <Text variant="heading" tone="ink">
            {formatDate(plan.startsAt, "dayOfMonth")}
          </Text>
        </View>
        <Icon name={plan.category} size="huge" color={onFill} />
      </View>
      <Text role="heading" variant="title" color={onFill} numberOfLines={titleLineCount}>
        {plan.title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { flexGrow: 1 },
  top: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    paddingBottom: spacing.gutter,
  },
  date: {
    minWidth: 48,
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.white,
  },
  weekday: { textTransform: "uppercase" },
}));
