export interface ModelMessage {
  role: "system" | "user" | "assistant";
  content: string;
}

export interface AssistantModel {
  /** Yields the answer in order. Throws when the model fails or the stream ends early. */
  streamAnswer(messages: ModelMessage[], signal: AbortSignal): AsyncIterable<string>;
}
