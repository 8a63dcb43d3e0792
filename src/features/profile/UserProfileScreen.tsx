import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { idSchema } from "@domain/schemas";
import { BackButton, Header } from "@/components/ui/Header";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { useBottomInset } from "@/components/ui/Screen";
import { PostGrid } from "@/features/feed/PostGrid";
import { useSession } from "@/hooks/contexts";
import type { ScreenProps } from "@/navigation/routes";
import { spacing } from "@/styles/metrics";
import { EditProfileButton } from "./EditProfileButton";
import { LoadingProfile } from "./LoadingProfile";
import { ProfileActions, ProfileMenu } from "./ProfileActions";
import { ProfileCover } from "./ProfileCover";
import { ProfileFrame } from "./ProfileFrame";
import { ProfileStats } from "./ProfileStats";
import { ProfileSummary } from "./ProfileSummary";
import { LockedProfileCard, MissingProfile } from "./UnavailableProfile";
import { useProfile } from "./useProfile";

export function UserProfileScreen({ route }: ScreenProps<"UserProfile">) {
  const { userId } = route.params;
  // A link can carry any text, and only an id is safe in a document path.
  if (!idSchema.safeParse(userId).success) return <MissingProfile userId={userId} />;
  return <UserProfile key={userId} userId={userId} />;
}

function UserProfile({ userId }: { userId: string }) {
  const isOwn = useSession().userId === userId;
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { user, profile, isLocked, failureReason, reload } = useProfile(userId);
  if (user === null) return <MissingProfile userId={userId} />;
  if (user === undefined) {
    return <LoadingProfile header={<Header />} failureReason={failureReason} onRetry={reload} />;
  }

  const header = (
    <>
      <ProfileCover user={user} cover={profile?.cover ?? null} />
      <ProfileSummary user={user} profile={profile} action={isOwn && <EditProfileButton />}>
        <OfflineNotice hasGutter={false} />
        <FailureNotice reason={failureReason} onRetry={reload} />
        {!isOwn && <ProfileActions user={user} />}
        {!isLocked && <ProfileStats userId={userId} profile={profile} />}
      </ProfileSummary>
    </>
  );
  return (
    <ProfileFrame>
      {isLocked ? (
        <ScrollView contentContainerStyle={{ paddingBottom: bottomInset }}>
          {header}
          <LockedProfileCard user={user} />
        </ScrollView>
      ) : (
        <PostGrid userId={userId} header={header} bottomInset={bottomInset} onRefresh={reload} />
      )}
      <View style={[styles.topBar, { top: top + spacing.sm }]}>
        <BackButton variant="media" />
        {!isOwn && <ProfileMenu user={user} />}
      </View>
    </ProfileFrame>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
});
