import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { radii, spacing } from "@/styles/metrics";
import { useTheme } from "@/styles/theme";

interface SkeletonBlockProps {
  height: DimensionValue;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({ height, width = "100%", radius = radii.full }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return (
    <View style={{ height, width, borderRadius: radius, backgroundColor: colors.surfaceVariant }} />
  );
}

/** Groups `SkeletonBlock`s in the shape of the content that is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={styles.skeleton}>
      {children}
    </View>
  );
}

/** The skeleton of a row's title and caption. */
export function LinesSkeleton() {
  return (
    <View style={styles.lines}>
      <SkeletonBlock width="45%" height={14} />
      <SkeletonBlock width="75%" height={12} />
    </View>
  );
}

/** The skeleton of a list of people, chats or notifications. */
export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={48} height={48} />
          <LinesSkeleton />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
