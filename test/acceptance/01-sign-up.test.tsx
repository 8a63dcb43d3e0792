import { listMailSubjects } from "../../dev/accounts/inbox";
import { getEmailAddressReference, hashEmail } from "../../functions/src/auth/emailAddresses";
import { getSignInCodeReference } from "../../functions/src/auth/signInCodes";
import { createTestId } from "../support/factories";
import { renderApp } from "../support/renderApp";

it("refuses an e-mail on an unknown domain, and creates no account", async () => {
  const email = `maya@${createTestId()}.example`;
  const app = await renderApp(null);

  await app.type("University e-mail", email);
  await app.press("Send me a code");

  expect(await app.findByText("Your university isn't supported yet.")).toBeOnTheScreen();
  expect((await getEmailAddressReference(email).get()).exists).toBe(false);
  expect((await getSignInCodeReference(hashEmail(email)).get()).exists).toBe(false);
  expect(await listMailSubjects(email)).toEqual([]);
});
