import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import type { EntryList, EntryListState } from "@/services/entries/entryListTypes";
import { useIsOnline } from "./useIsOnline";
import { useBlockedUserIds } from "./useRelationships";

interface EntryListView<Item> extends EntryListState<Item> {
  /** True from `refresh` until the server answers. For a `RefreshControl`. */
  isRefreshing: boolean;
  refresh(): void;
  loadMore(): void;
}

/** Keeps `list` live while the component is mounted. */
export function useEntryList<Item>(list: EntryList<Item>): EntryListView<Item> {
  useEffect(() => list.retain(), [list]);
  const state = useStore(list.store);
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const blockedUserIds = useBlockedUserIds();
  const items = useMemo(
    () => state.items?.filter((item) => !blockedUserIds.has(list.getOwnerId(item))),
    [state.items, blockedUserIds, list],
  );

  if (isRefreshing && (state.isCurrent || state.failureReason !== null || !isOnline)) {
    setIsRefreshing(false);
  }

  function refreshList() {
    list.reload();
    setIsRefreshing(true);
  }

  return { ...state, items, isRefreshing, refresh: refreshList, loadMore: list.loadMore };
}

/** Call it in a row: that item's counts, edits and removal then arrive live while it is mounted. */
export function useLiveItem<Item>(list: EntryList<Item>, id: string): void {
  useEffect(() => list.watchItem(id), [list, id]);
}
