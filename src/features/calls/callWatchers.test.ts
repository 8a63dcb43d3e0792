import { createStore } from "zustand/vanilla";
import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS } from "@domain/calls/call";
import { Failure } from "@domain/failure";
import { watchRingDeadline } from "./callDocuments";
import { INITIAL_CALL_VIEW } from "./callView";
import { startHeartbeat, watchConnectTimeout } from "./callWatchers";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ["continues after a heartbeat fails offline", "offline", []],
  ["reports a heartbeat that is refused for a suspension", "suspended", [["suspended"]]],
])("%s", async (_, reason, expectedCalls) => {
  const onRefused = jest.fn();
  startHeartbeat({ call: () => Promise.reject(new Failure(reason, "")) }, "call", onRefused);
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
  expect(onRefused.mock.calls).toEqual(expectedCalls);
});

it.each([
  ["times out a live call with no media link", false, 1],
  ["does not time out a call with a media link", true, 0],
])("%s", (_, isConnected, expectedCount) => {
  const store = createStore(() => INITIAL_CALL_VIEW);
  const onTimeout = jest.fn();
  watchConnectTimeout(store, onTimeout);
  store.setState({ callState: "live", peers: [{ isConnected }] });
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);
  expect(onTimeout).toHaveBeenCalledTimes(expectedCount);
});

it("rings until the server's deadline on a phone whose clock is ahead", async () => {
  const call = jest
    .fn()
    .mockResolvedValueOnce({ ringRemainingMs: 40_000 })
    .mockResolvedValueOnce({ ringRemainingMs: 0 });
  const onPassed = jest.fn();
  watchRingDeadline({ call }, { id: "call", ringDeadline: 0 }, onPassed);
  await jest.advanceTimersByTimeAsync(39_999);
  expect(onPassed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onPassed).toHaveBeenCalled();
});
