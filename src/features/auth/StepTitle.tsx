import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/styles/metrics";

/** The title and the explanation of a sign-in or Onboarding step. */
export function StepTitle({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.texts}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="onSurfaceVariant">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.xs } });
