import { AppState } from "react-native";
import type { Feature } from "@/navigation/routes";
import { reportLastSeen } from "./lastSeen";
import { RemoteSignOutToast } from "./RemoteSignOutToast";

export const authFeature: Feature = {
  screens: {},
  Overlay: RemoteSignOutToast,
  start(session) {
    void reportLastSeen(session, Date.now());
    const subscription = AppState.addEventListener("change", () => {
      void reportLastSeen(session, Date.now());
    });
    session.onClose(() => subscription.remove());
  },
};
