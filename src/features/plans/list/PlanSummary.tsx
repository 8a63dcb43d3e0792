import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { PlanDetails } from "@domain/plans/plan";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { CategoryTile } from "../CategoryTile";

/** With less room, on a narrow phone or with large text, the tag wraps below the texts. */
const MIN_TEXT_WIDTH = 150;

interface PlanSummaryProps {
  details: PlanDetails;
  timeCaption: string;
  placeCaption: string;
  /** A status tag. */
  children: ReactNode;
}

/** The content of a list row, for a stored plan and for a queued one. */
export function PlanSummary({ details, timeCaption, placeCaption, children }: PlanSummaryProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.summary}>
      <CategoryTile category={details.category} size={64} />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="captionStrong" tone="link">
            {timeCaption}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {details.title}
          </Text>
          <Text variant="caption" tone="onSurfaceCaption" numberOfLines={2}>
            {placeCaption}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});

/** The surface around a `PlanSummary`. */
export const usePlanCardStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    padding: spacing.sm + spacing.xxs,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
}));
