import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii, sizes, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

const CONTENT_HEIGHTS = [260, 56];

export function PostsSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton>
      {CONTENT_HEIGHTS.map((contentHeight) => (
        <View key={contentHeight} style={styles.card}>
          <View style={styles.row}>
            <SkeletonBlock width={40} height={40} />
            <SkeletonBlock width="40%" height={14} />
          </View>
          <SkeletonBlock height={contentHeight} radius={radii.row} />
          <View style={styles.row}>
            <SkeletonBlock width={64} height={sizes.touchTarget} />
            <SkeletonBlock width={64} height={sizes.touchTarget} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.media,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
}));
