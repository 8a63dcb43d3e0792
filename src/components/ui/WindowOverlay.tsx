import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface WindowOverlayProps {
  children: ReactNode;
  /** Keeps screen readers inside the overlay. */
  isModal?: boolean;
}

/** A layer above every screen. Touches outside its children pass through. */
export function WindowOverlay({ children, isModal = false }: WindowOverlayProps) {
  const layer = <View style={styles.layer}>{children}</View>;
  // iOS presents modal screens above the app's root view.
  if (Platform.OS !== "ios") return layer;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {layer}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
});
