import type { FunctionServices } from "../FunctionServices";

export function createChatsFunctions(services: FunctionServices) {
  return {};
}
