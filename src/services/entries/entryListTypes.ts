import type { Query } from "firebase/firestore";
import type { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

export interface EntryListOptions<Item> {
  cacheKey: string;
  /** The unordered entries, usually from `queryEntries`. Called again at each reload. */
  createQuery(): Query;
  order: "asc" | "desc";
  /** Defaults to `sortAt`. */
  sortField?: string;
  /** The collection that holds each entry's `targetId`. A document without one is its own target. */
  targetPath: string;
  schema: z.ZodType<Item>;
  /** `useEntryList` leaves out the items of blocked users, cached ones included. */
  getOwnerId(item: Item): string;
  /** Keeps paging to the end, for a list that the phone groups or filters. */
  loadsAllPages?: boolean;
}

export interface EntryListState<Item> {
  /** Undefined until the cache or the server has answered. */
  items: Item[] | undefined;
  /** False until the server has answered the latest load or reload of the first page. */
  isCurrent: boolean;
  hasMore: boolean;
  /** Why the list stopped being live, or null. `reload` clears it. */
  failureReason: string | null;
}

/** A paged, cached and live list of the targets that the rules let this user read. */
export interface EntryList<Item> {
  store: StoreApi<EntryListState<Item>>;
  getOwnerId(item: Item): string;
  /** The list listens only while someone retains it. Returns the release function. */
  retain(): () => void;
  /** Keeps one item's fields live, and drops it when it is denied. Returns the release function. */
  watchItem(id: string): () => void;
  loadMore(): void;
  /** Starts again from the first page. The current items stay until that has loaded. */
  reload(): void;
  /** Shows the user's own new item before the server has written its entry. */
  insertItem(item: Item, sortTime: number): void;
  /** Drops an item that the user deleted before the server has removed its entry. */
  removeItem(id: string): void;
}
