import { createSignInAttempt } from "@/features/auth/signIn/signInAttempt";
import { findAccount } from "../../functions/src/core/accounts";
import { issueTestCode } from "../support/authFactories";
import { openSettingsScreen } from "../support/authSteps";
import { createTestCampus, type TestUser } from "../support/factories";
import { renderApp, type TestApp } from "../support/renderApp";

async function signOutOffline(user: TestUser): Promise<TestApp> {
  const app = await renderApp(user);
  await openSettingsScreen(app);
  await app.press("Sign out");
  app.setOnline(false);
  await app.press("Sign out and erase");
  await app.findByLabelText("University e-mail");
  app.setOnline(true);
  return app;
}

async function signIn({ services }: TestApp, { email }: TestUser): Promise<void> {
  await createSignInAttempt(services, email, "iPhone 17").submit(await issueTestCode(email), null);
}

it("revokes the device at the user's next sign-in on that phone, also after another user's", async () => {
  const { maya, tomas } = await createTestCampus();
  const app = await signOutOffline(maya);
  await signIn(app, tomas);

  await signIn(app, maya);

  const account = await findAccount(maya.userId);
  expect(account?.activeDeviceIds).toEqual([expect.not.stringMatching(maya.deviceId)]);
});
