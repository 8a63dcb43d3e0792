import { createModelClient, MODEL_TIMEOUT_MS, type ModelEndpoint } from "../models/modelClient";
import type { AssistantModel } from "./AssistantModel";

const MAX_ANSWER_TOKEN_COUNT = 1000;

export function createHttpAssistantModel(endpoint: ModelEndpoint, model: string): AssistantModel {
  const client = createModelClient(endpoint);
  return {
    async *streamAnswer(messages, signal) {
      const stream = await client.chat.completions.create(
        { model, messages, stream: true, max_completion_tokens: MAX_ANSWER_TOKEN_COUNT },
        // The client's own timeout ends when the response starts. This one also covers the stream.
        { signal: AbortSignal.any([signal, AbortSignal.timeout(MODEL_TIMEOUT_MS)]) },
      );
      for await (const { choices } of stream) {
        const [choice] = choices;
        if (choice?.delta.content) yield choice.delta.content;
        if (choice?.finish_reason) return;
      }
      throw new Error(`the stream of model ${model} ended without a finish_reason`);
    },
  };
}
