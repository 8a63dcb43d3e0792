import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import type { IconRole } from "@/components/ui/iconGlyphs";
import { IconDisc } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/styles/metrics";

interface ExplanationSheetProps {
  isOpen: boolean;
  onClose(): void;
  icon: IconRole;
  title: string;
  message: string;
  confirmLabel: string;
  /** Called after `onClose`. */
  onConfirm(): void;
}

/** Explains something, and offers one action or "Not now". */
export function ExplanationSheet({
  isOpen,
  onClose,
  onConfirm,
  ...content
}: ExplanationSheetProps) {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <View style={styles.content}>
        <IconDisc icon={content.icon} variant="pink" />
        <Text role="heading" variant="heading">
          {content.title}
        </Text>
        <Text tone="onSurfaceVariant" style={styles.message}>
          {content.message}
        </Text>
        <Button label={content.confirmLabel} onPress={handleConfirm} />
        <Button label={t("actions.notNow")} variant="muted" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  message: { marginBottom: spacing.md },
});
