import type { FunctionServices } from "../FunctionServices";

export function createPlansFunctions(services: FunctionServices) {
  return {};
}
