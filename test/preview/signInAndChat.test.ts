import type { Browser, Page } from "playwright-core";
import { readLatestCode } from "../../dev/accounts/inbox";
import { launchBrowser, openPhonePage } from "../../dev/preview/browser";
import { firestore } from "../../functions/src/core/firebase";
import { createTestEmail } from "../support/authFactories";
import { addCleanup } from "../support/cleanup";
import { createTestId, createTestUniversity } from "../support/factories";
import { waitUntil } from "../support/waitUntil";

/** Includes Metro's first build of the bundle. */
const TEST_TIMEOUT_MS = 480_000;
const STEP_TIMEOUT_MS = 90_000;

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

function fillField(page: Page, label: string, text: string) {
  return page.getByRole("textbox", { name: label, exact: true }).fill(text);
}

function findText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Signs a new student in by mailed code, finishes Onboarding and opens the Chats tab. */
async function signUp(browser: Browser, email: string, name: string): Promise<Page> {
  const page = await openPhonePage(browser, { locale: "en" });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.goto("/");
  await fillField(page, "University e-mail", email);
  await pressButton(page, "Send me a code");
  await findText(page, "Check your inbox").waitFor();
  await fillField(page, "6-digit code", await readLatestCode(email));

  await fillField(page, "Name", name);
  await fillField(page, "Handle", createTestId());
  await pressButton(page, "Continue");
  for (const title of ["Add a photo", "Don't miss a thing", "Find plans near you"]) {
    await findText(page, title).waitFor();
    await pressButton(page, "Not now");
  }
  await page.getByRole("tab", { name: "Chats" }).click();
  return page;
}

async function sendMessage(page: Page, text: string) {
  await fillField(page, "Message", text);
  await pressButton(page, "Send");
}

async function waitUntilSearchable(universityId: string, userCount: number) {
  const entries = firestore
    .collection("userSearchEntries")
    .where("universityId", "==", universityId);
  await waitUntil(async () => expect((await entries.get()).size).toBe(userCount));
}

it(
  "lets two students sign in by mailed code, onboard and chat",
  async () => {
    const university = await createTestUniversity();
    const browser = await launchBrowser();
    addCleanup(() => browser.close());
    const maya = await signUp(browser, createTestEmail(university), "Maya Chen");
    const tomas = await signUp(browser, createTestEmail(university), "Tomás Ortega");
    await waitUntilSearchable(university.id, 2);

    await pressButton(maya, "New chat");
    await maya.getByLabel("Name or handle").fill("tomas");
    await pressButton(maya, /Tomás Ortega/);
    await sendMessage(maya, "Are you coming on Friday?");
    await pressButton(tomas, /Are you coming on Friday\?/);
    await sendMessage(tomas, "Wouldn't miss it");

    expect(await findText(maya, "Wouldn't miss it").textContent()).toContain("Wouldn't miss it");
  },
  TEST_TIMEOUT_MS,
);
