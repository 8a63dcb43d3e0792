import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, sizes, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

const REACTION_EMOJI = ["❤️", "👍", "😂", "😮", "😢", "🎉"];

interface ReactionPickerProps {
  selectedEmoji: string | undefined;
  /** Choosing the selected one again passes null. */
  onSelect(emoji: string | null): void;
}

export function ReactionPicker({ selectedEmoji, onSelect }: ReactionPickerProps) {
  const { t } = useTranslation("chats");
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      {REACTION_EMOJI.map((emoji) => {
        const isSelected = emoji === selectedEmoji;
        return (
          <Touchable
            key={emoji}
            aria-label={t("reactions.react", { emoji })}
            aria-selected={isSelected}
            onPress={() => onSelect(isSelected ? null : emoji)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Text variant="heading" allowFontScaling={false}>
              {emoji}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { borderWidth: 2, borderColor: colors.link },
}));
