import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useIsOnline } from "@/hooks/useIsOnline";
import { spacing } from "@/styles/metrics";

/** The end of the loaded pages. The next one is on its way whenever this is on screen. */
export function ListFooter({ hasMore }: { hasMore: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!hasMore || !isOnline) return null;
  return <ActivityIndicator aria-label={t("loading")} style={styles.indicator} />;
}

const styles = StyleSheet.create({ indicator: { padding: spacing.gutter } });
