import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import type { StoryGroup } from "@domain/stories/storyGroups";
import { getFirstName } from "@domain/accounts/getFirstName";
import { UserAvatar } from "@/components/people/UserAvatar";
import { Icon } from "@/components/ui/Icon";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { useSession } from "@/hooks/contexts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useDisplayName } from "@/hooks/useUser";
import { spacing } from "@/styles/metrics";
import { refreshStories } from "./stories";
import { STORY_CIRCLE_DIAMETER, StoryCircle } from "./StoryCircle";
import { useStoryGroups } from "./useStoryGroups";

const SKELETON_CIRCLE_COUNT = 4;

/** The stories of the last 24 hours, one circle for each author, after the user's own. */
export function StoriesBar() {
  const { ownGroup, groups, failureReason, loadMore } = useStoryGroups();
  const isOnline = useIsOnline();
  const skeleton = groups === undefined && isOnline ? <CirclesSkeleton /> : null;
  return (
    // FlashList cannot size a horizontal list by its content, which grows with the text size.
    <FlatList
      horizontal
      data={groups}
      keyExtractor={(group) => group.authorId}
      renderItem={({ item }) => <AuthorCircle group={item} />}
      ListHeaderComponent={<OwnCircles hasStory={Boolean(ownGroup)} />}
      ListFooterComponent={failureReason === null ? skeleton : <RetryCircle />}
      onEndReached={loadMore}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

function OwnCircles({ hasStory }: { hasStory: boolean }) {
  const { t } = useTranslation("stories");
  const navigation = useNavigation();
  const { userId } = useSession();
  return (
    <View style={styles.row}>
      <StoryCircle
        ring="add"
        name={hasStory ? t("bar.add") : t("bar.yourStory")}
        accessibilityLabel={t("bar.addLabel")}
        onPress={() => navigation.navigate("Composer", { isStory: true })}
      >
        <Icon name="add" />
      </StoryCircle>
      {hasStory && (
        <StoryCircle
          ring="own"
          name={t("bar.yourStory")}
          accessibilityLabel={t("bar.ownLabel")}
          onPress={() => navigation.navigate("StoryViewer", { authorId: userId })}
        >
          <UserAvatar userId={userId} size="large" />
        </StoryCircle>
      )}
    </View>
  );
}

function AuthorCircle({ group: { authorId, firstUnseen } }: { group: StoryGroup }) {
  const { t } = useTranslation("stories");
  const navigation = useNavigation();
  const name = useDisplayName(authorId);
  return (
    <StoryCircle
      ring={firstUnseen ? "unseen" : "seen"}
      name={getFirstName(name) || " "}
      accessibilityLabel={t(firstUnseen ? "bar.unseenLabel" : "bar.seenLabel", { name })}
      onPress={() => navigation.navigate("StoryViewer", { authorId })}
    >
      <UserAvatar userId={authorId} size="large" />
    </StoryCircle>
  );
}

function RetryCircle() {
  const { t } = useTranslation(["stories", "common"]);
  const session = useSession();
  return (
    <StoryCircle
      ring="seen"
      name={t("common:actions.retry")}
      accessibilityLabel={t("bar.retryLabel")}
      onPress={() => refreshStories(session)}
    >
      <Icon name="retry" tone="error" />
    </StoryCircle>
  );
}

function CirclesSkeleton() {
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: SKELETON_CIRCLE_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonItem}>
          <SkeletonBlock width={STORY_CIRCLE_DIAMETER} height={STORY_CIRCLE_DIAMETER} />
          <SkeletonBlock width={44} height={10} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { flexDirection: "row" },
  skeletonItem: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.xs },
});
