import { StyleSheet } from "react-native";
import type { Score } from "@domain/tokens/ranking";
import { UserAvatar } from "@/components/people/UserAvatar";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/styles/metrics";
import { ScoreLink } from "./ScoreLink";

export function ScoreRow({ score, rank }: { score: Score; rank: number }) {
  return (
    <ScoreLink score={score} rank={rank} style={styles.row}>
      {(name) => (
        <>
          <Text variant="bodyStrong" tone="onSurfaceCaption" style={styles.rank}>
            {rank}
          </Text>
          <UserAvatar userId={score.id} />
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="bodyStrong">{score.points}</Text>
        </>
      )}
    </ScoreLink>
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
