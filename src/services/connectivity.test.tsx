import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { MINUTE_MS, SECOND_MS } from "@domain/time";
import { netInfoConnectivity } from "./connectivity";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function leaveAndReturn(appState, durationMs) {
  const notifyChange = jest.mocked(AppState.addEventListener).mock.lastCall[1];
  notifyChange(appState);
  jest.advanceTimersByTime(durationMs);
  notifyChange("active");
}

it("reads the link state again when the app returns", () => {
  netInfoConnectivity.subscribe(jest.fn());

  leaveAndReturn("background", SECOND_MS);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it.each([
  [1, "a minute in the background", "background", MINUTE_MS],
  [0, "a second in the background", "background", SECOND_MS],
  [0, "a minute under a system prompt", "inactive", MINUTE_MS],
])("reports %d resumptions after %s", (expectedCount, _, appState, durationMs) => {
  const listener = jest.fn();
  netInfoConnectivity.onResume(listener);

  leaveAndReturn(appState, durationMs);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
