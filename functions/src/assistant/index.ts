import { askAssistantContract, clearAssistantHistoryContract } from "@domain/assistant/assistant";
import {
  authorizeCaller,
  createAccountCallable,
  createPublicCallable,
  getTokenDevice,
  type RequestContext,
} from "../core/callables";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";
import type { FunctionServices } from "../FunctionServices";
import { admitQuestion, prepareAdmission, takePreparedAdmission } from "./admission";
import { answerQuestion } from "./answerQuestion";
import { getTurnCollection } from "./turns";

function authorizeAsker(context: RequestContext) {
  return authorizeCaller(askAssistantContract.name, context, { allowsSuspended: true });
}

export function createAssistantFunctions(services: Pick<FunctionServices, "assistantModel">) {
  return {
    askAssistant: createPublicCallable(
      askAssistantContract,
      async ({ exchangeId, question }, context) => {
        const { deviceId } = getTokenDevice(context.request);
        const model = services.assistantModel;
        if (!model) throw createRefusal("unavailable", "no assistant model is configured");
        if (question === undefined) {
          await prepareAdmission(exchangeId, await authorizeAsker(context));
          return null;
        }
        const admission =
          takePreparedAdmission(exchangeId, deviceId, context.now) ??
          (await admitQuestion(exchangeId, await authorizeAsker(context)));
        return answerQuestion(model, { exchangeId, question }, admission, context);
      },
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
