import { setStringAsync } from "expo-clipboard";
import { getQuotaReference } from "../../../functions/src/assistant/quota";
import { setQuestionCount } from "../../../test/support/assistantFactories";
import { createTestCampus } from "../../../test/support/factories";
import { renderApp } from "../../../test/support/renderApp";
import { waitUntil } from "../../../test/support/waitUntil";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const UNAVAILABLE_TEXT = "Assistant unavailable, try again later.";

async function openAssistant({ questionCount = 0 } = {}) {
  const { university, maya } = await createTestCampus();
  await setQuestionCount(maya, university, questionCount);
  const app = await renderApp(maya);
  await app.press("Assistant");
  await app.findByText("Ask me anything");
  return Object.assign(app, { university, maya });
}

function waitForHeldQuestion({ maya }) {
  return waitUntil(async () => {
    const quota = await getQuotaReference(maya.userId).get();
    expect(quota.get("heldUntil")).toBeGreaterThan(0);
  });
}

async function askQuestion(app, question) {
  await app.type("Ask a question", question);
  await app.press("Send");
}

it("streams an answer and counts it against the quota", async () => {
  const app = await openAssistant();

  await app.press("Plan my revision week");

  expect(await app.findByText(/I'm a stand-in/)).toBeOnTheScreen();
  expect(await app.findByText("29 left today")).toBeOnTheScreen();
});

it("prepares a question while it shows the suggestions", async () => {
  const app = await openAssistant();

  await waitForHeldQuestion(app);
});

it("prepares the next question while it is typed", async () => {
  const app = await openAssistant();
  await waitForHeldQuestion(app);
  await askQuestion(app, "Who is Priya?");
  await app.findByText("Copy");
  // This also ends any hold.
  await setQuestionCount(app.maya, app.university, 1);

  await app.type("Ask a question", "W");

  await waitForHeldQuestion(app);
});

it("opens the plan form with an idea from the answer", async () => {
  const app = await openAssistant();
  await app.press("Plan my revision week");

  await app.press(/Past paper session/);

  expect(await app.findByDisplayValue("Past paper session")).toBeOnTheScreen();
});

it("copies an answer without its markup", async () => {
  const app = await openAssistant();
  await app.press("Plan my revision week");

  await app.press("Copy");

  await waitUntil(() =>
    expect(setStringAsync).toHaveBeenCalledWith(
      expect.stringContaining("2. Thursday: a past paper"),
    ),
  );
});

it("stops an answer", async () => {
  const app = await openAssistant();
  await app.press("Plan my revision week");

  await app.press("Stop");

  expect(await app.findByText("This answer wasn't finished.")).toBeOnTheScreen();
});

it("keeps the partial answer, with a retry, when the stream breaks", async () => {
  const app = await openAssistant();

  await askQuestion(app, "Any ideas? simulate a broken stream");

  expect(await app.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  expect(app.getByText(/Three ideas/)).toBeOnTheScreen();
  expect(app.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("clears the history", async () => {
  const app = await openAssistant();
  await askQuestion(app, "Who is Priya?");

  await app.press("Clear history");
  await app.press("Clear");

  expect(await app.findByText("Ask me anything")).toBeOnTheScreen();
});

it("is disabled offline", async () => {
  const app = await openAssistant();

  app.setOnline(false);

  expect(await app.findByText("You're offline")).toBeOnTheScreen();
  expect(app.getByLabelText("Ask a question")).toBeDisabled();
});

it("is disabled when the quota is used up", async () => {
  const app = await openAssistant({ questionCount: 30 });

  expect(await app.findByText(/all your questions for today/)).toBeOnTheScreen();
  expect(app.getByLabelText("Ask a question")).toBeDisabled();
});
