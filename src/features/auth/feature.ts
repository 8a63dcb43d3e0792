import { AppState } from "react-native";
import type { Feature } from "@/navigation/routes";
import { reportLastSeen } from "./lastSeen";

export const authFeature: Feature = {
  screens: {},
  start(session) {
    void reportLastSeen(session, Date.now());
    const subscription = AppState.addEventListener("change", () => {
      void reportLastSeen(session, Date.now());
    });
    session.onClose(() => subscription.remove());
  },
};
