import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { openURL } from "expo-linking";
import { Platform, Share } from "react-native";
import { createTestCampus } from "../../../../test/support/factories";
import {
  createTestPlan,
  readTestPlan,
  waitForPlanChat,
} from "../../../../test/support/planFactories";
import { renderAppAt } from "../../../../test/support/renderAppAt";
import { waitUntil } from "../../../../test/support/waitUntil";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(async () => ({})),
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
}));

/** Maya hosts and Tomás has joined. `viewerName` opens the plan by its link. */
async function openPlan(viewerName, overrides = {}) {
  const campus = await createTestCampus();
  const attendeeIds = [campus.tomas.userId];
  const plan = await createTestPlan(campus.maya, { attendeeIds, ...overrides });
  await waitForPlanChat(plan.id);
  return { plan, app: await renderAppAt(`plans/${plan.id}`, campus[viewerName]) };
}

it("shows a stranger's friends-only plan as not found", async () => {
  const { app } = await openPlan("priya", { visibility: "friends" });

  expect(await app.findByText("Plan not found")).toBeOnTheScreen();
});

it("shows a link with a malformed id as not found", async () => {
  const app = await renderAppAt("plans/a%2Fb", (await createTestCampus()).maya);

  expect(await app.findByText("Plan not found")).toBeOnTheScreen();
});

it("opens the plan's chat after joining", async () => {
  const { app } = await openPlan("priya");

  await app.press("Join");
  await app.press("Open chat");

  expect(await app.findByText(/^You joined/)).toBeOnTheScreen();
});

it("offers Join again after leaving", async () => {
  const { app } = await openPlan("tomas");

  await app.press("Leave");
  await app.press("Leave plan");

  expect(await app.findByRole("button", { name: "Join" })).toBeOnTheScreen();
});

it("lets the host remove an attendee", async () => {
  const { app, plan } = await openPlan("maya");

  await app.press("Remove Tomás Ortega");
  await app.press("Remove");

  expect(await app.findByText("Nobody yet")).toBeOnTheScreen();
  expect((await readTestPlan(plan.id)).attendeeIds).toEqual([]);
});

it("locks the chat when the host cancels", async () => {
  const { app } = await openPlan("maya");

  for (const name of ["More options", "Cancel plan", "Call it off"]) await app.press(name);
  await app.findByText("Cancelled");
  await app.press("Open chat");

  expect(await app.findByText(/This chat is locked/)).toBeOnTheScreen();
});

it("shares the plan's link", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const { app, plan } = await openPlan("priya");

  await app.press("Share");

  expect(share.mock.lastCall[0].message).toContain(`quadside://plans/${plan.id}`);
});

it("opens the phone's maps app at the pin", async () => {
  const { app } = await openPlan("priya", { lat: 52.45, lng: -1.93 });

  await app.press("Directions");

  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({ ios: "maps://?daddr=52.45,-1.93", android: "geo:52.45,-1.93?q=52.45,-1.93" }),
  );
});

it("opens the calendar's dialog with the plan's time", async () => {
  const { app, plan } = await openPlan("priya");

  await app.press("Add to calendar");

  await waitUntil(() =>
    expect(createEventInCalendarAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ title: plan.title, startDate: new Date(plan.startsAt) }),
    ),
  );
});
