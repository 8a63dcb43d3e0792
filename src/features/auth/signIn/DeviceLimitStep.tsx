import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_DEVICE_COUNT, type Device } from "@domain/accounts/device";
import { MINUTE_MS } from "@domain/time";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { FailureNotice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { SelectionMark } from "@/components/ui/SelectionMark";
import { useNow } from "@/hooks/useNow";
import { describeLastSeen } from "../describeLastSeen";
import { StepTitle } from "../StepTitle";

interface DeviceLimitStepProps {
  devices: Device[];
  failureReason: string | null;
  isPending: boolean;
  onReplace(deviceId: string): void;
}

export function DeviceLimitStep({
  devices,
  failureReason,
  isPending,
  onReplace,
}: DeviceLimitStepProps) {
  const { t } = useTranslation("auth");
  const now = useNow(MINUTE_MS);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const leastRecentFirst = [...devices].sort((left, right) => left.lastSeen - right.lastSeen);

  const footer = (
    <>
      <FailureNotice reason={failureReason} />
      <Button
        label={t("deviceLimit.confirm")}
        isDisabled={selectedId === null}
        isLoading={isPending}
        onPress={() => selectedId !== null && onReplace(selectedId)}
      />
    </>
  );

  return (
    <ScrollScreen header={<Header />} footer={footer}>
      <StepTitle
        title={t("deviceLimit.title")}
        message={t("deviceLimit.message", { maxCount: MAX_DEVICE_COUNT })}
      />
      <ListGroup>
        {leastRecentFirst.map((device) => {
          const isSelected = device.id === selectedId;
          return (
            <ListRow
              key={device.id}
              icon="device"
              title={device.name}
              caption={describeLastSeen(device, now)}
              isSelected={isSelected}
              trailing={<SelectionMark isSelected={isSelected} />}
              onPress={() => setSelectedId(device.id)}
            />
          );
        })}
      </ListGroup>
    </ScrollScreen>
  );
}
