import type { FunctionServices } from "../FunctionServices";

export function createFeedFunctions(services: FunctionServices) {
  return {};
}
