import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { Screen, useBottomInset } from "@/components/ui/Screen";
import { useSession } from "@/hooks/contexts";
import { useEntryList } from "@/hooks/useEntryList";
import type { ScreenProps } from "@/navigation/routes";
import { ListFooter } from "./ListFooter";
import { ListPlaceholder } from "./ListPlaceholder";
import { PostList } from "./PostList";
import { getSavedList } from "./postLists";
import { PostsSkeleton } from "./PostsSkeleton";

export function SavedPostsScreen({ navigation }: ScreenProps<"SavedPosts">) {
  const { t } = useTranslation("feed");
  const paddingBottom = useBottomInset();
  const list = getSavedList(useSession());
  const saved = useEntryList(list);

  return (
    <Screen>
      <Header title={t("saved.title")} />
      <OfflineNotice />
      <FailureNotice reason={saved.failureReason} onRetry={saved.refresh} hasGutter />
      <PostList
        list={list}
        posts={saved.items}
        refreshing={saved.isRefreshing}
        onRefresh={saved.refresh}
        contentContainerStyle={{ paddingBottom }}
        ListEmptyComponent={
          <ListPlaceholder state={saved} skeleton={<PostsSkeleton />}>
            <EmptyState
              icon="save"
              accent="yellow"
              title={t("saved.emptyTitle")}
              message={t("saved.emptyMessage")}
            >
              <Button
                size="small"
                label={t("saved.emptyAction")}
                onPress={() => navigation.popTo("Tabs", { screen: "Feed" })}
              />
            </EmptyState>
          </ListPlaceholder>
        }
        ListFooterComponent={<ListFooter hasMore={saved.hasMore} />}
      />
    </Screen>
  );
}
