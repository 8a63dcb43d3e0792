import type { Feature } from "@/navigation/routes";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";
import { NotificationsScreen } from "./NotificationsScreen";
import { PushOverlay } from "./PushOverlay";

export type NotificationRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsFeature: Feature<keyof NotificationRoutes> = {
  screens: {
    Notifications: { component: NotificationsScreen, path: "notifications" },
    NotificationSettings: { component: NotificationSettingsScreen, path: "settings/notifications" },
  },
  Overlay: PushOverlay,
};
