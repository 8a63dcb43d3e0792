import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Score } from "@domain/tokens/ranking";
import { UserAvatar } from "@/components/people/UserAvatar";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/styles/metrics";
import { useRankedUser } from "./useRankedUser";

export function ScoreRow({ score, rank }: { score: Score; rank: number }) {
  const { t } = useTranslation("tokens");
  const navigation = useNavigation();
  const user = useRankedUser(score.id);
  if (user === null) return null;
  const name = user?.displayName ?? "";

  return (
    <Touchable
      aria-label={t("ranking.rowLabel", { rank, name, count: score.points })}
      onPress={() => navigation.navigate("UserProfile", { userId: score.id })}
      style={styles.row}
    >
      <Text variant="bodyStrong" tone="onSurfaceCaption" style={styles.rank}>
        {rank}
      </Text>
      <UserAvatar userId={score.id} />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="bodyStrong">{score.points}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  rank: { minWidth: spacing.xl },
  name: { flex: 1 },
});
