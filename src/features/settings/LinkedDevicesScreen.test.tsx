import { firestore } from "../../../functions/src/core/firebase";
import { openSettingsScreen } from "../../../test/support/authSteps";
import {
  createTestDevice,
  createTestUniversity,
  createTestUser,
} from "../../../test/support/factories";
import { renderApp } from "../../../test/support/renderApp";

async function renderLinkedDevices() {
  const maya = await createTestUser(await createTestUniversity());
  const tablet = await createTestDevice(maya);
  await firestore.doc(`devices/${tablet.deviceId}`).update({ name: "iPad Air" });
  const app = await renderApp(maya);
  await openSettingsScreen(app);
  await app.press(/Linked devices/);
  return { app, tablet };
}

it("lists another device with its name and when it was last seen", async () => {
  const { app } = await renderLinkedDevices();

  expect(await app.findByText("iPad Air")).toBeOnTheScreen();
  expect(app.getByText(/^Last seen: (Today|Yesterday), /)).toBeOnTheScreen();
});

it("signs another device out, which erases its key", async () => {
  const { app, tablet } = await renderLinkedDevices();
  await app.press("Sign out iPad Air");
  await app.findByText("Sign out iPad Air?");
  await app.press("Sign out");
  await app.findByText("No other devices");

  const tabletApp = await renderApp(tablet);

  await tabletApp.findByLabelText("University e-mail");
  expect(tabletApp.disk.secureStore.values.has("deviceSecretKey")).toBe(false);
});

it("keeps the list and disables signing out while offline", async () => {
  const { app } = await renderLinkedDevices();
  await app.findByText("iPad Air");

  app.setOnline(false);

  expect(
    await app.findByRole("button", { name: "Sign out iPad Air", disabled: true }),
  ).toBeOnTheScreen();
});
