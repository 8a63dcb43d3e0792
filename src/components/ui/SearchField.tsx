import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radii, sizes, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { BareTextInput } from "./TextField";

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" tone="onSurfaceCaption" />
      <BareTextInput
        {...props}
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {props.value !== "" && (
        <IconButton
          icon="close"
          variant="plain"
          label={t("actions.clear")}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
}));
