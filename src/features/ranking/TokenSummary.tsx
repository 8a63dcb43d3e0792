import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AWARD_AMOUNTS,
  MAX_DAILY_POST_AWARD_COUNT,
  MIN_ATTENDEE_COUNT_FOR_HOST_AWARD,
  tokenReasonSchema,
} from "@domain/tokens/tokenEvent";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/useAccount";
import { radii, spacing } from "@/styles/metrics";
import { AwardRow } from "./AwardRow";

/** The balance and the ways to earn, above the history. */
export function TokenSummary() {
  const { t } = useTranslation("tokens");
  const balance = useAccount()?.tokenBalance;

  return (
    <View style={styles.summary}>
      <ColorBlock accent="lime" style={styles.card}>
        <View style={styles.texts}>
          <Text variant="label" tone="ink">
            {t("history.balance")}
          </Text>
          <Text variant="wordmark" tone="ink">
            {balance ?? "–"}
          </Text>
          <Text variant="caption" tone="ink">
            {t("history.notForSale")}
          </Text>
        </View>
        <Icon name="tokens" size="huge" tone="ink" />
      </ColorBlock>
      <ListGroup caption={t("history.howToEarn")}>
        {tokenReasonSchema.options.map((reason) => (
          <AwardRow
            key={reason}
            reason={reason}
            amount={AWARD_AMOUNTS[reason]}
            title={t(`awards.${reason}.action`)}
            caption={t(`awards.${reason}.condition`, {
              postCount: MAX_DAILY_POST_AWARD_COUNT,
              attendeeCount: MIN_ATTENDEE_COUNT_FOR_HOST_AWARD,
            })}
          />
        ))}
      </ListGroup>
      <Text role="heading" variant="heading">
        {t("history.recent")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  card: { flexDirection: "row", gap: spacing.md, padding: spacing.lg, borderRadius: radii.media },
  texts: { flex: 1 },
});
