import { readLatestCode } from "../../dev/accounts/inbox";
import type { TestApp } from "./renderApp";

/** From Welcome to code entry. Resolves to the code that was mailed to `email`. */
export async function requestCodeOnScreen(app: TestApp, email: string, typedEmail = email) {
  await app.type("University e-mail", typedEmail);
  await app.press("Send me a code");
  await app.findByText("Check your inbox");
  return readLatestCode(email);
}

export async function signInOnScreen(app: TestApp, email: string): Promise<void> {
  await app.type("6-digit code", await requestCodeOnScreen(app, email));
}

export async function openSettingsScreen(app: TestApp): Promise<void> {
  await app.press("Profile");
  await app.press("Settings");
}
