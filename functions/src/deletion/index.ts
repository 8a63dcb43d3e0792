import type { FunctionServices } from "../FunctionServices";

export function createDeletionFunctions(services: FunctionServices) {
  return {};
}
