import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { getFriendStatus } from "@domain/friends/friendStatus";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { useTabBarInset } from "@/components/ui/Screen";
import { PostGrid } from "@/features/feed/PostGrid";
import { useSession } from "@/hooks/contexts";
import { useAccount } from "@/hooks/useAccount";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { getRemoteFriendships } from "@/services/relationships/friendships";
import { EditProfileButton } from "./EditProfileButton";
import { LoadingProfile } from "./LoadingProfile";
import { ProfileCover } from "./ProfileCover";
import { ProfileFrame } from "./ProfileFrame";
import { ProfileStats } from "./ProfileStats";
import { ProfileSummary } from "./ProfileSummary";
import { useProfile } from "./useProfile";

export function OwnProfileScreen() {
  const { t } = useTranslation(["people", "common"]);
  const navigation = useNavigation();
  const bottomInset = useTabBarInset();
  const { user, profile, failureReason, reload } = useProfile(useSession().userId);
  const openSettings = () => navigation.navigate("Settings");
  if (!user) {
    const header = (
      <Header leading="none" title={t("common:tabs.Profile")}>
        <IconButton icon="settings" label={t("profile.settings")} onPress={openSettings} />
      </Header>
    );
    return <LoadingProfile header={header} failureReason={failureReason} onRetry={reload} />;
  }

  const header = (
    <>
      <ProfileCover user={user} cover={profile?.cover ?? null}>
        <IconButton
          icon="save"
          variant="media"
          label={t("profile.saved")}
          onPress={() => navigation.navigate("SavedPosts")}
        />
        <IconButton
          icon="settings"
          variant="media"
          label={t("profile.settings")}
          onPress={openSettings}
        />
      </ProfileCover>
      <ProfileSummary user={user} profile={profile} action={<EditProfileButton />}>
        <OfflineNotice hasGutter={false} />
        <FailureNotice reason={failureReason} onRetry={reload} />
        <SuspensionNotice hasGutter={false} />
        <ProfileStats userId={user.id} profile={profile} />
        <PendingWork />
      </ProfileSummary>
    </>
  );
  return (
    <ProfileFrame>
      <PostGrid userId={user.id} header={header} bottomInset={bottomInset} onRefresh={reload} />
    </ProfileFrame>
  );
}

/** Links to what waits for the user's answer: friend requests and, for a moderator, reports. */
function PendingWork() {
  const { t } = useTranslation(["people", "moderation"]);
  const session = useSession();
  const navigation = useNavigation();
  const isModerator = useAccount()?.role === "moderator";
  const requestCount = (useRemoteValue(getRemoteFriendships(session)).value ?? []).filter(
    (friendship) => getFriendStatus(friendship, session.userId) === "incoming",
  ).length;
  if (requestCount === 0 && !isModerator) return null;

  return (
    <ListGroup>
      {requestCount > 0 && (
        <ListRow
          icon="addFriend"
          iconVariant="pink"
          title={t("friends.waiting", { count: requestCount })}
          onPress={() => navigation.navigate("Friends")}
        />
      )}
      {isModerator && (
        <ListRow
          icon="moderation"
          iconVariant="yellow"
          title={t("moderation:queue.title")}
          onPress={() => navigation.navigate("ModerationQueue")}
        />
      )}
    </ListGroup>
  );
}
