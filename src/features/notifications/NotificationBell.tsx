import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { useSession } from "@/hooks/contexts";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { getRemoteUnreadNotifications } from "./notificationStore";

export function NotificationBell() {
  const { t } = useTranslation("notifications");
  const navigation = useNavigation();
  const blockedIds = useBlockedUserIds();
  const { value: notifications = [] } = useRemoteValue(getRemoteUnreadNotifications(useSession()));
  return (
    <IconButton
      icon="notifications"
      label={t("title")}
      unreadCount={notifications.filter(({ actorId }) => !blockedIds.has(actorId)).length}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
