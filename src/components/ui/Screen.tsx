import type { ReactNode } from "react";
import { RefreshControl, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

interface ScreenProps {
  children: ReactNode;
}

/** A screen below the status bar. Its list adds `useBottomInset()` or `useTabBarInset()` itself. */
export function Screen({ children }: ScreenProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: top }]}>{children}</View>;
}

/** A screen whose last child, such as an `InputBar`, stays above the home bar and the keyboard. */
export function KeyboardScreen({ children, bottomInset }: ScreenProps & { bottomInset?: number }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = bottomInset ?? insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  header: ReactNode;
  /** Pinned at the bottom and above the keyboard, such as a form's main button. */
  footer?: ReactNode;
  /** Adds pull to refresh. */
  onRefresh?(): void;
}

/** A form or a page of settings. It scrolls the focused field above the keyboard. */
export function ScrollScreen({ header, footer, onRefresh, children }: ScrollScreenProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxl + (footer ? sizes.primaryButton + spacing.xl : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl refreshing={false} onRefresh={onRefresh} />}
        contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomInset }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

/** The padding that keeps the end of a list clear of the home bar. */
export function useBottomInset(): number {
  return useSafeAreaInsets().bottom + spacing.gutter;
}

/** The distance from the bottom of the screen to the tab capsule. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.gutter);
}

/** The padding that keeps the end of a tab's content clear of the tab capsule. */
export function useTabBarInset(): number {
  return useTabBarOffset() + sizes.tabCapsule + spacing.md;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
