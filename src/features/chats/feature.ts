import type { Feature } from "@/navigation/routes";
import { startChats } from "./chatEngine";
import { ConversationScreen } from "./ConversationScreen";
import { NewChatScreen } from "./NewChatScreen";

export type ChatRoutes = {
  Conversation: { conversationId: string };
  NewChat: undefined;
};

export const chatsFeature: Feature<keyof ChatRoutes> = {
  screens: {
    Conversation: {
      component: ConversationScreen,
      path: "chats/:conversationId",
      // On iOS a back swipe from anywhere on the screen would take over swipe to reply.
      options: { fullScreenGestureEnabled: false },
    },
    NewChat: { component: NewChatScreen },
  },
  start: startChats,
};
