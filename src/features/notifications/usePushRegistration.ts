import { useEffect, useRef } from "react";
import { useServices, useSession } from "@/hooks/contexts";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useIsOnline } from "@/hooks/useIsOnline";
import { enablePush } from "./enablePush";

/**
 * Gives the server this device's token once a launch, since the system may replace it. Until that
 * succeeds, it tries again on reconnecting and on returning from the system settings.
 */
export function usePushRegistration(): void {
  const session = useSession();
  const { push } = useServices();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const isRegistered = useRef(false);

  useEffect(() => {
    if (isRegistered.current || !isAppActive || !isOnline) return;
    enablePush(session, push, { shouldPrompt: false }).then(
      (isEnabled) => (isRegistered.current = isEnabled),
      () => (isRegistered.current = false),
    );
  }, [session, push, isAppActive, isOnline]);
}
