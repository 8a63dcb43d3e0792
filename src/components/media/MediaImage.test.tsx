import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createStore } from "zustand/vanilla";
import { SessionContext } from "@/hooks/contexts";
import "@/locales/i18n";
import { createMemoryDirectory } from "../../../dev/media/nodeMediaServices";
import { createTestMediaReference } from "../../../test/support/mediaFactories";
import { MediaImage } from "./MediaImage";

const TOTAL_RETRY_DELAY_MS = 14_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

async function advanceSeconds(secondCount) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  for (let index = 0; index < secondCount; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

/** Renders a photo whose every download fails. */
function renderUnreachablePhoto() {
  const attemptTimes = [];
  async function getUrl() {
    attemptTimes.push(Date.now());
    throw new Error("unreachable");
  }
  const session = {
    network: createStore(() => ({ isOnline: false })),
    services: { media: { store: { getUrl }, cacheDirectory: createMemoryDirectory() } },
  };
  render(
    <SessionContext value={session}>
      <MediaImage reference={createTestMediaReference({ userId: "maya" })} />
    </SessionContext>,
  );
  return { attemptTimes, session };
}

it("retries after 2, 4 and 8 seconds, and then stops", async () => {
  const { attemptTimes } = renderUnreachablePhoto();

  await advanceSeconds(60);

  expect(attemptTimes).toEqual([0, 2000, 6000, TOTAL_RETRY_DELAY_MS]);
});

it("shows the reload tile only after the last retry", async () => {
  renderUnreachablePhoto();

  await advanceSeconds(13);
  expect(screen.queryByLabelText("Tap to reload")).toBeNull();
  await advanceSeconds(1);
  expect(screen.getByLabelText("Tap to reload")).toBeOnTheScreen();
});

it("loads again at once when the tile is tapped", async () => {
  const { attemptTimes } = renderUnreachablePhoto();
  await advanceSeconds(14);

  fireEvent.press(screen.getByLabelText("Tap to reload"));
  await advanceSeconds(0);

  expect(attemptTimes).toHaveLength(5);
});

it("loads again at once when the phone comes online", async () => {
  const { attemptTimes, session } = renderUnreachablePhoto();
  await advanceSeconds(14);

  act(() => session.network.setState({ isOnline: true }));
  await advanceSeconds(0);

  expect(attemptTimes).toHaveLength(5);
});

it("stops retrying when it unmounts", async () => {
  const { attemptTimes } = renderUnreachablePhoto();
  await advanceSeconds(1);

  screen.unmount();
  await advanceSeconds(20);

  expect(attemptTimes).toEqual([0]);
});
