import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles, ThemeContext, useTheme } from "@/styles/theme";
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
  const navigation = use(NavigationContext);

  // The sheet would otherwise cover the screen that a call or a notification opens.
  useEffect(() => navigation?.addListener("blur", () => modalRef.current?.dismiss()), [navigation]);

  useEffect(() => {
    // The keyboard would cover the sheet.
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      modalRef.current?.dismiss();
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
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView aria-modal contentContainerStyle={{ paddingBottom }}>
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
  handle: { width: 40, backgroundColor: colors.onSurfaceCaption },
  title: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
