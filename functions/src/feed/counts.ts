import type { Timestamp } from "firebase-admin/firestore";
import { firestore } from "../core/firebase";

const COUNTERS = {
  likes: { collectionId: "likes", countField: "likeCount", timeField: "likesCountedAt" },
  // A hidden comment has no entry, so it is not counted.
  comments: {
    collectionId: "commentEntries",
    countField: "commentCount",
    timeField: "commentsCountedAt",
  },
};

/**
 * Stores a fresh count on the post unless a later one is already there. Counting, unlike
 * incrementing, stays exact when triggers repeat or overtake each other, and it locks no like.
 */
export async function updatePostCount(postId: string, name: keyof typeof COUNTERS): Promise<void> {
  const { collectionId, countField, timeField } = COUNTERS[name];
  const reference = firestore.doc(`posts/${postId}`);
  const result = await reference.collection(collectionId).count().get();
  await firestore.runTransaction(async (transaction) => {
    const post = await transaction.get(reference);
    const countedAt: Timestamp | undefined = post.get(timeField);
    if (!post.exists || (countedAt && countedAt >= result.readTime)) return;
    transaction.update(reference, {
      [countField]: result.data().count,
      [timeField]: result.readTime,
    });
  });
}
