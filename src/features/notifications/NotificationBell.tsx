import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { useSession } from "@/hooks/contexts";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { getRemoteUnreadNotifications } from "./notificationStore";

export function NotificationBell() {
  const { t } = useTranslation("notifications");
  const navigation = useNavigation();
  const { value: notifications = [] } = useRemoteValue(getRemoteUnreadNotifications(useSession()));
  return (
    <IconButton
      icon="notifications"
      label={t("title")}
      unreadCount={notifications.length}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
