import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import "@/locales/i18n";
import { SeekBar } from "./SeekBar";

/** A bar 200 points wide, at second 10 of 40. Returns its `onSeek`. */
async function renderSeekBar() {
  const onSeek = jest.fn();
  render(
    <SeekBar positionSec={10} durationSec={40} onSeek={onSeek}>
      {() => null}
    </SeekBar>,
  );
  await act(async () =>
    fireEvent(screen.getByRole("slider"), "layout", { nativeEvent: { layout: { width: 200 } } }),
  );
  return onSeek;
}

function dragTo(x: number, endState: State = State.END) {
  fireGestureHandler(getByGestureTestId("seek-drag"), [
    { state: State.BEGAN, x: 50 },
    { state: State.ACTIVE, x: 60 },
    { x },
    { state: endState, x },
  ]);
}

it("seeks to a tap", async () => {
  const onSeek = await renderSeekBar();

  fireGestureHandler(getByGestureTestId("seek-tap"), [{ x: 150 }]);

  expect(onSeek.mock.calls).toEqual([[30]]);
});

it("seeks once, to where a drag ends", async () => {
  const onSeek = await renderSeekBar();

  dragTo(100);

  expect(onSeek.mock.calls).toEqual([[20]]);
});

it.each([
  [-30, 0],
  [260, 40],
])("limits a drag to x = %d to second %d", async (x, expectedSec) => {
  const onSeek = await renderSeekBar();

  dragTo(x);

  expect(onSeek).toHaveBeenCalledWith(expectedSec);
});

it("does not seek when the system cancels the drag", async () => {
  const onSeek = await renderSeekBar();

  dragTo(100, State.CANCELLED);

  expect(onSeek).not.toHaveBeenCalled();
});
