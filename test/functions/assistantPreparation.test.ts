import { QUESTION_HOLD_MS } from "@domain/assistant/assistant";
import { getDayKey } from "@domain/time";
import { takePreparedAdmission } from "../../functions/src/assistant/admission";
import { countQuestion } from "../../functions/src/assistant/quota";
import { getQuestionCount, setQuestionCount } from "../support/assistantFactories";
import { matchRefusal } from "../support/clients";
import { createTestCampus } from "../support/factories";
import { createTestPlan } from "../support/planFactories";
import { createTestAssistant } from "../support/testAssistant";

jest.mock("firebase-functions/logger");

/** Maya has prepared the exchange "prepared", after asking `questionCount` questions today. */
async function prepareQuestion({ questionCount = 0, chunks = undefined } = {}) {
  const campus = await createTestCampus();
  await setQuestionCount(campus.maya, campus.university, questionCount);
  const assistant = createTestAssistant(chunks);
  await assistant.prepare(campus.maya, "prepared");
  return { ...campus, assistant };
}

it("does not count a question that is only prepared", async () => {
  const { maya } = await prepareQuestion();

  expect(await getQuestionCount(maya)).toBe(0);
});

it("counts a prepared question when it is asked", async () => {
  const { maya, assistant } = await prepareQuestion();

  await assistant.ask(maya, "Question", "prepared");

  expect(await getQuestionCount(maya)).toBe(1);
});

it("does not count a prepared question that got no answer", async () => {
  const { maya, assistant } = await prepareQuestion({ chunks: [new Error("outage")] });

  await expect(assistant.ask(maya, "Question", "prepared")).rejects.toBeDefined();

  expect(await getQuestionCount(maya)).toBe(0);
});

it("answers with the prompt that it prepared", async () => {
  const { maya, tomas, assistant } = await prepareQuestion();
  await createTestPlan(tomas, { title: "Open mic" });

  await assistant.ask(maya, "Question", "prepared");

  expect(assistant.getLastPrompt()[0].content).not.toContain("Open mic");
});

it("forgets a preparation when its hold ends", async () => {
  const { maya } = await prepareQuestion();

  const admission = takePreparedAdmission("prepared", maya.deviceId, Date.now() + QUESTION_HOLD_MS);

  expect(admission).toBeNull();
});

it("checks another device that names the prepared exchange", async () => {
  const { maya, assistant } = await prepareQuestion();

  await expect(
    assistant.ask({ ...maya, deviceId: "revoked" }, "Question", "prepared"),
  ).rejects.toMatchObject(matchRefusal("signedOut"));
});

it("prepares nothing for a revoked device", async () => {
  const { maya } = await createTestCampus();

  await expect(
    createTestAssistant().prepare({ ...maya, deviceId: "revoked" }, "prepared"),
  ).rejects.toMatchObject(matchRefusal("signedOut"));
});

it("keeps the last question of the day for the prepared one", async () => {
  const { maya, assistant } = await prepareQuestion({ questionCount: 20 });
  for (let index = 0; index < 9; index += 1) await assistant.ask(maya);

  await expect(assistant.ask(maya)).rejects.toMatchObject(matchRefusal("quotaExhausted"));
});

it("frees a held question that is never asked", async () => {
  const { university, maya, assistant } = await prepareQuestion({ questionCount: 20 });
  for (let index = 0; index < 9; index += 1) await assistant.ask(maya);
  const now = Date.now();

  await countQuestion(maya.userId, getDayKey(now, university.timeZone), now + QUESTION_HOLD_MS);

  expect(await getQuestionCount(maya)).toBe(30);
});

it("holds none of the last questions of the day", async () => {
  const { maya, assistant } = await prepareQuestion({ questionCount: 29 });

  await assistant.ask(maya);

  expect(await getQuestionCount(maya)).toBe(30);
});

it("asks the model no more than the quota allows when prepared exchanges are repeated", async () => {
  const { maya, assistant } = await prepareQuestion({ questionCount: 20 });
  await assistant.prepare(maya, "second");
  for (let index = 0; index < 8; index += 1) await assistant.ask(maya);

  await Promise.allSettled(
    ["second", "second", "prepared", "prepared"].map((id) => assistant.ask(maya, "Question", id)),
  );

  expect(assistant.prompts).toHaveLength(10);
});
