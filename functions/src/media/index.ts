import type { FunctionServices } from "../FunctionServices";

export function createMediaFunctions(services: FunctionServices) {
  return {};
}
