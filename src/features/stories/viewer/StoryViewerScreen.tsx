import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getOpeningStory, type StoryCursor } from "@domain/stories/playback";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { MediaScreen } from "@/components/media/MediaScreen";
import { MediaSpinner } from "@/components/media/MediaSpinner";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { useSession } from "@/hooks/contexts";
import type { ScreenProps } from "@/navigation/routes";
import { refreshStories } from "../stories";
import { useStoryGroups } from "../useStoryGroups";
import { StoryPlaylist } from "./StoryPlaylist";

export function StoryViewerScreen({ route, navigation }: ScreenProps<"StoryViewer">) {
  const { t } = useTranslation("stories");
  const session = useSession();
  const { ownGroup, groups: campusGroups, failureReason } = useStoryGroups();
  const { authorId } = route.params;
  const ownGroups = ownGroup === null ? [] : ownGroup && [ownGroup];
  const groups = authorId === session.userId ? ownGroups : campusGroups;

  const [openingStory, setOpeningStory] = useState<StoryCursor>();
  const candidate = getOpeningStory(groups?.find((group) => group.authorId === authorId));
  if (!openingStory && candidate) setOpeningStory(candidate);

  if (groups && openingStory) {
    return (
      <MediaScreen>
        <StoryPlaylist groups={groups} openingStory={openingStory} onEnd={navigation.goBack} />
      </MediaScreen>
    );
  }
  return (
    <StatusScreen>
      <FailureNotice reason={failureReason} onRetry={() => refreshStories(session)} hasGutter />
      {groups && (
        <EmptyState
          icon="story"
          accent="pink"
          title={t("gone.title")}
          message={t("gone.message")}
        />
      )}
      {!groups && (
        <LoadingPlaceholder
          failureReason={failureReason}
          skeleton={
            <View style={styles.fill}>
              <MediaSpinner />
            </View>
          }
        />
      )}
    </StatusScreen>
  );
}

function StatusScreen({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <MediaScreen>
      <View style={[styles.fill, { paddingTop: top }]}>
        <Header leading="close" />
        <OfflineNotice />
        {children}
      </View>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
