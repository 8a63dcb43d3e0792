import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii } from "@/styles/metrics";

export function PostsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={380} radius={radii.media} />
      <SkeletonBlock height={180} radius={radii.media} />
    </Skeleton>
  );
}
