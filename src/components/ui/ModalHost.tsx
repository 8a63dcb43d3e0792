import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { createStore, useStore, type StoreApi } from "zustand";
import { createRequiredContext } from "@/hooks/createRequiredContext";

/** In stacking order, from the bottom. */
const LAYERS = ["screen", "sheet", "dialog", "overlay"] as const;
type Layer = (typeof LAYERS)[number];

/** The layer of each open modal. */
type OpenModals = { layer: Layer }[];

const [OpenModalsContext, useOpenModalsStore] =
  createRequiredContext<StoreApi<OpenModals>>("OpenModalsContext");

interface ModalHostProps {
  children: ReactNode;
  /** Rendered above sheets and dialogs. */
  overlays?: ReactNode;
}

/** Renders sheets and dialogs above `children`. */
export function ModalHost({ children, overlays }: ModalHostProps) {
  const [store] = useState(() => createStore<OpenModals>(() => []));
  return (
    <OpenModalsContext value={store}>
      <Portal.Host>
        <BottomSheetModalProvider>
          <ModalLayer layer="screen">{children}</ModalLayer>
        </BottomSheetModalProvider>
      </Portal.Host>
      {overlays}
    </OpenModalsContext>
  );
}

/** Hides the layers below `layer` from screen readers while `isOpen`. */
export function useModalLayer(layer: Layer, isOpen = true): void {
  const store = useOpenModalsStore();
  useEffect(() => {
    if (!isOpen) return;
    const modal = { layer };
    store.setState((modals) => [...modals, modal], true);
    return () => store.setState((modals) => modals.filter((other) => other !== modal), true);
  }, [store, layer, isOpen]);
}

/**
 * Screen readers skip `children` while a modal is open in a higher layer. `aria-modal` cannot do
 * this: Android ignores it, and iOS applies it only to sibling views.
 */
export function ModalLayer({ layer, children }: { layer: Layer; children?: ReactNode }) {
  const isCovered = useStore(useOpenModalsStore(), (modals) =>
    modals.some((modal) => LAYERS.indexOf(modal.layer) > LAYERS.indexOf(layer)),
  );
  // A view that is flattened until it is hidden would move its native children at each change.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
});
