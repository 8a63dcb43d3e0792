import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { Header } from "@/components/ui/Header";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

/** A screen whose content starts at the top edge. A scrim keeps the status bar readable over it. */
export function ProfileFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      {children}
      <View style={[styles.statusBarScrim, { height: top }]} />
    </View>
  );
}

interface ProfileSkeletonProps {
  leading: "back" | "none";
  failureReason: string | null;
  onRetry(): void;
}

export function ProfileSkeleton({ leading, failureReason, onRetry }: ProfileSkeletonProps) {
  return (
    <Screen>
      {leading === "back" && <Header />}
      <OfflineNotice />
      <FailureNotice reason={failureReason} onRetry={onRetry} hasGutter />
      <LoadingPlaceholder
        failureReason={failureReason}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={120} radius={radii.media} />
            <SkeletonBlock height={96} width={96} />
            <SkeletonBlock height={28} width="55%" />
            <SkeletonBlock height={14} width="80%" />
            <SkeletonBlock height={68} radius={radii.row} />
          </Skeleton>
        }
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  statusBarScrim: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.6,
    backgroundColor: colors.background,
  },
}));
