import { StyleSheet, View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii } from "@/styles/metrics";

const BUBBLES = [
  { width: "55%", height: 40, isOwn: false },
  { width: "68%", height: 62, isOwn: true },
  { width: "40%", height: 40, isOwn: false },
  { width: "62%", height: 40, isOwn: false },
  { width: "46%", height: 40, isOwn: true },
] as const;

export function ThreadSkeleton() {
  return (
    <View style={styles.thread}>
      <Skeleton>
        {BUBBLES.map(({ isOwn, ...size }) => (
          <View key={size.width} style={isOwn && styles.own}>
            <SkeletonBlock {...size} radius={radii.row} />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, justifyContent: "flex-end" },
  own: { alignItems: "flex-end" },
});
