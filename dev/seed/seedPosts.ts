import { MINUTE_MS } from "@domain/time";
import { updatePostCount } from "../../functions/src/feed/counts";
import {
  createTestComment,
  createTestLike,
  createTestPost,
  createTestSave,
} from "../../test/support/feedFactories";
import { SEED_POSTS, type SeedPost } from "./postContent";
import { uploadSeedPicture, uploadSeedVideo } from "./seedMedia";
import { getSeededIdentity } from "./students";

const SAVED_POST_IDS = ["post-zara-study", "post-sofia-quad", "post-liwei-noodles"];

async function writeSeedPost(post: SeedPost, now: number): Promise<void> {
  const { id, text, pictures = [], video, likedBy, comments = [] } = post;
  const [, handle = ""] = id.split("-");
  const createdAt = now - post.ageMinutes * MINUTE_MS;
  const media = await Promise.all(
    video
      ? [uploadSeedVideo(handle, video)]
      : pictures.map((name) => uploadSeedPicture(handle, name)),
  );
  const audience = post.isFriendsOnly ? "friends" : "university";
  await createTestPost(getSeededIdentity(handle), { id, text, media, audience, createdAt });

  const likerIds = likedBy?.split(" ") ?? [];
  await Promise.all([
    ...likerIds.map((userId) => createTestLike({ userId }, id, createdAt + MINUTE_MS)),
    ...comments.map(([commenterId, commentText], index) =>
      createTestComment(getSeededIdentity(commenterId), id, {
        id: `${id}-comment-${index + 1}`,
        text: commentText,
        createdAt: createdAt + (index + 1) * 2 * MINUTE_MS,
      }),
    ),
  ]);
  // The emulator runs triggers one at a time, so they would reach the same counts much later.
  if (likerIds.length > 0) await updatePostCount(id, "likes");
  if (comments.length > 0) await updatePostCount(id, "comments");
}

export async function seedPosts(now: number): Promise<void> {
  await Promise.all(SEED_POSTS.map((post) => writeSeedPost(post, now)));
  for (const postId of SAVED_POST_IDS) await createTestSave({ userId: "maya" }, postId);
}
