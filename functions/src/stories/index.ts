import type { FunctionServices } from "../FunctionServices";

export function createStoriesFunctions(services: FunctionServices) {
  return {};
}
