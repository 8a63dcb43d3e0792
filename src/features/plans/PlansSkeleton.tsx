import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii } from "@/styles/metrics";

export function PlansSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={232} radius={radii.media} />
      <SkeletonBlock height={20} width="35%" />
      <SkeletonBlock height={84} radius={radii.row} />
      <SkeletonBlock height={84} radius={radii.row} />
      <SkeletonBlock height={84} radius={radii.row} />
    </Skeleton>
  );
}
