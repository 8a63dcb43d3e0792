import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { radii, sizes, spacing } from "@/styles/metrics";
import { createThemedStyles, useTheme } from "@/styles/theme";
import { typography } from "@/styles/typography";
import { Text } from "./Text";

/** A `TextInput` with the app's type and colours and no frame. */
export function BareTextInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceCaption}
      cursorColor={colors.link}
      keyboardAppearance={isDark ? "dark" : "light"}
      {...props}
      style={[styles.bareInput, style]}
    />
  );
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  /** A button beside the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" tone="onSurfaceCaption">
        {label}
      </Text>
      <View style={styles.row}>
        <BareTextInput
          aria-label={label}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            isFocused && styles.focused,
            error !== undefined && styles.invalid,
          ]}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function FieldMessage({ error, hint }: Pick<TextFieldProps, "error" | "hint">) {
  useAnnouncement(error);
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="caption" tone="error">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" tone="onSurfaceCaption">
      {hint}
    </Text>
  ) : null;
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bareInput: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.primaryButton,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.error },
}));
