import type { FunctionServices } from "../FunctionServices";

export function createTokensFunctions(services: FunctionServices) {
  return {};
}
