import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { FieldMessage } from "@/components/ui/TextField";
import { spacing } from "@/styles/metrics";

interface ChoiceFieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** The chips to choose from. */
  children: ReactNode;
}

export function ChoiceField({ label, error, hint, children }: ChoiceFieldProps) {
  return (
    <View style={styles.field}>
      <Text variant="caption" tone="onSurfaceCaption">
        {label}
      </Text>
      <View style={styles.choices}>{children}</View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
