import { z } from "zod";
import { shallow } from "zustand/vanilla/shallow";
import { createStore, type StoreApi } from "zustand/vanilla";
import { Failure } from "@domain/failure";
import { SECOND_MS } from "@domain/time";
import { getFailureReason } from "../firebase/failureReason";
import type { Cache } from "../storage/cache";
import {
  CANCELLED_REASON,
  DeferredFailure,
  PermanentFailure,
  queueItemSchema,
  type QueueItem,
  type WriteChannel,
  type WriteHandler,
  type WriteQueue,
} from "./queueTypes";

const CACHE_KEY = "writeQueue";
const MAX_ATTEMPT_COUNT = 3;
const MAX_ITEM_COUNT = 500;
const RETRY_DELAY_MS = SECOND_MS;
const DEFERRED_RETRY_DELAY_MS = 15 * SECOND_MS;

const NEW_ATTEMPT = { status: "pending", attemptCount: 0, reason: null, progress: null } as const;

type Sender = (item: QueueItem, signal: AbortSignal) => Promise<void>;

export async function openWriteQueue(
  cache: Cache,
  network: StoreApi<{ isOnline: boolean }>,
): Promise<WriteQueue> {
  const store = createStore<{ items: QueueItem[] }>(() => ({ items: [] }));
  const senders = new Map<string, Sender>();
  const bestEffortKinds = new Set<string>();
  const sendingOrderKeys = new Set<string>();
  const abortControllers = new Map<string, AbortController>();
  const unsavedIds = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let disconnectCount = 0;
  let isClosed = false;

  const getItems = () => store.getState().items;
  const saveItems = () => cache.writeDurable(CACHE_KEY, getItems());

  function updateItem(id: string, changes: Partial<QueueItem>): void {
    const items = getItems().map((item) => (item.id === id ? { ...item, ...changes } : item));
    store.setState({ items });
  }

  function dropItem(id: string): void {
    cancelRetryTimer(id);
    store.setState({ items: getItems().filter((item) => item.id !== id) });
  }

  function cancelRetryTimer(id: string): void {
    clearTimeout(retryTimers.get(id));
    retryTimers.delete(id);
  }

  function scheduleRetry(id: string, delayMs: number): void {
    const retryNow = () => {
      retryTimers.delete(id);
      flushItems();
    };
    retryTimers.set(id, setTimeout(retryNow, delayMs));
  }

  function recordFailure(item: QueueItem, error: unknown): void {
    const reason = getFailureReason(error);
    if (error instanceof DeferredFailure) {
      updateItem(item.id, { reason, progress: null });
      scheduleRetry(item.id, DEFERRED_RETRY_DELAY_MS);
      return;
    }
    const attemptCount = item.attemptCount + 1;
    if (error instanceof PermanentFailure || attemptCount >= MAX_ATTEMPT_COUNT) {
      if (bestEffortKinds.has(item.kind)) dropItem(item.id);
      else updateItem(item.id, { status: "failed", attemptCount, reason, progress: null });
      return;
    }
    updateItem(item.id, { attemptCount, reason: null, progress: null });
    scheduleRetry(item.id, RETRY_DELAY_MS * attemptCount);
  }

  async function attemptSend(item: QueueItem, send: Sender) {
    const disconnectCountAtStart = disconnectCount;
    const controller = new AbortController();
    abortControllers.set(item.id, controller);
    sendingOrderKeys.add(item.orderKey);
    try {
      await send(item, controller.signal);
      dropItem(item.id);
    } catch (error) {
      const wasInterrupted =
        controller.signal.aborted || disconnectCount !== disconnectCountAtStart;
      if (!wasInterrupted && !isClosed) recordFailure(item, error);
    }
    abortControllers.delete(item.id);
    sendingOrderKeys.delete(item.orderKey);
    flushItems();
    await saveItems();
  }

  function flushItems(): void {
    if (isClosed || !network.getState().isOnline) return;
    const blockedOrderKeys = new Set(sendingOrderKeys);
    for (const item of getItems()) {
      if (item.status === "failed" || blockedOrderKeys.has(item.orderKey)) continue;
      blockedOrderKeys.add(item.orderKey);
      const send = senders.get(item.kind);
      if (send && !unsavedIds.has(item.id) && !retryTimers.has(item.id)) {
        void attemptSend(item, send);
      }
    }
  }

  function handleReconnect(): void {
    disconnectCount += 1;
    for (const id of retryTimers.keys()) cancelRetryTimer(id);
    flushItems();
  }

  async function enqueueItem(item: QueueItem): Promise<void> {
    if (getItems().length >= MAX_ITEM_COUNT) {
      throw new Failure("rateLimited", `the write queue holds at most ${MAX_ITEM_COUNT} items`);
    }
    unsavedIds.add(item.id);
    store.setState({ items: [...getItems(), item] });
    try {
      await saveItems();
    } catch (error) {
      dropItem(item.id);
      throw error;
    } finally {
      unsavedIds.delete(item.id);
      flushItems();
    }
  }

  function openChannel<Payload>(handler: WriteHandler<Payload>): WriteChannel<Payload> {
    const { kind, payloadSchema, isBestEffort } = handler;
    if (isBestEffort) bestEffortKinds.add(kind);
    const hasKind = (item: QueueItem): item is QueueItem<Payload> => item.kind === kind;
    for (const item of getItems().filter(hasKind)) {
      updateItem(item.id, { payload: payloadSchema.parse(item.payload) });
    }

    const channelStore = createStore(() => ({ items: getItems().filter(hasKind) }));
    store.subscribe(({ items }) => {
      const channelItems = items.filter(hasKind);
      if (!shallow(channelItems, channelStore.getState().items)) {
        channelStore.setState({ items: channelItems });
      }
    });

    senders.set(kind, async (item, signal) => {
      if (!hasKind(item)) return;
      await handler.send(item, {
        signal,
        reportProgress(progress) {
          if (!signal.aborted) updateItem(item.id, { progress });
        },
        savePayload(payload) {
          updateItem(item.id, { payload });
          return saveItems();
        },
      });
    });
    // Deferred by a microtask, so that `send` never runs before the caller holds the channel.
    queueMicrotask(flushItems);

    return {
      store: channelStore,
      enqueue: (item) => enqueueItem({ ...item, ...NEW_ATTEMPT, kind, createdAt: Date.now() }),
      retry(id) {
        cancelRetryTimer(id);
        updateItem(id, NEW_ATTEMPT);
        void saveItems();
        flushItems();
      },
      cancel(id) {
        cancelRetryTimer(id);
        abortControllers.get(id)?.abort();
        updateItem(id, { status: "failed", reason: CANCELLED_REASON, progress: null });
        void saveItems();
        flushItems();
      },
      remove(id) {
        dropItem(id);
        flushItems();
        return saveItems();
      },
    };
  }

  store.setState({ items: (await cache.read(CACHE_KEY, z.array(queueItemSchema))) ?? [] });

  const unsubscribeFromNetwork = network.subscribe(({ isOnline }) => {
    if (isOnline) handleReconnect();
    else disconnectCount += 1;
  });

  return {
    openChannel,
    handleReconnect,
    countItems: () => getItems().filter(({ kind }) => !bestEffortKinds.has(kind)).length,
    close() {
      isClosed = true;
      unsubscribeFromNetwork();
      retryTimers.forEach((timer) => clearTimeout(timer));
    },
  };
}
