import { Timestamp } from "firebase-admin/firestore";
import { firestore } from "../../functions/src/core/firebase";
import { createTestPost } from "./feedFactories";

export const createTestStory: typeof createTestPost = (author, options) =>
  createTestPost(author, { text: "Noodles at one", ...options, isStory: true });

export async function createTestStoryView(
  { userId }: { userId: string },
  storyId: string,
  createdAt = Date.now(),
): Promise<void> {
  await firestore
    .doc(`posts/${storyId}/views/${userId}`)
    .set({ userId, storyId, createdAt: Timestamp.fromMillis(createdAt) });
}
