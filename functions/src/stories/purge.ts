import { deleteMatchingDocuments } from "../core/deleteMatchingDocuments";
import { firestore } from "../core/firebase";

/** Removes the user's views of other people's stories. The user's own stories go with their posts. */
export async function purgeStoriesData(userId: string): Promise<void> {
  await deleteMatchingDocuments(firestore.collectionGroup("views").where("userId", "==", userId));
}
