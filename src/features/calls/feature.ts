import type { Feature } from "@/navigation/routes";

export type CallRoutes = {
  Call: { callId: string };
};

export const callsFeature: Feature<keyof CallRoutes> = { screens: {} };
