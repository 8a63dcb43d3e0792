import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useScreenBlur } from "@/hooks/useScreenBlur";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles, ThemeContext, useTheme } from "@/styles/theme";
import { ModalLayer, useModalLayer } from "./ModalHost";
import { useBottomInset } from "./Screen";
import { Text } from "./Text";

interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  /** Rendered in a portal: it has the session and `useNavigation`, but not the screen's route. */
  children: ReactNode;
}

/** A bottom sheet as high as its content. A closed sheet mounts nothing. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, children }: Omit<SheetProps, "isOpen">) {
  const styles = useStyles();
  // A portal renders at the root, outside the theme of a screen that is always dark.
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const modalRef = useRef<BottomSheetModal>(null);
  useModalLayer("sheet");

  // The sheet would otherwise cover the screen that a call or a notification opens.
  useScreenBlur(onClose);

  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    // The keyboard would cover the sheet.
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={top}
      stackBehavior="push"
      onDismiss={onClose}
      containerComponent={SheetLayer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      backgroundStyle={styles.background}
    >
      <BottomSheetScrollView
        onAccessibilityEscape={onClose}
        contentContainerStyle={{ paddingBottom }}
      >
        <ThemeContext value={theme}>
          {title && (
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
          )}
          {children}
        </ThemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetLayer({ children }: { children?: ReactNode }) {
  return <ModalLayer layer="sheet">{children}</ModalLayer>;
}

// The library's background and handle are adjustable controls with fixed English labels.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("actions.close")}
      accessibilityHint=""
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { borderRadius: radii.media, backgroundColor: colors.surface },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.onSurfaceCaption,
  },
  title: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
