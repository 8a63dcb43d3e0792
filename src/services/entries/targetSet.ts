import { doc, type CollectionReference } from "firebase/firestore";
import type { z } from "zod";
import { listenToDocument } from "../firebase/listeners";

interface TargetObserver {
  onChange(): void;
  onFailure(reason: string): void;
}

/** The documents that a list's entries name. A target is null when it is missing or denied. */
interface TargetSet<Item> {
  get(id: string): Item | null | undefined;
  /** Stores a value that came from the cache or from the user's own write. */
  put(id: string, value: Item | null): void;
  /** Starts reading those of `ids` not read since `reset`, and returns whether all have been read. */
  load(ids: string[]): boolean;
  /** Keeps one target live. Returns the release function. */
  watch(id: string): () => void;
  isWatched(id: string): boolean;
  /** Makes the next `load` read `id` again. */
  invalidate(id: string): void;
  /** Invalidates the targets that were denied. */
  invalidateDenied(): void;
  /** Invalidates every target, forgets all but `keptIds`, and has the rules checked again. */
  reset(keptIds: string[]): void;
  close(): void;
}

export function createTargetSet<Item>(
  collection: CollectionReference,
  schema: z.ZodType<Item>,
  observer: TargetObserver,
): TargetSet<Item> {
  // One malformed document must not hold back the rest of its page.
  const nullOnErrorSchema = schema.nullable().catch(null);
  const values = new Map<string, Item | null>();
  const loadedIds = new Set<string>();
  const watchCounts = new Map<string, number>();
  const listeners = new Map<string, () => void>();

  function putValue(id: string, value: Item | null): void {
    // An unchanged target keeps its identity, so that its row does not render again.
    if (JSON.stringify(value) !== JSON.stringify(values.get(id))) values.set(id, value);
  }

  function stopListening(id: string): void {
    listeners.get(id)?.();
    listeners.delete(id);
  }

  function handleValue(id: string, value: Item | null): void {
    putValue(id, value);
    loadedIds.add(id);
    if (value === null || !watchCounts.has(id)) stopListening(id);
    observer.onChange();
  }

  // Unlike `getDoc`, a listener waits for a lost connection to return.
  function startListening(id: string): void {
    if (listeners.has(id)) return;
    const unsubscribe = listenToDocument(doc(collection, id), nullOnErrorSchema, {
      onValue: (value) => handleValue(id, value),
      onFailure: (reason) =>
        reason === "forbidden" ? handleValue(id, null) : observer.onFailure(reason),
    });
    listeners.set(id, unsubscribe);
  }

  function stopAllListeners(): void {
    [...listeners.keys()].forEach(stopListening);
  }

  return {
    get: (id) => values.get(id),
    put: putValue,
    load(ids) {
      const missingIds = ids.filter((id) => !loadedIds.has(id));
      missingIds.forEach(startListening);
      return missingIds.length === 0;
    },
    watch(id) {
      watchCounts.set(id, (watchCounts.get(id) ?? 0) + 1);
      startListening(id);
      return () => {
        const watchCount = (watchCounts.get(id) ?? 1) - 1;
        if (watchCount > 0) return void watchCounts.set(id, watchCount);
        watchCounts.delete(id);
        if (loadedIds.has(id)) stopListening(id);
      };
    },
    isWatched: (id) => watchCounts.has(id),
    invalidate(id) {
      loadedIds.delete(id);
      stopListening(id);
    },
    invalidateDenied() {
      for (const [id, value] of values) if (value === null) loadedIds.delete(id);
    },
    reset(keptIds) {
      stopAllListeners();
      loadedIds.clear();
      const keptIdSet = new Set(keptIds);
      for (const id of values.keys()) if (!keptIdSet.has(id)) values.delete(id);
      [...watchCounts.keys()].forEach(startListening);
    },
    close: stopAllListeners,
  };
}
