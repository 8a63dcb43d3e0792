import { collection, orderBy, query, type QueryDocumentSnapshot } from "firebase/firestore";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { timestampSchema } from "@domain/schemas";
import { getBlockedUserIdStore } from "../relationships/blocks";
import { createRetainer } from "../session/retainer";
import type { Session } from "../session/session";
import type { EntryList, EntryListOptions, EntryListState } from "./entryListTypes";
import { openLivePages, PAGE_SIZE, type LivePages } from "./livePages";
import { createTargetSet } from "./targetSet";

export const MAX_CACHED_ITEM_COUNT = 2 * PAGE_SIZE;
/** Denied targets shorten a page. Paging continues until a request has added this many items. */
const MIN_ADDED_ITEM_COUNT = PAGE_SIZE / 2;
/** A list that reconnects loads at most this many entries to reach the row being read. */
const MAX_CATCH_UP_ENTRY_COUNT = 5 * PAGE_SIZE;

/** The sort time of each target, by id. */
type SortTimes = Map<string, number>;

export function createEntryList<Item extends { id: string }>(
  session: Session,
  options: EntryListOptions<Item>,
): EntryList<Item> {
  const { cacheKey, order, schema, sortField = "sortAt" } = options;
  const direction = order === "asc" ? 1 : -1;
  const store = createStore<EntryListState<Item>>(() => ({
    items: undefined,
    isCurrent: false,
    hasMore: false,
    failureReason: null,
  }));
  const observer = {
    onChange: handleChange,
    onFailure: (failureReason: string) => store.setState({ failureReason }),
  };
  const targets = createTargetSet(
    collection(session.firestore, options.targetPath),
    schema,
    observer,
  );
  const insertedTimes: SortTimes = new Map();
  /** The latest entries whose targets have all been read. */
  let listedTimes: SortTimes = new Map();
  let receivedTimes: SortTimes | undefined;
  let pages: LivePages | undefined;
  let unsubscribeFromBlocks: (() => void) | undefined;
  let requestedItemCount = 0;

  function listRows() {
    const { hasMore } = store.getState();
    const lastTime = [...listedTimes.values()].at(-1) ?? 0;
    const insertedInRange = [...insertedTimes].filter(
      ([, sortTime]) => !hasMore || (sortTime - lastTime) * direction <= 0,
    );
    return [...new Map([...listedTimes, ...insertedInRange])]
      .sort(([, first], [, second]) => (first - second) * direction)
      .flatMap(([id, sortTime]) => {
        const item = targets.get(id);
        return item ? [{ item, sortTime }] : [];
      });
  }

  function publishItems(): void {
    const rows = listRows();
    const items = rows.map((row) => row.item);
    // While further pages load, no rows does not yet mean an empty list.
    if (items.length === 0 && store.getState().hasMore) return;
    if (shallow(items, store.getState().items)) return;
    store.setState({ items });
    void session.cache.writeEvictable(cacheKey, rows.slice(0, MAX_CACHED_ITEM_COUNT));
  }

  function readSortTimes(entries: QueryDocumentSnapshot[]): SortTimes {
    return new Map(
      entries.map((entry) => [
        entry.get("targetId") ?? entry.id,
        timestampSchema.parse(entry.get(sortField)),
      ]),
    );
  }

  function handleEntries(): void {
    const entries = pages?.getDocuments();
    if (!entries) return;
    const sortTimes = readSortTimes(entries);
    for (const [id, previousTime] of receivedTimes ?? []) {
      if (sortTimes.get(id) !== previousTime) targets.invalidate(id);
    }
    receivedTimes = sortTimes;
    handleChange();
  }

  /** Whether the user has scrolled away from the first row, to one that lies past `sortTimes`. */
  function isReadingPast(sortTimes: SortTimes): boolean {
    const lastTime = [...sortTimes.values()].at(-1) ?? 0;
    const rows = listRows();
    const watchedRows = rows.filter((row) => targets.isWatched(row.item.id));
    return (
      watchedRows[0] !== rows[0] &&
      watchedRows.some((row) => (row.sortTime - lastTime) * direction > 0)
    );
  }

  function handleChange(): void {
    const isLoaded =
      receivedTimes && targets.load([...receivedTimes.keys(), ...insertedTimes.keys()]);
    if (pages?.getDocuments() && receivedTimes && isLoaded) {
      const hasMore = pages.hasNextPage();
      const canCatchUp = hasMore && receivedTimes.size < MAX_CATCH_UP_ENTRY_COUNT;
      if (canCatchUp && isReadingPast(receivedTimes)) return pages.openNextPage();
      listedTimes = receivedTimes;
      for (const id of listedTimes.keys()) insertedTimes.delete(id);
      const isShort = hasMore && listRows().length < requestedItemCount;
      if (isShort) pages.openNextPage();
      updateState({ hasMore });
      if (isShort && listRows().length === 0) return;
      publishItems();
      updateState({ isCurrent: true });
    } else if (store.getState().items) {
      publishItems();
    }
  }

  function updateState(changes: Partial<EntryListState<Item>>): void {
    const state = store.getState();
    if (!shallow(state, { ...state, ...changes })) store.setState(changes);
  }

  function stopListening(): void {
    unsubscribeFromBlocks?.();
    pages?.close();
    pages = undefined;
    receivedTimes = undefined;
    targets.close();
    updateState({ isCurrent: false });
  }

  function startListening(): void {
    stopListening();
    updateState({ failureReason: null });
    targets.reset([...listedTimes.keys(), ...insertedTimes.keys()]);
    requestedItemCount = options.loadsAllPages ? Infinity : MIN_ADDED_ITEM_COUNT;
    pages = openLivePages(query(options.createQuery(), orderBy(sortField, order)), {
      ...observer,
      onChange: handleEntries,
      onOverflow: startListening,
    });
    unsubscribeFromBlocks = getBlockedUserIdStore(session).subscribe(() => {
      targets.invalidateDenied();
      handleChange();
    });
  }

  async function restoreCachedItems(): Promise<void> {
    const rowsSchema = z.array(z.object({ item: schema, sortTime: z.number() }));
    const rows = await session.cache.read(cacheKey, rowsSchema);
    if (!rows || listedTimes.size > 0 || store.getState().isCurrent) return;
    for (const { item, sortTime } of rows) {
      listedTimes.set(item.id, sortTime);
      if (targets.get(item.id) === undefined) targets.put(item.id, item);
    }
    store.setState({ items: listRows().map((row) => row.item) });
  }

  void restoreCachedItems();
  session.onClose(stopListening);

  return {
    store,
    getOwnerId: options.getOwnerId,
    watchItem: targets.watch,
    ...createRetainer(startListening, stopListening),
    loadMore() {
      if (!store.getState().isCurrent) return;
      requestedItemCount = Math.max(requestedItemCount, listRows().length + MIN_ADDED_ITEM_COUNT);
      handleChange();
    },
    insertItem(item, sortTime) {
      insertedTimes.set(item.id, sortTime);
      targets.put(item.id, item);
      if (store.getState().items) publishItems();
    },
    removeItem(id) {
      insertedTimes.delete(id);
      targets.put(id, null);
      if (store.getState().items) publishItems();
    },
  };
}
