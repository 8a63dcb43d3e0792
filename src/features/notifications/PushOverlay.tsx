import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useState } from "react";
import { useServices } from "@/hooks/contexts";
import type { PushMessage } from "@/services/push/Push";
import { PushBanner } from "./PushBanner";
import { useOpenTarget } from "./useOpenTarget";
import { usePushRegistration } from "./usePushRegistration";

const BANNER_DURATION_MS = 5000;

/** Opens a tapped notification, and shows a banner for one that arrives while the app is open. */
export function PushOverlay() {
  const { push } = useServices();
  const navigationContainer = use(NavigationContainerRefContext);
  const openTarget = useOpenTarget();
  const [banner, setBanner] = useState<PushMessage | null>(null);
  usePushRegistration();

  const handleMessage = useEffectEvent((message: PushMessage) => {
    const { target, isTapped } = message;
    const routeParams = navigationContainer?.getCurrentRoute()?.params ?? {};
    if (Object.values(routeParams).includes(target.targetId)) return;
    if (isTapped) openTarget(target);
    // An incoming call has a screen of its own.
    else if (target.type !== "call") setBanner(message);
  });

  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);

  useEffect(() => {
    if (!banner) return;
    const timer = setTimeout(() => setBanner(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;
  return (
    <PushBanner
      message={banner}
      onClose={() => setBanner(null)}
      onPress={() => {
        setBanner(null);
        openTarget(banner.target);
      }}
    />
  );
}
