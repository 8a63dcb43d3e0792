import { once } from "node:events";
import type { AddressInfo } from "node:net";
import express, { type Response } from "express";
import { LOOPBACK_HOST } from "../../dev/ports";
import { addCleanup } from "./cleanup";

interface ModelBehavior {
  /** Answers every request with this HTTP error. */
  errorStatus?: number;
  /** The completion: streamed one by one, or joined. */
  answerChunks?: string[];
  /** How a stream ends after its chunks. `close` ends the response with no `finish_reason`. */
  streamEnd?: "finish" | "close" | "reset" | "hang";
  transcription?: { text: string; language?: string };
}

interface ModelRequest {
  path: string;
  authorization: string | undefined;
  /** Parsed JSON, or the multipart body as Latin-1 text. */
  body: unknown;
  isClosed: boolean;
}

function streamCompletion(
  response: Response,
  { answerChunks = [], streamEnd = "finish" }: ModelBehavior,
) {
  const formatEvent = (delta: object, finishReason: string | null) =>
    `data: ${JSON.stringify({ object: "chat.completion.chunk", choices: [{ index: 0, delta, finish_reason: finishReason }] })}\n\n`;
  const events = [{ role: "assistant" }, ...answerChunks.map((content) => ({ content }))];
  response
    .type("text/event-stream")
    .write(events.map((delta) => formatEvent(delta, null)).join(""), () => {
      if (streamEnd === "finish") response.end(`${formatEvent({}, "stop")}data: [DONE]\n\n`);
      if (streamEnd === "close") response.end();
      if (streamEnd === "reset") response.socket?.end();
    });
}

/** A loopback server that speaks the chat-completions and audio-transcriptions protocol. */
export async function serveModel(behavior: ModelBehavior) {
  const requests: ModelRequest[] = [];
  const server = express()
    .use(
      express.json(),
      express.text({ type: "multipart/*", defaultCharset: "latin1", limit: "20mb" }),
    )
    .use((request, response, next) => {
      const { path, body, headers } = request;
      const record = { path, body, authorization: headers.authorization, isClosed: false };
      requests.push(record);
      response.on("close", () => (record.isClosed = true));
      if (behavior.errorStatus === undefined) return next();
      response
        .status(behavior.errorStatus)
        .json({ error: { message: "refused", type: "server_error" } });
    })
    .post("/v1/audio/transcriptions", (_request, response) => response.json(behavior.transcription))
    .post("/v1/chat/completions", (request, response) => {
      if (request.body.stream) return streamCompletion(response, behavior);
      const message = { role: "assistant", content: behavior.answerChunks?.join("") };
      response.json({
        object: "chat.completion",
        choices: [{ index: 0, message, finish_reason: "stop" }],
      });
    })
    .listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return {
    baseUrl: `http://${LOOPBACK_HOST}:${port}/v1`,
    apiKey: "test-key",
    requests,
    close: () => server.close().closeAllConnections(),
  };
}

/** `serveModel` for the length of the current test. */
export async function startModelServer(behavior: ModelBehavior) {
  const { close, ...server } = await serveModel(behavior);
  addCleanup(close);
  return server;
}
