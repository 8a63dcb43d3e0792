import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";
import { createRequiredContext } from "@/hooks/createRequiredContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { radii } from "@/styles/metrics";
import { useTabBarInset } from "./Screen";
import { Text } from "./Text";

const TOAST_DURATION_MS = 3500;

const [ToastContext, useToast] = createRequiredContext<(message: string) => void>("ToastContext");

/** Returns `showToast(message)`, for the outcome of an action that has no place on the screen. */
export { useToast };

export function ToastProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<string | null>(null);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Toast key={message} message={message} onDismiss={() => setMessage(null)} />
      )}
    </ToastContext>
  );
}

function Toast({ message, onDismiss }: { message: string; onDismiss(): void }) {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const paddingBottom = keyboardHeight + useTabBarInset();
  useAnnouncement(message);

  return (
    <Snackbar
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={{ paddingBottom }}
      style={styles.toast}
    >
      <Text variant="bodySmall" tone="background">
        {message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({ toast: { borderRadius: radii.row } });
