import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/styles/metrics";

export function EncryptionNote({ text }: { text: string }) {
  return (
    <Text variant="caption" tone="onSurfaceCaption" align="center" style={styles.note}>
      <Icon name="locked" size="tiny" tone="onSurfaceCaption" />{" "}
      <Text variant="caption" tone="onSurfaceCaption">
        {text}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.md },
});
