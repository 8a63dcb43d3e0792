import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { createMemoryStorage } from "../../../test/fakes/memoryStorage";
import { addCleanup } from "../../../test/support/cleanup";
import { openCache } from "../storage/cache";
import { CANCELLED_REASON, DeferredFailure, PermanentFailure } from "./queueTypes";
import { openWriteQueue } from "./writeQueue";

const TEN_MINUTES_MS = 600_000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

async function openTestChannel(
  send,
  { storage = createMemoryStorage(), isOnline = true, isBestEffort = false } = {},
) {
  const network = createStore(() => ({ isOnline }));
  const queue = await openWriteQueue(await openCache(storage), network);
  addCleanup(queue.close);
  const channel = queue.openChannel({
    kind: "note",
    payloadSchema: z.string(),
    isBestEffort,
    send,
  });
  return {
    queue,
    channel,
    network,
    storage,
    enqueue: (id, orderKey = "chat") => channel.enqueue({ id, orderKey, payload: id }),
    getItems: () => channel.store.getState().items,
  };
}

const listSentIds = (send) => send.mock.calls.map(([item]) => item.id);
const createPendingPromise = () => new Promise(() => {});

it("shows an item before it is persisted or sent", async () => {
  const { enqueue, getItems } = await openTestChannel(createPendingPromise);

  void enqueue("a");

  expect(getItems()).toMatchObject([{ id: "a", status: "pending" }]);
});

it("removes an item once it is sent", async () => {
  const { enqueue, getItems } = await openTestChannel(async () => {});

  await enqueue("a");
  await jest.advanceTimersByTimeAsync(0);

  expect(getItems()).toEqual([]);
});

it("keeps the order of one orderKey across a retry", async () => {
  const send = jest.fn().mockRejectedValueOnce(new Error("refused"));
  const { enqueue } = await openTestChannel(send);

  await Promise.all([enqueue("a"), enqueue("b")]);
  await jest.runAllTimersAsync();

  expect(listSentIds(send)).toEqual(["a", "a", "b"]);
});

it("sends another orderKey while one item is slow", async () => {
  const send = jest.fn(createPendingPromise);
  const { enqueue } = await openTestChannel(send);

  await Promise.all([enqueue("a", "first"), enqueue("b", "second")]);

  expect(listSentIds(send)).toEqual(["a", "b"]);
});

it("marks an item failed after three attempts", async () => {
  const { enqueue, getItems } = await openTestChannel(
    jest.fn().mockRejectedValue(new Error("refused")),
  );

  await enqueue("a");
  await jest.runAllTimersAsync();

  expect(getItems()).toMatchObject([{ status: "failed", attemptCount: 3 }]);
});

it("marks an item failed at once on a PermanentFailure", async () => {
  const { enqueue, getItems } = await openTestChannel(
    jest.fn().mockRejectedValue(new PermanentFailure("locked", "")),
  );

  await enqueue("a");
  await jest.runAllTimersAsync();

  expect(getItems()).toMatchObject([{ status: "failed", attemptCount: 1, reason: "locked" }]);
});

it("counts no attempt for a DeferredFailure", async () => {
  const { enqueue, getItems } = await openTestChannel(
    jest.fn().mockRejectedValue(new DeferredFailure("noDevice", "")),
  );

  await enqueue("a");
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(getItems()).toMatchObject([{ status: "pending", attemptCount: 0, reason: "noDevice" }]);
});

it("sends a deferred item on reconnect, without waiting for its retry delay", async () => {
  const send = jest.fn().mockRejectedValueOnce(new DeferredFailure("offline", ""));
  const { enqueue, network } = await openTestChannel(send);
  await enqueue("a");
  await jest.advanceTimersByTimeAsync(0);

  network.setState({ isOnline: false });
  network.setState({ isOnline: true });

  expect(listSentIds(send)).toEqual(["a", "a"]);
});

it("counts no attempt that fails because the connection was replaced", async () => {
  let rejectAttempt;
  const send = jest.fn(() => new Promise((_, reject) => (rejectAttempt = reject)));
  const { queue, enqueue, getItems } = await openTestChannel(send);
  await enqueue("a");

  queue.handleReconnect();
  rejectAttempt(new Error("unavailable"));
  await jest.advanceTimersByTimeAsync(0);

  expect(getItems()).toMatchObject([{ status: "pending", attemptCount: 0 }]);
});

it("counts no attempt during ten minutes offline", async () => {
  const { enqueue, getItems } = await openTestChannel(jest.fn(), { isOnline: false });

  await enqueue("a");
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(getItems()).toMatchObject([{ status: "pending", attemptCount: 0 }]);
});

it("counts no attempt that a disconnection interrupted", async () => {
  const { enqueue, getItems, network } = await openTestChannel(async () => {
    network.setState({ isOnline: false });
    throw new Error("connection lost");
  });

  await enqueue("a");
  await jest.runAllTimersAsync();

  expect(getItems()).toMatchObject([{ status: "pending", attemptCount: 0 }]);
});

it("sends a failed item again on retry", async () => {
  const send = jest.fn().mockRejectedValueOnce(new PermanentFailure("locked", ""));
  const { channel, enqueue, getItems } = await openTestChannel(send);
  await enqueue("a");
  await jest.runAllTimersAsync();

  channel.retry("a");
  await jest.runAllTimersAsync();

  expect(getItems()).toEqual([]);
});

it("sends persisted items after a restart", async () => {
  const firstRun = await openTestChannel(jest.fn(), { isOnline: false });
  await firstRun.enqueue("a");
  const send = jest.fn();

  await openTestChannel(send, { storage: firstRun.storage });
  await jest.runAllTimersAsync();

  expect(listSentIds(send)).toEqual(["a"]);
});

it("rejects and drops an item that cannot be persisted", async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: jest.fn().mockRejectedValue(new Error("disk full")),
  };
  const { enqueue, getItems } = await openTestChannel(jest.fn(), { storage });

  await expect(enqueue("a")).rejects.toThrow("disk full");
  expect(getItems()).toEqual([]);
});

describe("a cancelled item", () => {
  const rejectOnAbort = (_item, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener("abort", reject));

  it("stays failed, with no attempt counted", async () => {
    const { channel, enqueue, getItems } = await openTestChannel(rejectOnAbort);
    await enqueue("a");

    channel.cancel("a");
    await jest.runAllTimersAsync();

    expect(getItems()).toMatchObject([
      { status: "failed", reason: CANCELLED_REASON, attemptCount: 0 },
    ]);
  });

  it("is not sent after a restart", async () => {
    const { channel, enqueue, storage } = await openTestChannel(createPendingPromise);
    await enqueue("a");
    channel.cancel("a");
    await jest.runAllTimersAsync();
    const send = jest.fn();

    await openTestChannel(send, { storage });
    await jest.runAllTimersAsync();

    expect(send).not.toHaveBeenCalled();
  });

  it("is retried once the cancelled attempt has ended", async () => {
    const send = jest.fn().mockImplementationOnce(rejectOnAbort);
    const { channel, enqueue } = await openTestChannel(send);
    await enqueue("a");

    channel.cancel("a");
    channel.retry("a");
    expect(listSentIds(send)).toEqual(["a"]);

    await jest.runAllTimersAsync();
    expect(listSentIds(send)).toEqual(["a", "a"]);
  });
});

describe("a best-effort item", () => {
  it("is dropped after three attempts", async () => {
    const send = jest.fn().mockRejectedValue(new Error("refused"));
    const { enqueue, getItems } = await openTestChannel(send, { isBestEffort: true });

    await enqueue("a");
    await jest.runAllTimersAsync();

    expect([listSentIds(send), getItems()]).toEqual([["a", "a", "a"], []]);
  });

  it("does not count as an unsent write", async () => {
    const { enqueue, queue } = await openTestChannel(createPendingPromise, { isBestEffort: true });

    await enqueue("a");

    expect(queue.countItems()).toBe(0);
  });
});
