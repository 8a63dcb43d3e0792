import type { Feature } from "@/navigation/routes";

export type GroupRoutes = {
  NewGroup: undefined;
  GroupInfo: { conversationId: string };
  SafetyNumber: { conversationId: string; userId: string };
};

export const groupsFeature: Feature<keyof GroupRoutes> = { screens: {} };
