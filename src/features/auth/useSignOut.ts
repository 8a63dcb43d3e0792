import { useTranslation } from "react-i18next";
import { revokeDeviceContract } from "@domain/auth/callables";
import { SECOND_MS } from "@domain/time";
import { useToast } from "@/components/ui/Toast";
import { useSession, useSessionController } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { callFunction } from "@/services/firebase/callFunction";
import { saveUnrevokedDeviceId } from "@/services/session/unrevokedDevice";
import { runOwnRevocation } from "./ownRevocation";

const REVOKE_TIMEOUT_MS = 15 * SECOND_MS;

/** Revokes this device and erases its data. Without the server it still erases them, and says so. */
export function useSignOut() {
  const { t } = useTranslation("auth");
  const session = useSession();
  const { services, deviceId } = session;
  const controller = useSessionController();
  const showToast = useToast();

  return useAction(async () => {
    const options = { timeout: REVOKE_TIMEOUT_MS };
    try {
      await runOwnRevocation(session, () =>
        callFunction(services.firebase, revokeDeviceContract, { deviceId }, options),
      );
    } catch {
      // A failure of the secure store must not stop the sign-out.
      await saveUnrevokedDeviceId(services, session).catch(() => {});
      showToast(t("signedOutOffline"));
    }
    await controller.endSession();
  });
}
