import { fireEvent } from "@testing-library/react-native";
import { getCurrentPositionAsync, getForegroundPermissionsAsync } from "expo-location";
import { RefreshControl } from "react-native";
import { DAY_MS } from "@domain/time";
import { createTestBlock, createTestCampus } from "../../../../test/support/factories";
import { createTestPlan } from "../../../../test/support/planFactories";
import { openPlansTab } from "../../../../test/support/planSteps";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const METERS_PER_DEGREE = 111_195.08;

function createPinAt(metersNorth) {
  return { lat: metersNorth / METERS_PER_DEGREE, lng: 0 };
}

beforeEach(() => {
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(getCurrentPositionAsync).mockResolvedValue({ coords: { latitude: 0, longitude: 0 } });
});

it("lists a new plan live, but no stranger's friends-only plan and no blocker's plan", async () => {
  const { maya, tomas, priya } = await createTestCampus();
  await createTestBlock(priya, maya);
  await createTestPlan(tomas, { title: "Secret supper", visibility: "friends" });
  await createTestPlan(priya, { title: "Secret studio" });
  const app = await openPlansTab(maya);
  await app.findByText("Nothing planned yet");

  await createTestPlan(tomas, { title: "Pub quiz" });

  expect(await app.findByText("Pub quiz")).toBeOnTheScreen();
  expect(app.queryByText(/Secret/)).toBeNull();
});

it("filters by category", async () => {
  const { maya, tomas } = await createTestCampus();
  await createTestPlan(tomas, { title: "Stats revision" });
  await createTestPlan(tomas, { title: "Pickup game", category: "sport" });
  const app = await openPlansTab(maya);
  await app.findByText("Stats revision");

  await app.press("Sport");

  expect(await app.findByText("Pickup game")).toBeOnTheScreen();
  expect(app.queryByText("Stats revision")).toBeNull();
});

it("shows hosted and joined plans under Going", async () => {
  const { maya, tomas } = await createTestCampus();
  await createTestPlan(maya, { title: "Bouldering" });
  await createTestPlan(tomas, { title: "Pub quiz", attendeeIds: [maya.userId] });
  await createTestPlan(tomas, { title: "Stats revision" });
  const app = await openPlansTab(maya);

  fireEvent.press((await app.findAllByRole("button", { name: "Going" }))[0]);

  expect(await app.findByText("Bouldering")).toBeOnTheScreen();
  expect(await app.findByText("Pub quiz")).toBeOnTheScreen();
  expect(app.queryByText("Stats revision")).toBeNull();
});

it("finds a plan within 5 km beyond the first page, and leaves out those just outside", async () => {
  const { maya, tomas } = await createTestCampus();
  await Promise.all(
    Array.from({ length: 20 }, () => createTestPlan(tomas, { title: "Far", ...createPinAt(5001) })),
  );
  const startsAt = Date.now() + 2 * DAY_MS;
  await createTestPlan(tomas, { title: "Close", startsAt, ...createPinAt(4999) });
  const app = await openPlansTab(maya);

  await app.press("Near me");

  expect(await app.findByText("Close")).toBeOnTheScreen();
  expect(app.getByText(/5\skm/)).toBeOnTheScreen();
  expect(app.queryByText("Far")).toBeNull();
});

it("hides Near me without the location permission", async () => {
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValue({ granted: false });
  const app = await openPlansTab((await createTestCampus()).maya);

  await app.findByText("Nothing planned yet");

  expect(app.queryByRole("button", { name: "Near me" })).toBeNull();
});

it("explains Near me when the phone has no position", async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error("location services are off"));
  const app = await openPlansTab((await createTestCampus()).maya);

  await app.press("Near me");

  expect(await app.findByText(/Can't find your position/)).toBeOnTheScreen();
});

it("measures distances from the phone's new position on pull to refresh", async () => {
  const { maya, tomas } = await createTestCampus();
  await createTestPlan(tomas, createPinAt(400));
  const app = await openPlansTab(maya);
  await app.findByText(/400\sm/);
  const coords = { latitude: createPinAt(300).lat, longitude: 0 };
  jest.mocked(getCurrentPositionAsync).mockResolvedValue({ coords });

  fireEvent(app.UNSAFE_getAllByType(RefreshControl).at(-1), "refresh");

  expect(await app.findByText(/100\sm/)).toBeOnTheScreen();
});
