import type { ReactNode } from "react";
import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { ModalLayer, useModalLayer } from "./ModalHost";

interface WindowOverlayProps {
  children: ReactNode;
  /** Keeps screen readers inside the overlay. */
  isModal?: boolean;
}

/** A layer above every screen. Touches outside its children pass through. */
export function WindowOverlay({ children, isModal = false }: WindowOverlayProps) {
  useModalLayer("overlay", isModal);
  const layer = <ModalLayer layer="overlay">{children}</ModalLayer>;
  // iOS presents modal screens above the app's root view.
  if (Platform.OS !== "ios") return layer;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {layer}
    </FullWindowOverlay>
  );
}
