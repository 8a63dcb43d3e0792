import { renderHook } from "@testing-library/react-native";
import { useStoryTimer } from "./useStoryTimer";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderTimer(durationMs) {
  const onElapsed = jest.fn();
  const view = renderHook((isRunning) => useStoryTimer(durationMs, isRunning, onElapsed), {
    initialProps: true,
  });
  return { onElapsed, setRunning: view.rerender, unmount: view.unmount };
}

it("elapses after its duration, not counting a pause", () => {
  const { onElapsed, setRunning } = renderTimer(5000);
  jest.advanceTimersByTime(3000);
  setRunning(false);
  jest.advanceTimersByTime(60_000);
  setRunning(true);

  jest.advanceTimersByTime(1999);
  expect(onElapsed).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onElapsed).toHaveBeenCalledTimes(1);
});

it("never elapses for a video", () => {
  const { onElapsed } = renderTimer(null);

  jest.advanceTimersByTime(60_000);

  expect(onElapsed).not.toHaveBeenCalled();
});

it("stops when the story closes", () => {
  const { onElapsed, unmount } = renderTimer(5000);

  unmount();
  jest.advanceTimersByTime(5000);

  expect(onElapsed).not.toHaveBeenCalled();
});
