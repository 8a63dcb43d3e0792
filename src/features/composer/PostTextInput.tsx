import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { countGraphemes } from "unicode-segmenter/grapheme";
import { MAX_POST_LENGTH, postTextSchema } from "@domain/feed/post";
import { BareTextInput, FieldMessage } from "@/components/ui/TextField";
import { spacing } from "@/styles/metrics";
import { typography } from "@/styles/typography";

/** The counter appears when this many characters are left. */
const COUNTER_THRESHOLD = 200;

interface PostTextInputProps {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
}

/** Takes the free height and scrolls within it. Typing is not cut off at the limit. */
export function PostTextInput(props: PostTextInputProps) {
  const { t } = useTranslation(["feed", "common"]);
  const remainingCount = MAX_POST_LENGTH - countGraphemes(props.value.trim());
  const isValid = postTextSchema.safeParse(props.value).success;
  return (
    <View style={styles.field}>
      <BareTextInput
        {...props}
        aria-label={t("composer.text")}
        autoFocus
        multiline
        style={styles.input}
      />
      <FieldMessage
        error={isValid ? undefined : t("common:validation.tooLong", { maxLength: MAX_POST_LENGTH })}
        hint={
          remainingCount <= COUNTER_THRESHOLD
            ? t("composer.remaining", { count: remainingCount })
            : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  input: {
    flex: 1,
    paddingVertical: spacing.sm,
    fontSize: typography.heading.fontSize,
    textAlignVertical: "top",
    outlineWidth: 0,
  },
});
