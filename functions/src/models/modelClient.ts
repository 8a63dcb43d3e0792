import OpenAI from "openai";
import { SECOND_MS } from "@domain/time";

/** Shorter than a callable's 60 s, so that a stalled model gives the user an error. */
export const MODEL_TIMEOUT_MS = 50 * SECOND_MS;

export interface ModelEndpoint {
  /** The root of a chat-completions and audio-transcriptions API, such as `https://host/v1`. */
  baseUrl: string;
  apiKey: string;
}

/** It does not retry: a user is waiting, and the app offers Retry. */
export function createModelClient({ baseUrl, apiKey }: ModelEndpoint): OpenAI {
  return new OpenAI({ baseURL: baseUrl, apiKey, timeout: MODEL_TIMEOUT_MS, maxRetries: 0 });
}
