import type { FunctionServices } from "../FunctionServices";

export function createTranslationFunctions(services: FunctionServices) {
  return {};
}
