import { askAssistantContract, clearAssistantHistoryContract } from "@domain/assistant/assistant";
import { createAccountCallable } from "../core/callables";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";
import type { FunctionServices } from "../FunctionServices";
import { answerQuestion } from "./answerQuestion";
import { getTurnCollection } from "./turns";

export function createAssistantFunctions(services: FunctionServices) {
  return {
    askAssistant: createAccountCallable(
      askAssistantContract,
      async (input, context) => {
        const model = services.assistantModel;
        if (!model) throw createRefusal("unavailable", "no assistant model is configured");
        return answerQuestion(model, input, context);
      },
      { allowsSuspended: true },
    ),
    clearAssistantHistory: createAccountCallable(
      clearAssistantHistoryContract,
      async (_input, { account }) => {
        await firestore.recursiveDelete(getTurnCollection(account.id));
        return null;
      },
      { allowsSuspended: true },
    ),
  };
}
