import { requestForegroundPermissionsAsync } from "expo-location";
import { parseDocument } from "@domain/documents";
import { planSchema } from "@domain/plans/plan";
import { MINUTE_MS } from "@domain/time";
import { firestore } from "../../../../functions/src/core/firebase";
import { formatPickerText } from "../../../../test/fakes/FakeDateTimePicker";
import { createTestCampus } from "../../../../test/support/factories";
import { createTestPlan } from "../../../../test/support/planFactories";
import { openPlansTab } from "../../../../test/support/planSteps";
import { setPhoneTimeZone } from "../../../../test/support/timeZone";
import { waitUntil } from "../../../../test/support/waitUntil";

jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: jest.fn(),
}));

setPhoneTimeZone("Europe/London");

async function openFilledForm() {
  const campus = await createTestCampus();
  const app = await openPlansTab(campus.maya);
  await app.press("Create plan");
  await app.type("Title", "Pub quiz");
  await app.type("Place", "The Old Bell");
  return { ...campus, app };
}

function waitForHostedPlan(host, expectedFields) {
  return waitUntil(async () => {
    const { docs } = await firestore.collection("plans").where("hostId", "==", host.userId).get();
    expect(docs.map((plan) => parseDocument(planSchema, plan))).toMatchObject([expectedFields]);
  });
}

// 2055 has the calendar of 2027, and keeps the start in the future for the rules.
it("stores 10:00 on the day after London's clock change as 09:00 UTC, and shows 10:00", async () => {
  const { app, maya } = await openFilledForm();
  await app.type("Starts", "2055-03-29T10:00");

  await app.press("Publish plan");

  await waitForHostedPlan(maya, { startsAt: Date.parse("2055-03-29T09:00Z") });
  expect(await app.findByText(/The Old Bell · 10:00\sAM/)).toBeOnTheScreen();
});

it("stores the chosen category, pin, capacity and visibility", async () => {
  const { app, maya, university } = await openFilledForm();
  for (const choice of ["Party", "Campus centre", "Friends only"]) await app.press(choice);
  await app.type("Spots (optional)", "6");

  await app.press("Publish plan");

  const expectedFields = { category: "party", capacity: 6, visibility: "friends" };
  await waitForHostedPlan(maya, { ...expectedFields, ...university.campusCenter });
});

it("explains an end before the start", async () => {
  const { app } = await openFilledForm();
  await app.type("Ends", formatPickerText(Date.now()));

  await app.press("Publish plan");

  expect(await app.findByText("The end must be after the start.")).toBeOnTheScreen();
});

it("links to the settings when the location permission is refused", async () => {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: false });
  const { app } = await openFilledForm();

  await app.press("Where I am");

  expect(await app.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

it("queues a plan offline and publishes it on reconnect", async () => {
  const { app } = await openFilledForm();
  app.setOnline(false);
  await app.press("Publish plan");
  await app.findByText("Queued");

  app.setOnline(true);

  expect(await app.findByText("Hosting")).toBeOnTheScreen();
});

it("keeps a queued plan whose start has passed as a draft that can be published later", async () => {
  const { app, maya } = await openFilledForm();
  const startsAt = Date.now() - MINUTE_MS;
  app.setOnline(false);
  const clock = jest.spyOn(Date, "now").mockReturnValue(startsAt - MINUTE_MS);
  await app.type("Starts", formatPickerText(startsAt));
  await app.press("Publish plan");
  await app.findByText("Queued");
  clock.mockRestore();

  app.setOnline(true);
  await app.findByText(/Its start passed before it could be published/);
  await app.press("Edit");
  await app.type("Starts", "2055-03-29T10:00");
  await app.press("Publish plan");

  await waitForHostedPlan(maya, { title: "Pub quiz" });
  expect(app.queryByText("Draft")).toBeNull();
});

it("saves the host's edit and returns to the plan", async () => {
  const { maya } = await createTestCampus();
  await createTestPlan(maya);
  const app = await openPlansTab(maya);
  for (const name of [/Stats revision/, "More options", "Edit plan"]) await app.press(name);
  await app.type("Place", "Library 3A");

  await app.press("Save changes");

  await waitForHostedPlan(maya, { placeName: "Library 3A" });
  expect(await app.findByText("Library 3A")).toBeOnTheScreen();
});
