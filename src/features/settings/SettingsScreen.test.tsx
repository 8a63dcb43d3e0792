import { i18n } from "@/locales/i18n";
import { appearanceStore } from "@/styles/appearance";
import { findAccount, findUser } from "../../../functions/src/core/accounts";
import { openSettingsScreen } from "../../../test/support/authSteps";
import {
  createTestUniversity,
  createTestUser,
  suspendTestUser,
} from "../../../test/support/factories";
import { renderApp, type TestApp } from "../../../test/support/renderApp";
import { waitUntil } from "../../../test/support/waitUntil";

afterEach(async () => {
  await i18n.changeLanguage("en");
});

async function renderSettings(userOptions = {}) {
  const maya = await createTestUser(await createTestUniversity(), userOptions);
  const app = await renderApp(maya);
  await openSettingsScreen(app);
  await app.findByText("Who can message me");
  return { maya, app };
}

async function chooseSetting(app: TestApp, title: string, label: string) {
  await app.press(new RegExp(title));
  await app.findByRole("heading", { name: title });
  await app.press(new RegExp(label));
}

it.each([
  ["Profile visibility", "Only me", { profileVisibility: "private" }],
  ["Default post audience", "Friends", { defaultAudience: "friends" }],
  ["Who can message me", "Friends", { messagePolicy: "friends" }],
])("saves %s as %s", async (title, label, expectedSettings) => {
  const { maya, app } = await renderSettings();

  await chooseSetting(app, title, label);

  await waitUntil(async () => expect(await findUser(maya.userId)).toMatchObject(expectedSettings));
});

it("saves a setting that was changed offline, after a restart", async () => {
  const { maya, app } = await renderSettings();
  app.setOnline(false);
  await chooseSetting(app, "Profile visibility", "Only me");
  await waitUntil(() => expect(app.disk.plainStorage.values.has("v1:writeQueue")).toBe(true));
  app.unmount();

  await renderApp(maya, { disk: app.disk });

  await waitUntil(async () => {
    expect(await findUser(maya.userId)).toMatchObject({ profileVisibility: "private" });
  });
});

it("shows the app in the chosen language at once, also offline", async () => {
  const { app } = await renderSettings();
  app.setOnline(false);

  await chooseSetting(app, "Language", "Español");

  expect(await app.findByRole("heading", { name: "Ajustes" })).toBeOnTheScreen();
});

it("opens in the account's language", async () => {
  const maya = await createTestUser(await createTestUniversity(), { language: "fr" });

  const app = await renderApp(maya);

  expect(await app.findByRole("tab", { name: "Profil" })).toBeOnTheScreen();
});

it("keeps the chosen appearance across a restart", async () => {
  const { maya, app } = await renderSettings();
  await chooseSetting(app, "Appearance", "Dark");
  await waitUntil(() => expect(app.disk.plainStorage.values.has("v1:appearance")).toBe(true));
  app.unmount();
  appearanceStore.setState(appearanceStore.getInitialState());

  await renderApp(maya, { disk: app.disk, isOnline: false });

  await waitUntil(() => expect(appearanceStore.getState().appearance).toBe("dark"));
});

it("applies the chosen appearance to the system's pickers and dialogs", async () => {
  const { app } = await renderSettings();

  await chooseSetting(app, "Appearance", "Dark");

  expect(app.services.setColorScheme).toHaveBeenLastCalledWith("dark");
});

it("tells a suspended user about the suspension", async () => {
  const { maya, app } = await renderSettings();

  await suspendTestUser(maya);

  expect(await app.findByText(/permanently suspended for spam/)).toBeOnTheScreen();
});

it.each([
  ["moderator", 1],
  ["member", 0],
])("shows a %s %i link to the Moderation queue", async (role, expectedCount) => {
  const { app } = await renderSettings({ account: { role } });

  await app.findByText("1 device");

  expect(app.queryAllByRole("button", { name: /Moderation queue/ })).toHaveLength(expectedCount);
});

it("explains what data is used and shared", async () => {
  const { app } = await renderSettings();

  await app.press(/Your data/);

  expect(await app.findByText("Chats are end-to-end encrypted")).toBeOnTheScreen();
});

it("opens when the user's profile is not cached", async () => {
  const maya = await createTestUser(await createTestUniversity());
  const app = await renderApp(maya, { isOnline: false });

  await openSettingsScreen(app);

  expect(await app.findByRole("button", { name: "Sign out" })).toBeOnTheScreen();
});

describe("sign-out", () => {
  async function signOut(app: TestApp) {
    await app.press("Sign out");
    await app.press("Sign out and erase");
    await app.findByLabelText("University e-mail");
  }

  it("warns about the chat history and about unsent items", async () => {
    const { app } = await renderSettings();
    app.setOnline(false);
    await chooseSetting(app, "Profile visibility", "Only me");

    await app.press("Sign out");

    expect(
      await app.findByText(/history will be erased.*1 item hasn't been sent/),
    ).toBeOnTheScreen();
  });

  it("revokes the device", async () => {
    const { maya, app } = await renderSettings();

    await signOut(app);

    expect((await findAccount(maya.userId))?.activeDeviceIds).toEqual([]);
  });

  it("is not reported as a sign-out by another device", async () => {
    const { app } = await renderSettings();

    await signOut(app);

    expect(app.queryByText(/This device was signed out/)).toBeNull();
  });

  it("erases the key and the cache, also offline", async () => {
    const { app } = await renderSettings();
    app.setOnline(false);

    await signOut(app);

    expect(app.disk.secureStore.values.has("deviceSecretKey")).toBe(false);
    expect(app.disk.plainStorage.values.size).toBe(0);
  });

  it("stops this phone's pushes, also offline", async () => {
    const { app } = await renderSettings();
    const unregister = jest.spyOn(app.services.push, "unregister");
    app.setOnline(false);

    await signOut(app);

    expect(unregister).toHaveBeenCalledTimes(1);
  });

  it("tries to stop the pushes again when the connection returns", async () => {
    const { app } = await renderSettings();
    const unregister = jest.spyOn(app.services.push, "unregister");
    unregister.mockRejectedValueOnce(new Error("SERVICE_NOT_AVAILABLE"));
    app.setOnline(false);
    await signOut(app);

    app.setOnline(true);

    expect(unregister).toHaveBeenCalledTimes(2);
  });
});
