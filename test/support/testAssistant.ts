import type { Identity } from "@/services/session/identity";
import { createAssistantFunctions } from "../../functions/src/assistant";
import type { ModelMessage } from "../../functions/src/assistant/AssistantModel";
import { runCallable } from "./clients";
import { createTestId } from "./factories";

/** The assistant's Functions on a model that yields `chunks`, and throws a chunk that is an Error. */
export function createTestAssistant(chunks: (string | Error)[] = ["An ", "answer"]) {
  const prompts: ModelMessage[][] = [];
  const functions = createAssistantFunctions({
    assistantModel: {
      async *streamAnswer(messages) {
        prompts.push(messages);
        for (const chunk of chunks) {
          if (chunk instanceof Error) throw chunk;
          yield chunk;
        }
      },
    },
  });
  return {
    functions,
    prompts,
    prepare: (user: Identity, exchangeId: string) =>
      runCallable(functions.askAssistant, user, { exchangeId }),
    ask: (user: Identity, question = "What's on?", exchangeId = createTestId()) =>
      runCallable(functions.askAssistant, user, { exchangeId, question }),
    getLastPrompt: () => prompts.at(-1),
  };
}
