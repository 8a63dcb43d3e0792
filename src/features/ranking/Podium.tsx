import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Score } from "@domain/tokens/ranking";
import { getFirstName } from "@domain/accounts/getFirstName";
import { UserAvatar } from "@/components/people/UserAvatar";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { Text } from "@/components/ui/Text";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { ScoreLink } from "./ScoreLink";

export const PODIUM_HEIGHT = 250;

/** From left to right. */
const STEPS = [
  { rank: 2, height: 74, accent: accents.blue },
  { rank: 1, height: 108, accent: accents.yellow },
  { rank: 3, height: 56, accent: accents.pink },
];
export const PODIUM_SIZE = STEPS.length;

export function Podium({ scores }: { scores: Score[] }) {
  const styles = useStyles();
  return (
    <ColorBlock accent="violet" style={styles.podium}>
      {STEPS.map(({ rank, height, accent }) => {
        const score = scores[rank - 1];
        return (
          <View key={rank} style={styles.column}>
            {score && <PodiumUser score={score} rank={rank} />}
            <View aria-hidden style={[styles.step, { height, backgroundColor: accent.fill }]}>
              <Text variant="title" color={accent.onFill}>
                {rank}
              </Text>
            </View>
          </View>
        );
      })}
    </ColorBlock>
  );
}

function PodiumUser({ score, rank }: { score: Score; rank: number }) {
  const { t } = useTranslation("tokens");
  const styles = useStyles();
  return (
    <ScoreLink score={score} rank={rank} style={styles.user}>
      {(name) => (
        <>
          <View style={styles.avatarRing}>
            <UserAvatar userId={score.id} size={rank === 1 ? "large" : "medium"} />
          </View>
          <Text variant="label" tone="white" numberOfLines={1} style={styles.name}>
            {getFirstName(name)}
          </Text>
          <Text variant="caption" tone="white" align="center">
            {t("tokenCount", { count: score.points })}
          </Text>
        </>
      )}
    </ScoreLink>
  );
}

const useStyles = createThemedStyles((colors) => ({
  podium: {
    minHeight: PODIUM_HEIGHT,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    borderRadius: radii.media,
  },
  column: { flex: 1, gap: spacing.xs },
  step: {
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: radii.row,
    borderTopRightRadius: radii.row,
  },
  user: { alignItems: "center" },
  name: { maxWidth: "100%" },
  avatarRing: {
    marginBottom: spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
}));
