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
      // Not a modal: iOS would draw it, and any screen opened from it, above sheets and toasts.
      options: { animation: "fade", gestureEnabled: false },
    },
  },
  Overlay: CallOverlay,
};
