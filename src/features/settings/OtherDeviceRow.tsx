import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Device } from "@domain/accounts/device";
import { revokeDeviceContract } from "@domain/auth/callables";
import { MINUTE_MS } from "@domain/time";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { FailureNotice } from "@/components/ui/Notice";
import { useToast } from "@/components/ui/Toast";
import { describeLastSeen } from "@/features/auth/describeLastSeen";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";

export function OtherDeviceRow({ device }: { device: Device }) {
  const { t } = useTranslation("settings");
  const session = useSession();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const now = useNow(MINUTE_MS);
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = device;
  const revocation = useAction(async () => {
    await session.call(revokeDeviceContract, { deviceId: device.id });
    showToast(t("devices.signedOut", { name }));
  });

  return (
    <>
      <ListRow
        icon="device"
        title={name}
        caption={describeLastSeen(device, now)}
        trailing={
          <IconButton
            icon="signOut"
            variant="muted"
            label={t("devices.signOut", { name })}
            isDisabled={!isOnline || revocation.isPending}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <FailureNotice hasGutter reason={revocation.failureReason} onRetry={revocation.run} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("devices.confirmTitle", { name })}
        message={t("devices.confirmMessage")}
        confirmLabel={t("devices.confirm")}
        onConfirm={revocation.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
