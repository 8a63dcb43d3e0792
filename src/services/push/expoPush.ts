import * as Notifications from "expo-notifications";
import {
  NOTIFICATION_CATEGORIES,
  notificationTargetSchema,
  type NotificationCategory,
} from "@domain/notifications/notification";
import { pushTokenSchema, RINGTONE_FILE_NAME } from "@domain/notifications/push";
import { i18n } from "@/locales/i18n";
import type { Push, PushMessage } from "./Push";

const { AndroidAudioUsage, AndroidImportance } = Notifications;

type ChannelOptions = Omit<Notifications.NotificationChannelInput, "name">;

const CHANNEL_OPTIONS: Record<NotificationCategory, ChannelOptions> = {
  messages: { importance: AndroidImportance.HIGH },
  calls: {
    importance: AndroidImportance.MAX,
    sound: RINGTONE_FILE_NAME,
    audioAttributes: { usage: AndroidAudioUsage.NOTIFICATION_RINGTONE },
    vibrationPattern: [0, 800, 1200, 800, 1200, 800],
  },
  comments: { importance: AndroidImportance.DEFAULT },
  likes: { importance: AndroidImportance.LOW },
  plans: { importance: AndroidImportance.HIGH },
  friends: { importance: AndroidImportance.DEFAULT },
};

/** Android shows no permission prompt before a channel exists. iOS ignores channels. */
async function createChannels(): Promise<void> {
  await Promise.all([
    ...NOTIFICATION_CATEGORIES.map((category) =>
      Notifications.setNotificationChannelAsync(category, {
        name: i18n.t(`notifications:categories.${category}.title`),
        ...CHANNEL_OPTIONS[category],
      }),
    ),
    // A channel has one sound, and a missed call must not ring.
    Notifications.setNotificationChannelAsync("missedCalls", {
      name: i18n.t("notifications:missedCallsChannel"),
      importance: AndroidImportance.DEFAULT,
    }),
  ]);
}

function parseMessage(
  { request: { content } }: Notifications.Notification,
  isTapped: boolean,
): PushMessage | null {
  const target = notificationTargetSchema.safeParse(content.data).data;
  if (!target) return null;
  return { title: content.title ?? "", body: content.body ?? "", target, isTapped };
}

/**
 * Push through the device's own APNs or FCM token. With no notification handler set, the system
 * shows nothing while the app is open, which leaves that to the app's banner.
 */
export const expoPush: Push = {
  async register({ shouldPrompt } = { shouldPrompt: true }) {
    await createChannels();
    const permission = await (shouldPrompt
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    if (!permission.granted) return null;
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return pushTokenSchema.parse({ platform: type, token: data });
  },

  unregister: () => Notifications.unregisterForNotificationsAsync(),

  onMessage(handler) {
    function handleNotification(notification: Notifications.Notification, isTapped: boolean) {
      const message = parseMessage(notification, isTapped);
      if (message) handler(message);
    }

    function handleTap({ notification }: Notifications.NotificationResponse) {
      // Otherwise the next subscriber would take it for the tap that launched the app.
      Notifications.clearLastNotificationResponse();
      handleNotification(notification, true);
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        handleNotification(notification, false),
      ),
      Notifications.addNotificationResponseReceivedListener(handleTap),
    ];
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) handleTap(launchTap);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
