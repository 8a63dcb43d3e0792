import type { FunctionServices } from "../FunctionServices";

export function createNotificationsFunctions(services: FunctionServices) {
  return {};
}
