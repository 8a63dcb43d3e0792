import type { FunctionServices } from "../FunctionServices";

export function createGroupsFunctions(services: FunctionServices) {
  return {};
}
