import { openTestSession } from "../../../test/support/clients";
import { createTestCampus } from "../../../test/support/factories";
import { getAssistant } from "./assistantStore";

async function openAssistant() {
  const { maya } = await createTestCampus();
  const session = await openTestSession(maya);
  const call = jest.spyOn(session, "call");
  const assistant = getAssistant(session);
  return {
    ...assistant,
    getPreparedIds: () => call.mock.calls.flatMap(([, input]) => input.exchangeId ?? []),
    getLatestId: () => assistant.store.getState().latestExchange.id,
  };
}

it("asks a question under the id that it prepared", async () => {
  const assistant = await openAssistant();
  await assistant.prepareQuestion();

  await assistant.askQuestion("Who is that?");

  expect(assistant.getPreparedIds()).toEqual([assistant.getLatestId()]);
});

it("prepares a question once, however many keys are typed", async () => {
  const assistant = await openAssistant();

  await Promise.all([assistant.prepareQuestion(), assistant.prepareQuestion()]);

  expect(assistant.getPreparedIds()).toHaveLength(1);
});

it("drops a question that was prepared before the history was cleared", async () => {
  const assistant = await openAssistant();
  await assistant.prepareQuestion();
  await assistant.clearHistory();

  await assistant.askQuestion("Who is that?");

  expect(assistant.getPreparedIds()).not.toContain(assistant.getLatestId());
});
