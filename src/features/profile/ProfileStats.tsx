import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Profile } from "@domain/accounts/user";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useWeeklyRank } from "@/features/ranking/useWeeklyRank";
import { useSession } from "@/hooks/contexts";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

const UNKNOWN_VALUE = "–";
/** A label has a third of the width, which must hold its longest word. */
const MAX_LABEL_SCALE = 1.5;

interface ProfileStatsProps {
  userId: string;
  /** Undefined while it loads. The card keeps its height, so that the grid below does not jump. */
  profile: Profile | undefined;
}

/** Friends, tokens and this week's rank. On the user's own profile each opens its screen. */
export function ProfileStats({ userId, profile }: ProfileStatsProps) {
  const { t, i18n } = useTranslation("people");
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwn = useSession().userId === userId;
  const rank = useWeeklyRank(userId);
  return (
    <View style={styles.stats}>
      <Stat
        value={profile?.friendCount.toLocaleString(i18n.language) ?? UNKNOWN_VALUE}
        label={t("profile.stats.friends")}
        onPress={isOwn ? () => navigation.navigate("Friends") : undefined}
      />
      <Stat
        value={profile?.tokenBalance.toLocaleString(i18n.language) ?? UNKNOWN_VALUE}
        label={t("profile.stats.tokens")}
        onPress={isOwn ? () => navigation.navigate("TokenHistory") : undefined}
      />
      <Stat
        value={rank ? t("profile.stats.rankValue", { rank }) : UNKNOWN_VALUE}
        label={t("profile.stats.rank")}
        onPress={() => navigation.navigate("Ranking")}
      />
    </View>
  );
}

function Stat({ value, label, onPress }: { value: string; label: string; onPress?(): void }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible aria-label={`${label}: ${value}`} onPress={onPress} style={styles.stat}>
      <Text variant="heading" align="center">
        {value}
      </Text>
      <Text
        variant="caption"
        tone="onSurfaceCaption"
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stats: { flexDirection: "row", borderRadius: radii.row, backgroundColor: colors.surface },
  stat: { flex: 1, paddingHorizontal: spacing.xxs, paddingVertical: spacing.md },
}));
