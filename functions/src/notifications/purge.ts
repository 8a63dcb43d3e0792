import { deleteMatchingDocuments } from "../core/deleteMatchingDocuments";
import { firestore } from "../core/firebase";
import { deletePushTokens } from "./pushTokens";

const notifications = firestore.collection("notifications");

/** Stops pushes, and takes the user out of other people's notification centres. */
export async function withdrawNotificationsData(userId: string): Promise<void> {
  await Promise.all([
    deletePushTokens("userId", userId),
    deleteMatchingDocuments(notifications.where("actorId", "==", userId)),
  ]);
}

export async function purgeNotificationsData(userId: string): Promise<void> {
  await Promise.all([
    withdrawNotificationsData(userId),
    deleteMatchingDocuments(notifications.where("userId", "==", userId)),
    firestore.doc(`notificationSettings/${userId}`).delete(),
  ]);
}
