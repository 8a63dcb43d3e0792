import { z } from "zod";
import { defineCallable } from "../callable";
import { idSchema } from "../schemas";

/** Lets the author of a post delete another user's comment on it. */
export const removeCommentContract = defineCallable({
  name: "removeComment",
  input: z.object({ postId: idSchema, commentId: idSchema }),
  output: z.null(),
});
