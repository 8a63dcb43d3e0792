import type { AssistantModel } from "../../functions/src/assistant/AssistantModel";

export function createFakeAssistantModel(): AssistantModel | null {
  return null;
}
