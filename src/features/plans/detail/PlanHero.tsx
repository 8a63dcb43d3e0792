import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ACTIVE_PLAN_STATES, type Plan, type PlanState } from "@domain/plans/plan";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { Tag } from "@/components/ui/Tag";
import { radii, spacing } from "@/styles/metrics";
import { CATEGORY_ACCENTS } from "../categoryStyles";
import { PlanBanner } from "../PlanBanner";
import { PlanStatusTag } from "../PlanStatusTag";

export function PlanHero({ plan, state }: { plan: Plan; state: PlanState }) {
  const { t } = useTranslation("plans");
  return (
    <ColorBlock accent={CATEGORY_ACCENTS[plan.category]} style={styles.hero}>
      <PlanBanner plan={plan}>
        <View style={styles.tags}>
          {ACTIVE_PLAN_STATES.includes(state) && <PlanStatusTag plan={plan} isOnAccent />}
          {state === "cancelled" && (
            <Tag variant="ink" icon="cancelled" label={t("status.cancelled")} />
          )}
          {state === "past" && <Tag variant="ink" icon="history" label={t("status.past")} />}
          <Tag variant="surface" label={t(`categories.${plan.category}`)} />
          {plan.visibility === "friends" && (
            <Tag variant="surface" icon="friends" label={t("visibility.friends")} />
          )}
        </View>
      </PlanBanner>
    </ColorBlock>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 300, padding: spacing.lg, borderRadius: radii.media },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.sm },
});
