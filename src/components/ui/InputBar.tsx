import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import { radii, sizes, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import type { ControlVariant } from "./controlColors";
import { IconButton } from "./IconButton";
import { BareTextInput, FieldMessage } from "./TextField";

interface InputBarProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  onSend(): void;
  onFocus?(): void;
  onBlur?(): void;
  /** Shown above the field. It also disables sending. */
  error?: string;
  isDisabled?: boolean;
  sendVariant?: ControlVariant;
  leading?: ReactNode;
  /** Replaces the send button. */
  trailing?: ReactNode;
  inputRef?: Ref<TextInput>;
}

/** The pinned field and send button of a chat, a comment list or the assistant. */
export function InputBar({
  label,
  onSend,
  error,
  isDisabled = false,
  sendVariant = "violet",
  leading,
  trailing,
  inputRef,
  ...inputProps
}: InputBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <FieldMessage error={error} />
      <View style={styles.row}>
        {leading}
        <BareTextInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          multiline
          editable={!isDisabled}
          style={styles.input}
        />
        {trailing ?? (
          <IconButton
            icon="send"
            label={t("actions.send")}
            variant={sendVariant}
            isDisabled={isDisabled || error !== undefined || inputProps.value.trim() === ""}
            onPress={onSend}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.gutter,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.row + spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
