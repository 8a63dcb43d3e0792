import { openSettingsScreen } from "../support/authSteps";
import { createTestCampus } from "../support/factories";
import { createTestPost } from "../support/feedFactories";
import { renderApp } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";

it("signs the user out and takes their posts out of a classmate's open feed", async () => {
  const { maya, tomas } = await createTestCampus();
  await createTestPost(maya, { text: "Selling my calculus notes" });
  const tomasApp = await renderApp(tomas);
  await tomasApp.findByText("Selling my calculus notes");
  const mayaApp = await renderApp(maya);
  await openSettingsScreen(mayaApp);
  await mayaApp.press("Delete account");

  await mayaApp.type("Type DELETE to confirm", "delete ");
  await mayaApp.press("Delete my account");

  expect(await mayaApp.findByLabelText("University e-mail")).toBeOnTheScreen();
  await waitUntil(() => expect(tomasApp.queryByText("Selling my calculus notes")).toBeNull());
});

it("does not delete until the word is typed", async () => {
  const { maya } = await createTestCampus();
  const app = await renderApp(maya);
  await openSettingsScreen(app);
  await app.press("Delete account");

  await app.type("Type DELETE to confirm", "DELET");

  expect(app.getByRole("button", { name: "Delete my account" })).toBeDisabled();
});
