import { z } from "zod";
import { mediaReferenceSchema } from "../media/mediaReference";
import { audienceSchema, createTextSchema, idSchema, timestampSchema } from "../schemas";
import { DAY_MS } from "../time";

export const MAX_POST_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 10;
export const STORY_LIFETIME_MS = DAY_MS;

export const postTextSchema = createTextSchema(MAX_POST_LENGTH);

/** `posts/{postId}`: a feed post or a story. Its author creates it, edits `text` and deletes it. */
export const postSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  universityId: idSchema,
  text: z.string(),
  media: z.array(mediaReferenceSchema),
  mediaType: z.enum(["photo", "video", "none"]),
  isStory: z.boolean(),
  audience: audienceSchema,
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
  /** The server sets it on a story shortly after creation. Readers use `getStoryExpiry`. */
  expiresAt: timestampSchema.nullable(),
  /** Written only by the server, like the remaining fields. */
  hidden: z.boolean(),
  likeCount: z.int(),
  commentCount: z.int(),
  /** The time up to which `likeCount` is exact. Absent before the first like. */
  likesCountedAt: timestampSchema.default(0),
});
export type Post = z.infer<typeof postSchema>;

/** What the author chooses. */
type PostContent = Pick<Post, "text" | "media" | "isStory" | "audience">;

export function getStoryExpiry(story: Pick<Post, "createdAt">): number {
  return story.createdAt + STORY_LIFETIME_MS;
}

function getMediaType([firstReference]: Post["media"]): Post["mediaType"] {
  if (!firstReference) return "none";
  return firstReference.kind === "video" ? "video" : "photo";
}

/** The fields of a new post, except `createdAt`, which the server assigns. */
export function createPostFields(
  author: { userId: string; universityId: string },
  { text, media, isStory, audience }: PostContent,
) {
  return {
    authorId: author.userId,
    universityId: author.universityId,
    text,
    media,
    mediaType: getMediaType(media),
    isStory,
    audience,
    editedAt: null,
    expiresAt: null,
    hidden: false,
    likeCount: 0,
    commentCount: 0,
  };
}
