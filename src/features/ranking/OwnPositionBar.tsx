import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Score } from "@domain/tokens/ranking";
import { getFirstName } from "@domain/accounts/getFirstName";
import { UserAvatar } from "@/components/people/UserAvatar";
import { useBottomInset } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useSession } from "@/hooks/contexts";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { useRankedUser } from "./useRankedUser";
import type { OwnPosition } from "./useRanking";

/** `position` is null for a user with no tokens in the period. */
export function OwnPositionBar({ position }: { position: OwnPosition | null }) {
  const { t } = useTranslation(["tokens", "common"]);
  const { userId } = useSession();
  const navigation = useNavigation();
  const marginBottom = useBottomInset();
  const points = position?.score.points ?? 0;
  const name = t("common:you");

  return (
    <Touchable
      aria-label={
        position
          ? t("ranking.rowLabel", { rank: position.rank, name, count: points })
          : t("ranking.unranked")
      }
      onPress={() => navigation.navigate("TokenHistory")}
      style={[styles.bar, { marginBottom }]}
    >
      <Text variant="bodyStrong" tone="ink" style={styles.rank}>
        {position?.rank ?? "–"}
      </Text>
      <UserAvatar userId={userId} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" tone="ink">
          {name}
        </Text>
        {position?.scoreAhead ? (
          <GapCaption points={points} scoreAhead={position.scoreAhead} />
        ) : (
          (position === null || position.rank === 1) && (
            <Text variant="caption" tone="ink">
              {t(position ? "ranking.leading" : "ranking.unranked")}
            </Text>
          )
        )}
      </View>
      <Text variant="bodyStrong" tone="ink">
        {points}
      </Text>
    </Touchable>
  );
}

function GapCaption({ points, scoreAhead }: { points: number; scoreAhead: Score }) {
  const { t } = useTranslation("tokens");
  const user = useRankedUser(scoreAhead.id);
  // A tie goes to the earlier achiever, so passing takes one more than the difference.
  const gap = scoreAhead.points - points + 1;
  return (
    <Text variant="caption" tone="ink">
      {user
        ? t("ranking.toPass", { gap, name: getFirstName(user.displayName) })
        : t("ranking.toClimb", { gap })}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 66,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: accents.lime.fill,
  },
  rank: { minWidth: spacing.lg },
  texts: { flex: 1 },
});
