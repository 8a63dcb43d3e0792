import { startModelServer } from "../../../test/support/modelServer";
import { waitUntil } from "../../../test/support/waitUntil";
import { createHttpAssistantModel } from "./httpAssistantModel";

const MESSAGES = [{ role: "user", content: "What's on?" }];

function streamAnswer(server, signal = new AbortController().signal) {
  return createHttpAssistantModel(server, "campus-model").streamAnswer(MESSAGES, signal);
}

async function collectChunks(stream, chunks = []) {
  for await (const chunk of stream) chunks.push(chunk);
  return chunks;
}

it("yields the chunks of a streamed completion in order", async () => {
  const server = await startModelServer({ answerChunks: ["Open ", "mic"] });

  expect(await collectChunks(streamAnswer(server))).toEqual(["Open ", "mic"]);
});

it("sends the configured model and key with the messages", async () => {
  const server = await startModelServer({ answerChunks: ["Hi"] });

  await collectChunks(streamAnswer(server));

  expect(server.requests).toMatchObject([
    { authorization: "Bearer test-key", body: { model: "campus-model", messages: MESSAGES } },
  ]);
});

it.each([429, 500])("fails on status %i after one request", async (errorStatus) => {
  const server = await startModelServer({ errorStatus });

  await expect(collectChunks(streamAnswer(server))).rejects.toMatchObject({ status: errorStatus });
  expect(server.requests).toHaveLength(1);
});

it.each(["close", "reset"])(
  "fails after the received chunks when the stream ends by %s",
  async (streamEnd) => {
    const server = await startModelServer({ answerChunks: ["Open "], streamEnd });
    const chunks = [];

    await expect(collectChunks(streamAnswer(server), chunks)).rejects.toBeDefined();
    expect(chunks).toEqual(["Open "]);
  },
);

it("closes the request when the signal aborts", async () => {
  const server = await startModelServer({ answerChunks: ["Open "], streamEnd: "hang" });
  const abortController = new AbortController();
  await streamAnswer(server, abortController.signal)[Symbol.asyncIterator]().next();

  abortController.abort();

  await waitUntil(() => expect(server.requests[0].isClosed).toBe(true));
});
