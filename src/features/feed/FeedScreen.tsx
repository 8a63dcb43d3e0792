import { useNavigation, useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Post } from "@domain/feed/post";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { Screen, useTabBarInset } from "@/components/ui/Screen";
import { refreshStories } from "@/features/stories/stories";
import { StoriesBar } from "@/features/stories/StoriesBar";
import { useSession } from "@/hooks/contexts";
import { useEntryList } from "@/hooks/useEntryList";
import { spacing } from "@/styles/metrics";
import { AuthorPreloader } from "./AuthorPreloader";
import { FeedHeader } from "./FeedHeader";
import { ListFooter } from "./ListFooter";
import { ListPlaceholder } from "./ListPlaceholder";
import { PendingPosts } from "./PendingPosts";
import { getPostChannel } from "./postChannel";
import { PostList } from "./PostList";
import { getFeedList } from "./postLists";
import { PostsSkeleton } from "./PostsSkeleton";
import { useHeldBackPosts } from "./useHeldBackPosts";

/** A reader this close to the top stays at the top when posts are added above the first one. */
const KEEP_POSITION = { autoscrollToTopThreshold: 200 };

export function FeedScreen() {
  const { t } = useTranslation("feed");
  const session = useSession();
  const paddingBottom = useTabBarInset();
  const list = getFeedList(session);
  const feed = useEntryList(list);
  const { shownPosts, hasNewPosts, showNewPosts } = useHeldBackPosts(feed, session.userId);
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  useEffect(
    () =>
      getPostChannel(session).store.subscribe(({ items }, previous) => {
        if (items.length > previous.items.length) listRef.current?.scrollToTop();
      }),
    [session],
  );

  function handleRefresh() {
    feed.refresh();
    refreshStories(session);
  }

  function handleNewPosts() {
    listRef.current?.scrollToTop();
    showNewPosts();
  }

  return (
    <Screen>
      <AuthorPreloader posts={feed.items} />
      <FeedHeader />
      <OfflineNotice />
      <SuspensionNotice />
      <FailureNotice reason={feed.failureReason} onRetry={feed.refresh} hasGutter />
      <View style={styles.listArea}>
        <PostList
          ref={listRef}
          list={list}
          posts={shownPosts}
          refreshing={feed.isRefreshing}
          onRefresh={handleRefresh}
          maintainVisibleContentPosition={KEEP_POSITION}
          contentContainerStyle={{ paddingBottom }}
          ListHeaderComponent={FeedListHeader}
          ListEmptyComponent={
            <ListPlaceholder state={feed} skeleton={<PostsSkeleton />}>
              <EmptyFeed />
            </ListPlaceholder>
          }
          ListFooterComponent={<ListFooter hasMore={feed.hasMore} />}
        />
        {hasNewPosts && (
          <Button
            size="small"
            icon="scrollUp"
            label={t("newPosts")}
            onPress={handleNewPosts}
            style={styles.newPosts}
          />
        )}
      </View>
    </Screen>
  );
}

function FeedListHeader() {
  return (
    <>
      <StoriesBar />
      <PendingPosts />
    </>
  );
}

function EmptyFeed() {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  return (
    <EmptyState icon="photos" accent="violet" title={t("empty.title")} message={t("empty.message")}>
      <Button
        size="small"
        icon="add"
        label={t("empty.action")}
        onPress={() => navigation.navigate("Composer")}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  listArea: { flex: 1 },
  newPosts: { position: "absolute", top: spacing.sm, alignSelf: "center" },
});
