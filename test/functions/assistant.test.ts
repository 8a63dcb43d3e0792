import { DAY_MS } from "@domain/time";
import { createAssistantFunctions } from "../../functions/src/assistant";
import { listRecentTurns } from "../../functions/src/assistant/turns";
import { getQuestionCount, setQuestionCount } from "../support/assistantFactories";
import { matchRefusal, runCallable } from "../support/clients";
import { createTestBlock, createTestCampus } from "../support/factories";
import { createTestPlan } from "../support/planFactories";
import { createTestAssistant } from "../support/testAssistant";

jest.mock("firebase-functions/logger");

describe("what the model receives", () => {
  it("has only the title, times and place of a plan", async () => {
    const { maya, tomas } = await createTestCampus();
    await createTestPlan(tomas, {
      title: "Open mic",
      placeName: "Arts café",
      description: "Private note",
    });
    const assistant = createTestAssistant();

    await assistant.ask(maya);

    const [, planJson] = assistant.getLastPrompt()[0].content.split("Upcoming plans: ");
    expect(JSON.parse(planJson)).toEqual([
      { title: "Open mic", place: "Arts café", start: expect.any(String), end: expect.any(String) },
    ]);
  });

  it("names no student", async () => {
    const { maya, tomas } = await createTestCampus();
    await createTestPlan(tomas);
    const assistant = createTestAssistant();

    await assistant.ask(maya);

    const studentData = [maya, tomas].flatMap((user) => [
      user.userId,
      user.displayName,
      user.email,
    ]);
    expect(JSON.stringify(assistant.getLastPrompt())).not.toMatch(
      new RegExp(studentData.join("|")),
    );
  });

  it("has no plan that the user may not see", async () => {
    const { maya, tomas, priya } = await createTestCampus();
    await createTestPlan(tomas, { visibility: "friends" });
    await createTestPlan(priya);
    await createTestBlock(priya, maya);
    const assistant = createTestAssistant();

    await assistant.ask(maya);

    expect(assistant.getLastPrompt()[0].content).toContain("Upcoming plans: []");
  });

  it("has the user's own history and nobody else's", async () => {
    const { maya, tomas } = await createTestCampus();
    const assistant = createTestAssistant();
    await assistant.ask(maya, "First question");
    await assistant.ask(tomas, "Another user's question");

    await assistant.ask(maya, "Second question");

    expect(assistant.getLastPrompt().slice(1)).toEqual([
      { role: "user", content: "First question" },
      { role: "assistant", content: "An answer" },
      { role: "user", content: "Second question" },
    ]);
  });

  it("tells the model to refuse to identify students", async () => {
    const { maya } = await createTestCampus();
    const assistant = createTestAssistant();

    await assistant.ask(maya);

    expect(assistant.getLastPrompt()[0].content).toMatch(
      /Refuse every request to identify.* a real student/,
    );
  });
});

describe("the daily quota", () => {
  it("allows exactly the remaining questions under parallel requests", async () => {
    const { university, maya } = await createTestCampus();
    await setQuestionCount(maya, university, 28);
    const assistant = createTestAssistant();

    const results = await Promise.allSettled(Array.from({ length: 6 }, () => assistant.ask(maya)));

    expect(results.filter((result) => result.status === "fulfilled")).toHaveLength(2);
  });

  it("refuses the 31st question", async () => {
    const { university, maya } = await createTestCampus();
    await setQuestionCount(maya, university, 30);

    await expect(createTestAssistant().ask(maya)).rejects.toMatchObject(
      matchRefusal("quotaExhausted"),
    );
  });

  it("starts again on a new day", async () => {
    const { university, maya } = await createTestCampus();
    await setQuestionCount(maya, university, 30, Date.now() - 2 * DAY_MS);

    await createTestAssistant().ask(maya);

    expect(await getQuestionCount(maya)).toBe(1);
  });

  it("does not count a question that got no answer", async () => {
    const { maya } = await createTestCampus();

    await expect(createTestAssistant([new Error("outage")]).ask(maya)).rejects.toMatchObject(
      matchRefusal("unavailable"),
    );

    expect(await getQuestionCount(maya)).toBe(0);
  });

  it("is not reset by clearing the history", async () => {
    const { maya } = await createTestCampus();
    const assistant = createTestAssistant();
    await assistant.ask(maya);

    await runCallable(assistant.functions.clearAssistantHistory, maya, {});

    expect(await getQuestionCount(maya)).toBe(1);
  });
});

it("stores the partial answer of a broken stream", async () => {
  const { maya } = await createTestCampus();

  await expect(createTestAssistant(["Half ", new Error("reset")]).ask(maya)).rejects.toBeDefined();

  expect((await listRecentTurns(maya.userId)).at(-1)).toMatchObject({
    text: "Half ",
    isComplete: false,
  });
});

it("replaces an exchange that is asked again", async () => {
  const { maya } = await createTestCampus();
  await createTestAssistant(["Old"]).ask(maya, "Question", "exchange");

  await createTestAssistant(["New"]).ask(maya, "Question", "exchange");

  expect(await listRecentTurns(maya.userId)).toMatchObject([{ text: "Question" }, { text: "New" }]);
});

it("refuses a question over 1,000 characters", async () => {
  const { maya } = await createTestCampus();

  await expect(createTestAssistant().ask(maya, "a".repeat(1001))).rejects.toMatchObject(
    matchRefusal("invalidInput"),
  );
});

it("is unavailable when no model is configured", async () => {
  const { maya } = await createTestCampus();
  const { askAssistant } = createAssistantFunctions({ assistantModel: null });

  await expect(
    runCallable(askAssistant, maya, { exchangeId: "a", question: "Hi" }),
  ).rejects.toMatchObject(matchRefusal("unavailable"));
});
