import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

const ARTWORKS = {
  notifications: {
    accent: "pink",
    cards: [
      { key: "first", icon: "chats", iconVariant: "violet" },
      { key: "second", icon: "plans", iconVariant: "yellow" },
    ],
  },
  location: {
    accent: "yellow",
    cards: [
      { key: "first", icon: "sport", iconVariant: "lime" },
      { key: "second", icon: "event", iconVariant: "blue" },
    ],
  },
} as const;

/** An illustration of what the permission is for. */
export function PermissionArtwork({ step }: { step: keyof typeof ARTWORKS }) {
  const { t } = useTranslation("auth");
  const styles = useStyles();
  const { accent, cards } = ARTWORKS[step];
  return (
    <ColorBlock accent={accent} style={styles.block}>
      <View aria-hidden style={styles.content}>
        <Icon name={step} size="huge" color={accents[accent].onFill} />
        {cards.map(({ key, ...iconProps }) => (
          <View key={key} style={[styles.card, styles[key]]}>
            <ListRow
              {...iconProps}
              title={t(`onboarding.${step}.artwork.${key}.title`)}
              caption={t(`onboarding.${step}.artwork.${key}.caption`)}
            />
          </View>
        ))}
      </View>
    </ColorBlock>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { flexGrow: 1, justifyContent: "center", borderRadius: radii.media },
  content: { alignItems: "center", gap: spacing.gutter, padding: spacing.xl },
  card: {
    alignSelf: "stretch",
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  first: { transform: [{ rotate: "-3deg" }] },
  second: { transform: [{ rotate: "2deg" }] },
}));
