import type { Feature } from "@/navigation/routes";

export type ChatRoutes = {
  Conversation: { conversationId: string };
  NewChat: undefined;
};

export const chatsFeature: Feature<keyof ChatRoutes> = { screens: {} };
