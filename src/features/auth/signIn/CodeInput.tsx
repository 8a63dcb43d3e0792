import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CODE_LENGTH, extractCodeDigits } from "@domain/auth/signIn";
import { Text } from "@/components/ui/Text";
import { BareTextInput, FieldMessage } from "@/components/ui/TextField";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

interface CodeInputProps {
  code: string;
  error: string | undefined;
  onChangeCode(code: string): void;
}

/** One invisible field over a box for each digit, so that paste and autofill work as in any field. */
export function CodeInput({ code, error, onChangeCode }: CodeInputProps) {
  const { t } = useTranslation("auth");
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === code.length && styles.current,
                error !== undefined && styles.invalid,
              ]}
            >
              <Text variant="statement" maxFontSizeMultiplier={1.5}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <BareTextInput
          aria-label={t("code.label")}
          value={code}
          onChangeText={(text) => onChangeCode(extractCodeDigits(text))}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.link },
  invalid: { borderColor: colors.error },
  // iOS delivers no touch to a view whose opacity is 0.01 or less.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: colors.transparent },
}));
