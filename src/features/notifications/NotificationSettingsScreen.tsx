import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from "@domain/notifications/notification";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { Header } from "@/components/ui/Header";
import { ListGroup, SwitchRow } from "@/components/ui/ListRow";
import { FailureNotice, Notice, OfflineNotice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useSession } from "@/hooks/contexts";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { getFailureReason } from "@/services/firebase/failureReason";
import { getRemoteNotificationSettings, saveNotificationSetting } from "./notificationStore";
import { CATEGORY_STYLES } from "./notificationStyles";
import { PushPermissionCard } from "./PushPermissionCard";

export function NotificationSettingsScreen() {
  const { t } = useTranslation("notifications");
  const session = useSession();
  const remoteSettings = getRemoteNotificationSettings(session);
  const { value: settings, failureReason } = useRemoteValue(remoteSettings);
  const [saveFailureReason, setSaveFailureReason] = useState<string | null>(null);

  function saveSetting(category: NotificationCategory, isEnabled: boolean) {
    setSaveFailureReason(null);
    saveNotificationSetting(session, category, isEnabled).catch((error: unknown) =>
      setSaveFailureReason(getFailureReason(error)),
    );
  }

  return (
    <ScrollScreen header={<Header title={t("title")} />}>
      <OfflineNotice hasGutter={false} />
      <FailureNotice reason={failureReason} onRetry={remoteSettings.reload} />
      <FailureNotice reason={saveFailureReason} />
      <PushPermissionCard />
      {settings === undefined && (
        <LoadingPlaceholder failureReason={failureReason} skeleton={<RowsSkeleton />} />
      )}
      {settings !== undefined && (
        <ListGroup caption={t("settings.caption")}>
          {NOTIFICATION_CATEGORIES.map((category) => (
            <SwitchRow
              key={category}
              title={t(`categories.${category}.title`)}
              caption={t(`categories.${category}.caption`)}
              icon={CATEGORY_STYLES[category].icon}
              iconVariant={CATEGORY_STYLES[category].accent}
              value={(settings ?? DEFAULT_NOTIFICATION_SETTINGS)[category]}
              onValueChange={(isEnabled) => saveSetting(category, isEnabled)}
            />
          ))}
        </ListGroup>
      )}
      <Notice icon="locked" message={t("settings.privacy")} />
    </ScrollScreen>
  );
}
