import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import type { Plan } from "@domain/plans/plan";
import type { Coordinates } from "@domain/schemas";
import { MINUTE_MS } from "@domain/time";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { FailureNotice } from "@/components/ui/Notice";
import { useTabBarInset } from "@/components/ui/Screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/hooks/contexts";
import { useEntryList, useLiveItem } from "@/hooks/useEntryList";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import type { EntryList } from "@/services/entries/entryListTypes";
import { radii, spacing } from "@/styles/metrics";
import { FeaturedPlanCard } from "./FeaturedPlanCard";
import { filterPlans, groupPlansByDay, type PlanFilter, type PlanListItem } from "./planListItems";
import { getPlanList } from "../planLists";
import { PlanRow } from "./PlanRow";
import { PlansEmptyState } from "./PlansEmptyState";
import { PlansSkeleton } from "../PlansSkeleton";
import { getPlanChannel } from "../planWrites";
import { QueuedPlanRow } from "./QueuedPlanRow";

interface PlanListProps {
  filter: PlanFilter;
  position: Coordinates | null;
  onClearFilter(): void;
  onRefresh(): void;
}

export function PlanList({ filter, position, onClearFilter, onRefresh }: PlanListProps) {
  const session = useSession();
  const now = useNow(MINUTE_MS);
  const isOnline = useIsOnline();
  const paddingBottom = useTabBarInset();
  const listRef = useRef<FlashListRef<PlanListItem>>(null);
  useScrollToTop(listRef);

  const list = getPlanList(
    session,
    filter.scope === "all" ? (filter.category ?? "all") : filter.scope,
  );
  const {
    items: plans,
    hasMore,
    failureReason,
    isRefreshing,
    refresh,
    loadMore,
  } = useEntryList(list);
  const queuedPlans = useStore(getPlanChannel(session).store, (state) => state.items);
  const items = useMemo(
    () => groupPlansByDay(filterPlans(plans ?? [], filter, position, now), now),
    [plans, filter, position, now],
  );
  const isLoadingMore = hasMore && isOnline && failureReason === null;

  function renderEmptyState() {
    if (queuedPlans.length > 0) return null;
    if (plans === undefined || isLoadingMore || failureReason !== null) {
      return <LoadingPlaceholder failureReason={failureReason} skeleton={<PlansSkeleton />} />;
    }
    return <PlansEmptyState filter={filter} onClearFilter={onClearFilter} />;
  }

  return (
    <>
      <FailureNotice reason={failureReason} onRetry={refresh} hasGutter />
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) =>
          item.type === "heading" ? (
            <Text role="heading" variant="heading" style={styles.heading}>
              {item.title}
            </Text>
          ) : (
            <LivePlan list={list} type={item.type} plan={item.plan} position={position} />
          )
        }
        ListHeaderComponent={
          <>
            {queuedPlans.map((item) => (
              <QueuedPlanRow key={item.id} item={item} />
            ))}
          </>
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={isLoadingMore && items.length > 0 ? NextPageSkeleton : null}
        contentContainerStyle={{ paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
        refreshing={isRefreshing}
        onRefresh={() => {
          refresh();
          onRefresh();
        }}
      />
    </>
  );
}

interface LivePlanProps {
  list: EntryList<Plan>;
  type: "featured" | "plan";
  plan: Plan;
  position: Coordinates | null;
}

function LivePlan({ list, type, ...props }: LivePlanProps) {
  useLiveItem(list, props.plan.id);
  return type === "featured" ? <FeaturedPlanCard {...props} /> : <PlanRow {...props} />;
}

function NextPageSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={84} radius={radii.row} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { padding: spacing.gutter, paddingBottom: spacing.sm },
});
