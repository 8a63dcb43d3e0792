import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";
import { DAY_MS, getDayKey } from "@domain/time";
import { SessionContext } from "@/hooks/contexts";
import { openTestSession } from "../../../test/support/clients";
import { createTestCampus } from "../../../test/support/factories";
import { waitUntil } from "../../../test/support/waitUntil";
import { claimDailyOpen } from "./dailyOpen";
import { useDailyOpen } from "./useDailyOpen";

function changeAppState(state) {
  AppState.currentState = state;
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall[1](state));
}

async function openSpiedSession() {
  const { university, maya } = await createTestCampus();
  const session = await openTestSession(maya);
  return { university, session, call: jest.spyOn(session, "call") };
}

it("claims again when the app resumes on a new day", async () => {
  const { session, call } = await openSpiedSession();
  renderHook(useDailyOpen, {
    wrapper: ({ children }) => <SessionContext value={session}>{children}</SessionContext>,
  });
  await waitUntil(() => expect(call).toHaveBeenCalledTimes(1));
  await call.mock.results[0].value;
  changeAppState("background");

  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + DAY_MS);
  changeAppState("active");
  clock.mockRestore();

  await waitUntil(() => expect(call).toHaveBeenCalledTimes(2));
});

it("asks the server only once on the same day", async () => {
  const { university, session, call } = await openSpiedSession();
  const dayKey = getDayKey(Date.now(), university.timeZone);

  await claimDailyOpen(session, dayKey);
  await claimDailyOpen(session, dayKey);

  expect(call).toHaveBeenCalledTimes(1);
});
