import { View } from "react-native";
import { LinesSkeleton, Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii, sizes, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export function QueueSkeleton() {
  return (
    <Skeleton>
      <ReportCardSkeleton />
      <ReportCardSkeleton />
    </Skeleton>
  );
}

function ReportCardSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.author}>
        <SkeletonBlock width={40} height={40} />
        <LinesSkeleton />
      </View>
      <SkeletonBlock width={110} height={30} />
      <SkeletonBlock height={68} radius={radii.row} />
      <SkeletonBlock height={sizes.touchTarget} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.media,
    backgroundColor: colors.surface,
  },
  author: { flexDirection: "row", alignItems: "center", gap: spacing.md },
}));
