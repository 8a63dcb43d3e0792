import { startModelServer } from "../../../test/support/modelServer";
import { createHttpVoiceTranslator } from "./httpVoiceTranslator";

const AUDIO = Buffer.from("audio-bytes");
const TRANSCRIPTION = { text: " Trae una chaqueta. " };

function translateAudio(server, options = {}) {
  const { baseUrl, apiKey } = server;
  const models = { transcriptionModel: "speech-model", chatModel: "chat-model" };
  return createHttpVoiceTranslator({ baseUrl, apiKey, ...models, ...options }).translateAudio(
    AUDIO,
    "en",
  );
}

function startTranslatingServer(sourceLanguage = "es") {
  const answer = JSON.stringify({ sourceLanguage, translation: "Bring a jacket." });
  return startModelServer({ transcription: TRANSCRIPTION, answerChunks: [answer] });
}

it("returns the translation and the spoken language", async () => {
  const server = await startTranslatingServer();

  expect(await translateAudio(server)).toEqual({ text: "Bring a jacket.", sourceLanguage: "es" });
});

it("uploads the audio to the transcription model", async () => {
  const server = await startTranslatingServer();

  await translateAudio(server);

  expect(server.requests[0]).toMatchObject({
    path: "/v1/audio/transcriptions",
    authorization: "Bearer test-key",
    body: expect.stringMatching(/(?=.*speech-model)(?=.*filename="voice.m4a".*audio-bytes)/s),
  });
});

it("gives the transcript to the chat model apart from the instructions", async () => {
  const server = await startTranslatingServer();

  await translateAudio(server);

  expect(server.requests[1].body).toMatchObject({
    model: "chat-model",
    messages: [
      { role: "system", content: expect.stringContaining("into English") },
      { role: "user", content: "Trae una chaqueta." },
    ],
  });
});

it("returns no language when the model's is not an ISO 639-1 code", async () => {
  const server = await startTranslatingServer("Castilian");

  expect(await translateAudio(server)).toEqual({ text: "Bring a jacket.", sourceLanguage: null });
});

it("skips the chat model for audio without speech", async () => {
  const server = await startModelServer({ transcription: { text: " " } });

  expect(await translateAudio(server)).toEqual({ text: "", sourceLanguage: null });
  expect(server.requests).toHaveLength(1);
});

it.each([429, 500])("fails on status %i after one request", async (errorStatus) => {
  const server = await startModelServer({ errorStatus });

  await expect(translateAudio(server)).rejects.toThrow(`status ${errorStatus}`);
  expect(server.requests).toHaveLength(1);
});

it("fails without quoting an answer that is not JSON", async () => {
  const server = await startModelServer({
    transcription: TRANSCRIPTION,
    answerChunks: ["Bring a jacket."],
  });

  await expect(translateAudio(server)).rejects.toThrow(
    /^the model server's response is malformed$/,
  );
});

it("fails when the timeout passes", async () => {
  const server = await startTranslatingServer();

  await expect(translateAudio(server, { timeoutMs: 0 })).rejects.toThrow("timed out");
});
