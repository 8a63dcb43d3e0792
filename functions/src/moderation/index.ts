import type { FunctionServices } from "../FunctionServices";

export function createModerationFunctions(services: FunctionServices) {
  return {};
}
