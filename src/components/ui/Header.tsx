import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/styles/metrics";
import type { ControlVariant } from "./controlColors";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface BackButtonProps {
  icon?: "back" | "close";
  variant?: ControlVariant;
}

export function BackButton({ icon = "back", variant = "plain" }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={icon}
      variant={variant}
      label={t(`actions.${icon}`)}
      onPress={navigation.goBack}
    />
  );
}

interface HeaderProps {
  title?: string;
  /** A tab's header has none. */
  leading?: "back" | "close" | "none";
  /** Actions, at the right. */
  children?: ReactNode;
}

export function Header({ title, leading = "back", children }: HeaderProps) {
  const isTabHeader = leading === "none";
  return (
    <View style={[styles.header, isTabHeader ? styles.tabHeader : styles.withLeadingButton]}>
      {!isTabHeader && <BackButton icon={leading} />}
      <View style={isTabHeader ? styles.tabTitle : styles.title}>
        {title !== undefined && (
          <Text role="heading" variant={isTabHeader ? "title" : "subtitle"} numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  withLeadingButton: { paddingLeft: spacing.xs },
  title: { flex: 1 },
  // A tab's title is one word, so actions that do not fit beside it move to the next line.
  tabHeader: { flexWrap: "wrap" },
  tabTitle: { flexGrow: 1 },
  actions: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
