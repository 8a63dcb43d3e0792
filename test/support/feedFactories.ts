import { Timestamp } from "firebase-admin/firestore";
import { createCommentFields, type Comment } from "@domain/feed/comment";
import { createPostFields, type Post } from "@domain/feed/post";
import type { Identity } from "@/services/session/identity";
import { firestore } from "../../functions/src/core/firebase";
import { syncEntries } from "../../functions/src/entries/syncEntries";
import { commentEntryKind, postEntryKind } from "../../functions/src/feed/entryKinds";
import { createTestId } from "./factories";

type Author = Pick<Identity, "userId" | "universityId">;
type PostOptions = Partial<
  Pick<Post, "id" | "text" | "media" | "isStory" | "audience" | "hidden" | "createdAt">
>;

/** Writes a post or story and its entries, without waiting for a trigger. */
export async function createTestPost(author: Author, options: PostOptions = {}): Promise<Post> {
  const { id = createTestId(), hidden = false, createdAt = Date.now(), ...content } = options;
  const fields = createPostFields(author, {
    text: "Library is packed today",
    media: [],
    isStory: false,
    audience: "university",
    ...content,
  });
  const reference = firestore.doc(`posts/${id}`);
  await reference.set({ ...fields, hidden, createdAt: Timestamp.fromMillis(createdAt) });
  await syncEntries(postEntryKind, reference);
  return { ...fields, id, hidden, createdAt, likesCountedAt: 0 };
}

type CommentOptions = Partial<Pick<Comment, "id" | "text" | "hidden" | "createdAt">>;

/** Writes a comment and its entry. The post's `commentCount` follows by trigger. */
export async function createTestComment(
  author: Author,
  postId: string,
  options: CommentOptions = {},
): Promise<Comment> {
  const { id = createTestId(), text = "Same here", hidden = false } = options;
  const createdAt = options.createdAt ?? Date.now();
  const fields = { ...createCommentFields(author, postId, text), hidden };
  const reference = firestore.doc(`posts/${postId}/comments/${id}`);
  await reference.set({ ...fields, createdAt: Timestamp.fromMillis(createdAt) });
  await syncEntries(commentEntryKind, reference);
  return { ...fields, id, createdAt };
}

/** The post's `likeCount` follows by trigger. */
export async function createTestLike(
  { userId }: Pick<Identity, "userId">,
  postId: string,
  createdAt = Date.now(),
): Promise<void> {
  await firestore
    .doc(`posts/${postId}/likes/${userId}`)
    .set({ userId, createdAt: Timestamp.fromMillis(createdAt) });
}

export async function createTestSave(
  { userId }: Pick<Identity, "userId">,
  postId: string,
): Promise<void> {
  await firestore
    .doc(`accounts/${userId}/savedPosts/${postId}`)
    .set({ targetId: postId, sortAt: Timestamp.now() });
}
