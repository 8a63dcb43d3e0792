import { useEffect } from "react";
import { useServices } from "@/hooks/contexts";

/**
 * Stops this phone's pushes while nobody is signed in. After a sign-out that could not reach the
 * server, it would otherwise go on showing who writes to the last user.
 */
export function usePushUnregistration(): void {
  const { push, connectivity } = useServices();

  useEffect(
    () =>
      connectivity.subscribe(() => {
        // Android rejects this without a connection. The next change of the link tries again.
        push.unregister().catch(() => {});
      }),
    [push, connectivity],
  );
}
