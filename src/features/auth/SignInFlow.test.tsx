import { MAX_DEVICE_COUNT } from "@domain/accounts/device";
import { MAX_WRONG_CODE_COUNT } from "@domain/auth/signIn";
import { loadIdentity } from "@/services/session/identity";
import { listMailSubjects } from "../../../dev/accounts/inbox";
import { createDeviceDisk } from "../../../dev/headless/headlessServices";
import { findAccount } from "../../../functions/src/core/accounts";
import { firestore } from "../../../functions/src/core/firebase";
import { createTestDevices, createWrongCode } from "../../../test/support/authFactories";
import { requestCodeOnScreen, signInOnScreen } from "../../../test/support/authSteps";
import { createTestUniversity, createTestUser } from "../../../test/support/factories";
import { renderApp } from "../../../test/support/renderApp";

async function createMaya() {
  return createTestUser(await createTestUniversity());
}

it("signs in to the same account with spaces and capitals in the address and the code", async () => {
  const maya = await createMaya();
  const app = await renderApp(null);

  const code = await requestCodeOnScreen(app, maya.email, ` ${maya.email.toUpperCase()} `);
  await app.type("6-digit code", `${code.slice(0, 3)} ${code.slice(3)}`);

  await app.findByRole("tab", { name: "Feed" });
  expect(await loadIdentity(app.services)).toMatchObject({ userId: maya.userId });
});

it("shows an error beside a malformed address", async () => {
  const app = await renderApp(null);

  await app.type("University e-mail", "maya");
  await app.press("Send me a code");

  expect(await app.findByText("That doesn't look like an e-mail address.")).toBeOnTheScreen();
});

it("offers a retry when the code cannot be requested offline", async () => {
  const maya = await createMaya();
  const app = await renderApp(null, { isOnline: false });
  await app.type("University e-mail", maya.email);
  await app.press("Send me a code");
  await app.findByText(/Can't reach Quadside/);

  app.setOnline(true);
  await app.press("Retry");

  await app.findByText("Check your inbox");
  expect(await listMailSubjects(maya.email)).toHaveLength(1);
});

it("keeps the typed code for a retry when the connection drops", async () => {
  const maya = await createMaya();
  const app = await renderApp(null);
  const code = await requestCodeOnScreen(app, maya.email);
  app.setOnline(false);
  await app.type("6-digit code", code);
  await app.findByText(/Can't reach Quadside/);

  app.setOnline(true);
  await app.press("Retry");

  expect(await app.findByRole("tab", { name: "Feed" })).toBeOnTheScreen();
});

it("reports each wrong code, and the lock at the fifth", async () => {
  const maya = await createMaya();
  const app = await renderApp(null);
  const wrongCode = createWrongCode(await requestCodeOnScreen(app, maya.email));

  for (let attemptCount = 1; attemptCount < MAX_WRONG_CODE_COUNT; attemptCount += 1) {
    await app.type("6-digit code", wrongCode);
    await app.findByText(/That code isn't right/);
  }
  await app.type("6-digit code", wrongCode);

  expect(await app.findByText(/locked for 15 minutes/)).toBeOnTheScreen();
});

it("lets a sixth device replace a chosen one without a new code", async () => {
  const maya = await createMaya();
  await createTestDevices(maya, MAX_DEVICE_COUNT - 1);
  await firestore.doc(`devices/${maya.deviceId}`).update({ name: "Galaxy S21" });
  const app = await renderApp(null);
  await signInOnScreen(app, maya.email);

  await app.press(/Galaxy S21/);
  await app.press("Sign it out and continue");

  await app.findByRole("tab", { name: "Feed" });
  expect((await findAccount(maya.userId))?.activeDeviceIds).not.toContain(maya.deviceId);
});

it("is signed out after a reinstall, and the next sign-in makes a new device and key", async () => {
  const maya = await createMaya();
  const { disk, unmount } = await renderApp(maya, { isOnline: false });
  unmount();
  const reinstalledDisk = { ...createDeviceDisk(), secureStore: disk.secureStore };

  const app = await renderApp(null, { disk: reinstalledDisk });
  await signInOnScreen(app, maya.email);

  await app.findByRole("tab", { name: "Feed" });
  const identity = await loadIdentity(app.services);
  expect(identity?.deviceId).not.toBe(maya.deviceId);
  expect(identity?.secretKey).not.toEqual(maya.secretKey);
});
