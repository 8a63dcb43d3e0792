import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { StoredNotification } from "@domain/notifications/notification";
import { MINUTE_MS } from "@domain/time";
import { RemoteList } from "@/components/RemoteList";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/hooks/contexts";
import { useNow } from "@/hooks/useNow";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import type { ScreenProps } from "@/navigation/routes";
import { spacing } from "@/styles/metrics";
import { NotificationItem } from "./NotificationItem";
import { createNotificationRows, type NotificationRow } from "./notificationRows";
import { getRemoteNotifications } from "./notificationStore";
import { useNewNotificationIds } from "./useNewNotificationIds";

export function NotificationsScreen({ navigation }: ScreenProps<"Notifications">) {
  const { t } = useTranslation("notifications");
  const session = useSession();
  const blockedIds = useBlockedUserIds();
  const newIds = useNewNotificationIds();
  const now = useNow(MINUTE_MS);

  function toRows(notifications: StoredNotification[]) {
    const visibleNotifications = notifications.filter(({ actorId }) => !blockedIds.has(actorId));
    return createNotificationRows(visibleNotifications, newIds);
  }

  function renderRow({ item: row }: { item: NotificationRow }) {
    if (row.kind === "notification") return <NotificationItem {...row} now={now} />;
    return (
      <Text role="heading" variant="heading" style={styles.section}>
        {t(`sections.${row.id}`)}
      </Text>
    );
  }

  return (
    <Screen>
      <Header title={t("title")}>
        <IconButton
          icon="settings"
          label={t("settings.open")}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      </Header>
      <RemoteList
        source={getRemoteNotifications(session)}
        toRows={toRows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon="notifications"
            accent="violet"
            title={t("empty.title")}
            message={t("empty.message")}
          >
            <Button
              label={t("empty.action")}
              icon="search"
              size="small"
              onPress={() => navigation.navigate("PeopleSearch")}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
