import type { Feature } from "@/navigation/routes";

export type NotificationRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsFeature: Feature<keyof NotificationRoutes> = { screens: {} };
