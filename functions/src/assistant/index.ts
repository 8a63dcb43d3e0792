import type { FunctionServices } from "../FunctionServices";

export function createAssistantFunctions(services: FunctionServices) {
  return {};
}
