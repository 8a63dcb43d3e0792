import { collection, doc, limit, orderBy, query, setDoc, where } from "firebase/firestore";
import { MAX_LISTED_NOTIFICATION_COUNT } from "@domain/notifications/callables";
import {
  notificationSchema,
  notificationSettingsSchema,
  type NotificationCategory,
} from "@domain/notifications/notification";
import { requireNetwork } from "@/services/session/requireNetwork";
import { createRemoteDocument, createRemoteQuery } from "@/services/session/remoteValue";
import { defineSessionSingleton, type Session } from "@/services/session/session";

function createOwnNotificationsQuery({ firestore, userId }: Session) {
  return query(
    collection(firestore, "notifications"),
    where("userId", "==", userId),
    limit(MAX_LISTED_NOTIFICATION_COUNT),
  );
}

function getSettingsReference({ firestore, userId }: Session) {
  return doc(firestore, "notificationSettings", userId);
}

/** The latest notifications, newest first. */
export const getRemoteNotifications = defineSessionSingleton((session) =>
  createRemoteQuery(
    session,
    "notifications",
    query(createOwnNotificationsQuery(session), orderBy("createdAt", "desc")),
    notificationSchema,
  ),
);

/** A query of its own, so that the bell does not read the whole list at every launch. */
export const getRemoteUnreadNotifications = defineSessionSingleton((session) =>
  createRemoteQuery(
    session,
    "unreadNotifications",
    query(createOwnNotificationsQuery(session), where("isRead", "==", false)),
    notificationSchema,
  ),
);

/** The value is null until the user has changed a setting. */
export const getRemoteNotificationSettings = defineSessionSingleton((session) =>
  createRemoteDocument(session, getSettingsReference(session), notificationSettingsSchema),
);

/** Refuses offline, since Firestore would lose the write if the app closed. */
export async function saveNotificationSetting(
  session: Session,
  category: NotificationCategory,
  isEnabled: boolean,
): Promise<void> {
  requireNetwork(session);
  await setDoc(getSettingsReference(session), { [category]: isEnabled }, { merge: true });
}
