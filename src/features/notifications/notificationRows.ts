import type { StoredNotification } from "@domain/notifications/notification";

export type NotificationRow =
  | { kind: "section"; id: "new" | "earlier" }
  | {
      kind: "notification";
      id: string;
      notification: StoredNotification;
      /** How many earlier likes of the same post this row also stands for. */
      otherLikeCount: number;
      isNew: boolean;
    };

function createSection(notifications: StoredNotification[], isNew: boolean): NotificationRow[] {
  if (notifications.length === 0) return [];
  const rows = notifications.flatMap((notification): NotificationRow[] => {
    const group =
      notification.type === "like"
        ? notifications.filter(
            ({ type, targetId }) => type === "like" && targetId === notification.targetId,
          )
        : [notification];
    if (group[0] !== notification) return [];
    const otherLikeCount = group.length - 1;
    return [{ kind: "notification", id: notification.id, notification, otherLikeCount, isNew }];
  });
  return [{ kind: "section", id: isNew ? "new" : "earlier" }, ...rows];
}

/** Splits `notifications`, newest first, into two sections, with one row for the likes of a post. */
export function createNotificationRows(
  notifications: StoredNotification[],
  newIds: string[],
): NotificationRow[] {
  const isNew = ({ id }: StoredNotification) => newIds.includes(id);
  return [
    ...createSection(notifications.filter(isNew), true),
    ...createSection(
      notifications.filter((notification) => !isNew(notification)),
      false,
    ),
  ];
}
