import type { FunctionServices } from "../FunctionServices";

export function createFriendsFunctions(services: FunctionServices) {
  return {};
}
