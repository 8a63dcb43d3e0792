import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";

const CARDS = [
  { category: "study", accent: accents.yellow },
  { category: "sport", accent: accents.lime },
  { category: "party", accent: accents.pink },
] as const;

/** An illustration of three plans. The form's panel overlaps its bottom edge by `radii.media`. */
export function WelcomeArtwork() {
  const { t } = useTranslation("auth");
  const { top } = useSafeAreaInsets();
  return (
    <ColorBlock accent="violet" style={[styles.artwork, { paddingTop: top }]}>
      <View aria-hidden style={styles.cards}>
        {CARDS.map(({ category, accent: { fill, onFill } }) => (
          <View key={category} style={[styles.card, styles[category], { backgroundColor: fill }]}>
            <Icon name={category} size="large" color={onFill} />
            <View>
              <Text variant="subtitle" color={onFill} allowFontScaling={false}>
                {t(`welcome.artwork.${category}.title`)}
              </Text>
              <Text variant="caption" color={onFill} allowFontScaling={false}>
                {t(`welcome.artwork.${category}.caption`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </ColorBlock>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, justifyContent: "center", paddingBottom: radii.media },
  cards: {
    flexGrow: 1,
    maxHeight: 400,
    justifyContent: "space-evenly",
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.gutter,
  },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.gutter,
    borderRadius: radii.media,
  },
  study: { alignSelf: "flex-start", transform: [{ rotate: "-6deg" }] },
  sport: { alignSelf: "flex-end", transform: [{ rotate: "5deg" }] },
  party: { alignSelf: "flex-start", marginLeft: spacing.md, transform: [{ rotate: "-4deg" }] },
});
