import { FieldValue, GrpcStatus, Timestamp } from "firebase-admin/firestore";
import { z } from "zod";
import { CATEGORIES_BY_TYPE, isStoredType } from "@domain/notifications/notification";
import { DAY_MS } from "@domain/time";
import { listUnmutedUserIds } from "../chats/mutes";
import { firestore } from "../core/firebase";
import { listBlockedEitherWay } from "../core/relationships";
import type { NotificationEvent } from "./NotificationEvent";
import type { PushSender } from "./PushSender";
import { listDeviceTokens } from "./pushTokens";
import { sendPushes } from "./sendPushes";

const NOTIFICATION_RETENTION_MS = 30 * DAY_MS;

const alreadyExistsErrorSchema = z.object({ code: z.literal(GrpcStatus.ALREADY_EXISTS) });

/** Leaves out blocks in both directions and, for an event of a chat, those who muted it. */
export async function filterRecipientIds(
  { type, targetId, actorId }: Pick<NotificationEvent, "type" | "targetId" | "actorId">,
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const isChatEvent = ["messages", "calls"].includes(CATEGORIES_BY_TYPE[type]);
  const [blockedIds, unmutedIds] = await Promise.all([
    listBlockedEitherWay(actorId),
    isChatEvent ? listUnmutedUserIds(targetId, userIds) : userIds,
  ]);
  return unmutedIds.filter((userId) => !blockedIds.has(userId));
}

export function getNotificationId(userId: string, event: Pick<NotificationEvent, "id" | "type">) {
  return `${userId}_${event.type}_${event.id}`;
}

/** Resolves to false when the user already has this event. */
async function storeNotification(event: NotificationEvent, userId: string): Promise<boolean> {
  const { type, targetId, actorId, subject } = event;
  try {
    await firestore.doc(`notifications/${getNotificationId(userId, event)}`).create({
      userId,
      type,
      targetId,
      actorId,
      subject,
      isRead: false,
      createdAt: FieldValue.serverTimestamp(),
      expiresAt: Timestamp.fromMillis(Date.now() + NOTIFICATION_RETENTION_MS),
    });
    return true;
  } catch (error) {
    if (alreadyExistsErrorSchema.safeParse(error).success) return false;
    throw error;
  }
}

/** Resolves to the users for whom the event is new. A deleted account has no user document. */
async function storeNotifications(event: NotificationEvent, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  const [actor, ...users] = await firestore.getAll(
    ...[event.actorId, ...userIds].map((userId) => firestore.doc(`users/${userId}`)),
  );
  if (!actor?.exists) return [];
  const isNew = await Promise.all(
    users.map((user) => user.exists && storeNotification(event, user.id)),
  );
  return userIds.filter((_, index) => isNew[index]);
}

/**
 * Adds `event` to each recipient's notification centre, if its type is kept there, and pushes it.
 * A repeat of a kept event does nothing. Settings switch off only the push.
 */
export async function notifyUsers(sender: PushSender | null, event: NotificationEvent) {
  const allowedIds = await filterRecipientIds(event, event.recipientIds);
  const userIds = isStoredType(event.type)
    ? await storeNotifications(event, allowedIds)
    : allowedIds;
  if (sender) await sendPushes(sender, event, await listDeviceTokens(userIds));
}
