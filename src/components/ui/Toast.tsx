import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { createRequiredContext } from "@/hooks/createRequiredContext";
import { radii } from "@/styles/metrics";
import { useTabBarInset } from "./Screen";
import { Text } from "./Text";

const TOAST_DURATION_MS = 3500;

const [ToastContext, useToast] = createRequiredContext<(message: string) => void>("ToastContext");

/** Returns `showToast(message)`, for the outcome of an action that has no place on the screen. */
export { useToast };

export function ToastProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<string | null>(null);
  const paddingBottom = useTabBarInset();
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setMessage(null)}
          wrapperStyle={{ paddingBottom }}
          style={styles.toast}
        >
          <Text variant="bodySmall" tone="background">
            {message}
          </Text>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({ toast: { borderRadius: radii.row } });
