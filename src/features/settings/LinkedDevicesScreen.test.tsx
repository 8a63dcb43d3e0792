import { firestore } from "../../../functions/src/core/firebase";
import { openSettingsScreen } from "../../../test/support/authSteps";
import {
  createTestDevice,
  createTestUniversity,
  createTestUser,
  type TestUser,
} from "../../../test/support/factories";
import { renderApp } from "../../../test/support/renderApp";

async function createUserWithTablet() {
  const maya = await createTestUser(await createTestUniversity());
  const tablet = await createTestDevice(maya);
  await firestore.doc(`devices/${tablet.deviceId}`).update({ name: "iPad Air" });
  return { maya, tablet };
}

async function renderLinkedDevices(user: TestUser) {
  const app = await renderApp(user);
  await openSettingsScreen(app);
  await app.press(/Linked devices/);
  return app;
}

it("lists another device with its name and when it was last seen", async () => {
  const { maya } = await createUserWithTablet();
  const app = await renderLinkedDevices(maya);

  expect(await app.findByText("iPad Air")).toBeOnTheScreen();
  expect(app.getByText(/^Last seen: (Today|Yesterday), /)).toBeOnTheScreen();
});

it("signs another device out, which says so and erases its key", async () => {
  const { maya, tablet } = await createUserWithTablet();
  const tabletApp = await renderApp(tablet);
  await tabletApp.findByRole("tab", { name: "Feed" });
  const app = await renderLinkedDevices(maya);

  await app.press("Sign out iPad Air");
  await app.findByText("Sign out iPad Air?");
  await app.press("Sign out");

  await tabletApp.findByText("This device was signed out. Sign in again.");
  await tabletApp.findByLabelText("University e-mail");
  expect(tabletApp.disk.secureStore.values.has("deviceSecretKey")).toBe(false);
});

it("keeps the list and disables signing out while offline", async () => {
  const { maya } = await createUserWithTablet();
  const app = await renderLinkedDevices(maya);
  await app.findByText("iPad Air");

  app.setOnline(false);

  expect(
    await app.findByRole("button", { name: "Sign out iPad Air", disabled: true }),
  ).toBeOnTheScreen();
});
