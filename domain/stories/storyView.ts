import { z } from "zod";
import { idSchema, timestampSchema } from "../schemas";

/** `posts/{storyId}/views/{userId}`: the viewer creates it once, and the story's author lists them. */
export const storyViewSchema = z.object({
  userId: idSchema,
  storyId: idSchema,
  createdAt: timestampSchema,
});
export type StoryView = z.infer<typeof storyViewSchema>;
