import { Timestamp } from "firebase-admin/firestore";
import { STORY_LIFETIME_MS } from "@domain/feed/post";
import { deleteMatchingDocuments } from "../core/deleteMatchingDocuments";
import { firestore } from "../core/firebase";

/** Deletes the story documents. The trigger on posts then removes their entries, views and media. */
export async function removeExpiredStories(universityId: string, now: number): Promise<void> {
  const expiredStories = firestore
    .collection("posts")
    .where("universityId", "==", universityId)
    .where("isStory", "==", true)
    .where("createdAt", "<=", Timestamp.fromMillis(now - STORY_LIFETIME_MS));
  await deleteMatchingDocuments(expiredStories);
}
