import type { Feature } from "@/navigation/routes";
import { CallOverlay } from "./CallOverlay";
import { CallScreen } from "./CallScreen";

export type CallRoutes = {
  Call: undefined;
};

export const callsFeature: Feature<keyof CallRoutes> = {
  screens: {
    Call: {
      component: CallScreen,
      options: { presentation: "fullScreenModal", animation: "fade" },
    },
  },
  Overlay: CallOverlay,
};
