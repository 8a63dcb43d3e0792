import type { FunctionServices } from "../FunctionServices";

export function createAuthFunctions(services: FunctionServices) {
  return {};
}
