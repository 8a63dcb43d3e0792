import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { darkColors } from "@/styles/colors";
import { sizes, spacing } from "@/styles/metrics";
import { darkTheme, ThemeContext } from "@/styles/theme";

interface CallLayoutProps {
  /** Fills the whole screen, behind everything else. */
  background?: ReactNode;
  leading?: ReactNode;
  children: ReactNode;
  footer: ReactNode;
}

/** The frame of the incoming and the ongoing call. It is dark in both themes. */
export function CallLayout({ background, leading, children, footer }: CallLayoutProps) {
  const { t } = useTranslation("calls");
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ThemeContext value={darkTheme}>
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom + spacing.gutter }]}>
        {background}
        <View style={styles.topBar}>
          <View style={styles.side}>{leading}</View>
          <View style={styles.encryption}>
            <Icon name="locked" size="tiny" tone="onMediaVariant" />
            <Text
              variant="caption"
              tone="onMediaVariant"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {t("encrypted")}
            </Text>
          </View>
          <View style={styles.side} />
        </View>
        <View style={styles.stage}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  topBar: { minHeight: 60, flexDirection: "row", alignItems: "center", padding: spacing.sm },
  side: { width: sizes.touchTarget },
  encryption: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  stage: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
