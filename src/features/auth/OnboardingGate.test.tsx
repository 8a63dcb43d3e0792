import { requestForegroundPermissionsAsync } from "expo-location";
import { createDeviceDisk } from "../../../dev/headless/headlessServices";
import { findUser } from "../../../functions/src/core/accounts";
import { firestore } from "../../../functions/src/core/firebase";
import { createTestEmail, signInTestDevice } from "../../../test/support/authFactories";
import { signInOnScreen } from "../../../test/support/authSteps";
import { createTestServices } from "../../../test/support/clients";
import {
  createTestCampus,
  createTestId,
  createTestUniversity,
} from "../../../test/support/factories";
import {
  createPickedPhoto,
  isMediaStored,
  overridePicker,
} from "../../../test/support/mediaFactories";
import { renderApp, type TestApp } from "../../../test/support/renderApp";
import { waitUntil } from "../../../test/support/waitUntil";
import { requireOnboarding } from "./onboarding/onboardingProgress";

jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
}));

async function renderOnboarding(options: Parameters<typeof renderApp>[1] = {}) {
  const account = await signInTestDevice(createTestEmail(await createTestUniversity()));
  const disk = createDeviceDisk();
  await requireOnboarding(createTestServices(disk).storage);
  return { account, app: await renderApp(account, { ...options, disk }) };
}

async function submitDetails(app: TestApp) {
  await app.type("Name", "Finn Murphy");
  await app.type("Handle", createTestId());
  await app.press("Continue");
}

async function skipStep(app: TestApp, title: string) {
  await app.findByText(title);
  await app.press("Not now");
}

it("leads a new user to the Feed when the photo and both permissions are skipped", async () => {
  const app = await renderApp(null);
  await signInOnScreen(app, createTestEmail(await createTestUniversity()));

  await submitDetails(app);
  await skipStep(app, "Add a photo");
  await skipStep(app, "Don't miss a thing");
  await skipStep(app, "Find plans near you");

  expect(await app.findByRole("tab", { name: "Feed", selected: true })).toBeOnTheScreen();
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("says that a handle is taken while it is typed", async () => {
  const { maya } = await createTestCampus();
  const { app } = await renderOnboarding();

  await app.type("Handle", maya.handle);

  expect(await app.findByText(`@${maya.handle} is taken. Try another.`)).toBeOnTheScreen();
});

it("shows each field's error beside it", async () => {
  const { app } = await renderOnboarding();

  await app.type("Handle", "tomás");
  await app.type("Faculty (optional)", "a".repeat(61));
  await app.press("Continue");

  expect(await app.findByText("Fill this in.")).toBeOnTheScreen();
  expect(app.getByText(/Use only a–z, 0–9 and _/)).toBeOnTheScreen();
  expect(app.getByText("Use 60 characters or fewer.")).toBeOnTheScreen();
});

it("saves the details on a retry after a network failure", async () => {
  const { app, account } = await renderOnboarding({ isOnline: false });
  await submitDetails(app);
  await app.findByText(/Can't reach Quadside/);

  app.setOnline(true);
  await app.press("Retry");

  await app.findByText("Add a photo");
  expect(await findUser(account.userId)).toMatchObject({ displayName: "Finn Murphy" });
});

it("keeps a typed name across a restart", async () => {
  const { app, account } = await renderOnboarding();
  await app.type("Name", "Finn Murphy");
  await waitUntil(() => expect(app.disk.plainStorage.values.has("v1:onboardingDraft")).toBe(true));
  app.unmount();

  const restartedApp = await renderApp(account, { disk: app.disk });

  expect(await restartedApp.findByDisplayValue("Finn Murphy")).toBeOnTheScreen();
});

it("resumes at the same step after a restart, also offline", async () => {
  const { app, account } = await renderOnboarding();
  await submitDetails(app);
  await skipStep(app, "Add a photo");
  await app.findByText("Don't miss a thing");
  app.unmount();

  const restartedApp = await renderApp(account, { disk: app.disk, isOnline: false });

  expect(await restartedApp.findByText("Don't miss a thing")).toBeOnTheScreen();
});

it("uploads the chosen photo as the avatar", async () => {
  const overrideServices = overridePicker(async () => [await createPickedPhoto()]);
  const { app, account } = await renderOnboarding({ overrideServices });
  await submitDetails(app);
  await app.findByText("Add a photo");

  await app.press("Add a profile photo");
  await app.press("Choose a photo");
  await app.press("Continue");

  await app.findByText("Don't miss a thing");
  const avatar = (await findUser(account.userId))?.avatar;
  expect(avatar && (await isMediaStored(avatar))).toBe(true);
});

it("registers for pushes when notifications are allowed", async () => {
  const { app, account } = await renderOnboarding();
  await submitDetails(app);
  await skipStep(app, "Add a photo");

  await app.press("Turn on notifications");

  await app.findByText("Find plans near you");
  expect((await firestore.doc(`pushTokens/${account.deviceId}`).get()).exists).toBe(true);
});

it("explains a refused permission and links to the system settings", async () => {
  const { app } = await renderOnboarding();
  await submitDetails(app);
  await skipStep(app, "Add a photo");
  await skipStep(app, "Don't miss a thing");

  await app.press("Allow location");

  expect(await app.findByText(/Location is off/)).toBeOnTheScreen();
  expect(app.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});
