import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { markNotificationsReadContract } from "@domain/notifications/callables";
import { useSession } from "@/hooks/contexts";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { getRemoteNotifications } from "./notificationStore";

/** Marks the notifications on screen as read, and returns those that were unread during this visit. */
export function useNewNotificationIds(): string[] {
  const session = useSession();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const { value: notifications = [] } = useRemoteValue(getRemoteNotifications(session));
  const unreadNotifications = notifications.filter(({ isRead }) => !isRead);
  const latestUnreadAt = unreadNotifications[0]?.createdAt;

  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = unreadNotifications.map(({ id }) => id).filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  useEffect(() => {
    if (latestUnreadAt === undefined || !isFocused || !isAppActive || !isOnline) return;
    // After a failure they stay unread, and the next visit tries again.
    session.call(markNotificationsReadContract, { upTo: latestUnreadAt }).catch(() => {});
  }, [session, latestUnreadAt, isFocused, isAppActive, isOnline]);

  return newIds;
}
