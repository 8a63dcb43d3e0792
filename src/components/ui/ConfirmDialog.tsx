import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useScreenBlur } from "@/hooks/useScreenBlur";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles, ThemeContext, useTheme } from "@/styles/theme";
import { Button } from "./Button";
import { ModalLayer, useModalLayer } from "./ModalHost";
import { Text } from "./Text";

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Replaces "Cancel", which is ambiguous when the action itself cancels something. */
  dismissLabel?: string;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

/** Confirms a destructive action. Every other choice belongs in a sheet. */
export function ConfirmDialog({ isOpen, ...props }: ConfirmDialogProps) {
  return isOpen ? <OpenDialog {...props} /> : null;
}

function OpenDialog({
  title,
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  onClose,
}: Omit<ConfirmDialogProps, "isOpen">) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A portal renders at the root, outside the theme of a screen that is always dark.
  const theme = useTheme();
  useModalLayer("dialog");

  // The dialog would otherwise cover the screen that a call or a notification opens.
  useScreenBlur(onClose);

  // The keyboard would cover the buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Portal>
      <ModalLayer layer="dialog">
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel={t("actions.close")}
          contentContainerStyle={styles.dialog}
        >
          <ThemeContext value={theme}>
            <ScrollView role="alertdialog" bounces={false} contentContainerStyle={styles.content}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <Text tone="onSurfaceVariant" style={styles.message}>
                {message}
              </Text>
              <Button label={confirmLabel} variant="danger" onPress={handleConfirm} />
              <Button
                label={dismissLabel ?? t("actions.cancel")}
                variant="muted"
                onPress={onClose}
              />
            </ScrollView>
          </ThemeContext>
        </Modal>
      </ModalLayer>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    flexShrink: 1,
    margin: spacing.xl,
    borderRadius: radii.media,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  message: { marginBottom: spacing.md },
}));
