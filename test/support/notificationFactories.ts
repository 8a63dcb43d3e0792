import { Timestamp } from "firebase-admin/firestore";
import { parseDocument } from "@domain/documents";
import { notificationSchema, type StoredNotification } from "@domain/notifications/notification";
import type { Identity } from "@/services/session/identity";
import { firestore } from "../../functions/src/core/firebase";
import type { OutgoingPush, PushSender } from "../../functions/src/notifications/PushSender";
import { savePushToken } from "../../functions/src/notifications/pushTokens";
import { createTestId } from "./factories";

/** An unread like, unless `overrides` say otherwise. Resolves to its id. */
export async function createTestNotification(
  user: Pick<Identity, "userId">,
  actor: Pick<Identity, "userId">,
  overrides: Partial<StoredNotification> = {},
): Promise<string> {
  const { id = createTestId(), createdAt = Date.now(), ...fields } = overrides;
  await firestore.doc(`notifications/${id}`).set({
    userId: user.userId,
    actorId: actor.userId,
    type: "like",
    targetId: createTestId(),
    subject: null,
    isRead: false,
    createdAt: Timestamp.fromMillis(createdAt),
    ...fields,
  });
  return id;
}

export async function listNotifications({ userId }: Identity): Promise<StoredNotification[]> {
  const snapshot = await firestore.collection("notifications").where("userId", "==", userId).get();
  return snapshot.docs.map((document) => parseDocument(notificationSchema, document));
}

export async function createTestPushToken({ userId, deviceId }: Identity): Promise<string> {
  const token = createTestId();
  await savePushToken(userId, deviceId, { platform: "ios", token });
  return token;
}

export async function hasPushToken({ deviceId }: Identity): Promise<boolean> {
  return (await firestore.doc(`pushTokens/${deviceId}`).get()).exists;
}

export function createRecordingPushSender(
  rejectedTokens: string[] = [],
): PushSender & { pushes: OutgoingPush[] } {
  const pushes: OutgoingPush[] = [];
  return {
    pushes,
    async send(batch) {
      pushes.push(...batch);
      return { rejectedTokens };
    },
  };
}
