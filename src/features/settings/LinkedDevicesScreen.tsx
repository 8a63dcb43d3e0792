import { useTranslation } from "react-i18next";
import { MAX_DEVICE_COUNT, type Device } from "@domain/accounts/device";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { FailureNotice, Notice, OfflineNotice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useSession } from "@/hooks/contexts";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { formatDate } from "@/locales/formatTime";
import { getLinkedDevices } from "./linkedDevices";
import { OtherDeviceRow } from "./OtherDeviceRow";

export function LinkedDevicesScreen() {
  const { t } = useTranslation("settings");
  const linkedDevices = getLinkedDevices(useSession());
  const { value: devices, failureReason } = useRemoteValue(linkedDevices);

  const header = (
    <>
      <Header title={t("devices.title")} />
      <OfflineNotice />
      <FailureNotice hasGutter reason={failureReason} onRetry={linkedDevices.reload} />
    </>
  );

  return (
    <ScrollScreen header={header} onRefresh={linkedDevices.reload}>
      {devices && <DeviceGroups devices={devices} />}
      {!devices && (
        <LoadingPlaceholder
          failureReason={failureReason}
          skeleton={
            <ListGroup>
              <RowsSkeleton rowCount={3} />
            </ListGroup>
          }
        />
      )}
      <Notice icon="locked" message={t("devices.explanation", { maxCount: MAX_DEVICE_COUNT })} />
    </ScrollScreen>
  );
}

function DeviceGroups({ devices }: { devices: Device[] }) {
  const { t } = useTranslation("settings");
  const { deviceId } = useSession();
  const ownDevice = devices.find((device) => device.id === deviceId);
  const otherDevices = devices
    .filter((device) => device !== ownDevice)
    .sort((left, right) => right.lastSeen - left.lastSeen);

  return (
    <>
      {ownDevice && (
        <ListGroup caption={t("devices.thisDevice")}>
          <ListRow
            icon="device"
            iconVariant="lime"
            title={ownDevice.name}
            caption={t("devices.linkedAt", { date: formatDate(ownDevice.linkedAt, "dateAndYear") })}
          />
        </ListGroup>
      )}
      {otherDevices.length > 0 ? (
        <ListGroup caption={t("devices.otherDevices")}>
          {otherDevices.map((device) => (
            <OtherDeviceRow key={device.id} device={device} />
          ))}
        </ListGroup>
      ) : (
        <EmptyState
          icon="device"
          accent="blue"
          title={t("devices.emptyTitle")}
          message={t("devices.emptyMessage")}
        />
      )}
    </>
  );
}
