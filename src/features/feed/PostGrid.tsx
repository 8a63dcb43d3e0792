import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FailureNotice } from "@/components/ui/Notice";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { useSession } from "@/hooks/contexts";
import { useEntryList } from "@/hooks/useEntryList";
import { useFriendIds } from "@/hooks/useRelationships";
import { radii } from "@/styles/metrics";
import { ListFooter } from "./ListFooter";
import { ListPlaceholder } from "./ListPlaceholder";
import { getAuthorList } from "./postLists";
import { PostTile } from "./PostTile";

const COLUMN_COUNT = 3;
/** The header grows as the profile loads, and that must not scroll it out of view. */
const FREE_SCROLL_POSITION = { disabled: true };

interface PostGridProps {
  userId: string;
  /** Scrolls with the grid. */
  header: ReactElement;
  /** Keeps the last row clear of the home bar or the tab capsule. */
  bottomInset: number;
  /** Called on pull to refresh, for the header's own data. */
  onRefresh?(): void;
}

/** A profile's whole scrolling list: its header, then the posts that the viewer may see. */
export function PostGrid({ userId, header, bottomInset, onRefresh }: PostGridProps) {
  const session = useSession();
  const isOwn = userId === session.userId;
  const isFriend = useFriendIds().has(userId);
  const grid = useEntryList(getAuthorList(session, userId, isOwn || isFriend));

  function handleRefresh() {
    grid.refresh();
    onRefresh?.();
  }

  return (
    <FlashList
      data={grid.items}
      numColumns={COLUMN_COUNT}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => <PostTile post={item} />}
      refreshing={grid.isRefreshing}
      onRefresh={handleRefresh}
      onEndReached={grid.loadMore}
      maintainVisibleContentPosition={FREE_SCROLL_POSITION}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={
        <>
          {header}
          <FailureNotice reason={grid.failureReason} onRetry={grid.refresh} hasGutter />
        </>
      }
      ListEmptyComponent={
        <ListPlaceholder state={grid} skeleton={<GridSkeleton />}>
          <EmptyGrid isOwn={isOwn} />
        </ListPlaceholder>
      }
      ListFooterComponent={<ListFooter hasMore={grid.hasMore} />}
    />
  );
}

function GridSkeleton() {
  return (
    <Skeleton>
      <View style={styles.skeletonRow}>
        {Array.from({ length: COLUMN_COUNT }, (_, index) => (
          <SkeletonBlock key={index} width="32%" height={112} radius={radii.field} />
        ))}
      </View>
    </Skeleton>
  );
}

function EmptyGrid({ isOwn }: { isOwn: boolean }) {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  return (
    <EmptyState icon="photos" accent="lime" title={t("grid.emptyTitle")}>
      {isOwn && (
        <Button
          size="small"
          variant="lime"
          icon="add"
          label={t("empty.action")}
          onPress={() => navigation.navigate("Composer")}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: "row", justifyContent: "space-between" },
});
