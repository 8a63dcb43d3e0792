import { z } from "zod";
import { createTextSchema, idSchema, timestampSchema } from "../schemas";

export const MAX_COMMENT_LENGTH = 500;

export const commentTextSchema = createTextSchema(MAX_COMMENT_LENGTH).min(1, "required");

/** `posts/{postId}/comments/{commentId}`. Only the server changes `hidden`. */
export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  authorId: idSchema,
  universityId: idSchema,
  text: z.string(),
  hidden: z.boolean(),
  createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;

/** The fields of a new comment, except `createdAt`, which the server assigns. */
export function createCommentFields(
  author: { userId: string; universityId: string },
  postId: string,
  text: string,
) {
  return {
    postId,
    authorId: author.userId,
    universityId: author.universityId,
    text,
    hidden: false,
  };
}
