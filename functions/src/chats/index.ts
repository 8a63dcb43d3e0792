import { openDirectConversation } from "./openDirectConversation";

export function createChatsFunctions() {
  return { openDirectConversation };
}
