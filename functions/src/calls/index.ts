import type { FunctionServices } from "../FunctionServices";

export function createCallsFunctions(services: FunctionServices) {
  return {};
}
