import { createTestCampus, revokeTestDevice } from "../../test/support/factories";
import { renderApp } from "../../test/support/renderApp";
import { waitUntil } from "../../test/support/waitUntil";

it("opens a tab when it is pressed", async () => {
  const { maya } = await createTestCampus();
  const app = await renderApp(maya);

  await app.press("Plans");

  expect(await app.findByRole("tab", { name: "Plans", selected: true })).toBeOnTheScreen();
});

it("erases the device's keys and data when the device is revoked", async () => {
  const { maya } = await createTestCampus();
  const app = await renderApp(maya);
  await app.findByRole("tab", { name: "Feed" });

  await revokeTestDevice(maya);

  await waitUntil(() => expect(app.disk.secureStore.values.has("deviceSecretKey")).toBe(false));
  await waitUntil(() => expect(app.disk.plainStorage.values.size).toBe(0));
});
