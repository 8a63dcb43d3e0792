import type { ReactNode } from "react";
import { View } from "react-native";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

const AVATAR_DIAMETER = 96;

interface LoadingProfileProps {
  header: ReactNode;
  failureReason: string | null;
  onRetry(): void;
}

/** A profile screen whose user has not loaded. */
export function LoadingProfile({ header, failureReason, onRetry }: LoadingProfileProps) {
  return (
    <Screen>
      {header}
      <OfflineNotice />
      <FailureNotice reason={failureReason} onRetry={onRetry} hasGutter />
      <LoadingPlaceholder failureReason={failureReason} skeleton={<ProfileSkeleton />} />
    </Screen>
  );
}

function ProfileSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton>
      <View>
        <SkeletonBlock height={104} radius={radii.media} />
        <View style={styles.avatar}>
          <SkeletonBlock height={AVATAR_DIAMETER} width={AVATAR_DIAMETER} />
        </View>
      </View>
      <SkeletonBlock height={28} width="55%" />
      <SkeletonBlock height={14} width="80%" />
      <SkeletonBlock height={68} radius={radii.row} />
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignSelf: "flex-start",
    marginTop: -AVATAR_DIAMETER / 2,
    marginLeft: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
}));
