import { notificationSchema } from "@domain/notifications/notification";
import { parseDocument } from "@domain/documents";
import { firestore } from "../core/firebase";

export async function markNotificationsRead(userId: string, upTo: number): Promise<void> {
  const snapshot = await firestore
    .collection("notifications")
    .where("userId", "==", userId)
    .where("isRead", "==", false)
    .get();
  const batch = firestore.batch();
  for (const document of snapshot.docs) {
    const { createdAt } = parseDocument(notificationSchema, document);
    if (createdAt <= upTo) batch.update(document.ref, { isRead: true });
  }
  await batch.commit();
}
