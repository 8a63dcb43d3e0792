import { z } from "zod";
import { mediaReferenceSchema } from "../media/mediaReference";
import { audienceSchema, createLineSchema, idSchema } from "../schemas";

export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_FACULTY_LENGTH = 60;

export const displayNameSchema = createLineSchema(MAX_DISPLAY_NAME_LENGTH).min(1, "required");
export const facultySchema = createLineSchema(MAX_FACULTY_LENGTH);

export const languageSchema = z.enum(["en", "es", "fr"]);
export type Language = z.infer<typeof languageSchema>;

/** `users/{userId}`: what every classmate may see. The server writes `universityId` and `handle`. */
export const userSchema = z.object({
  id: idSchema,
  universityId: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatar: mediaReferenceSchema.nullable(),
  profileVisibility: z.enum(["university", "friends", "private"]),
  messagePolicy: z.enum(["everyone", "friends"]),
  defaultAudience: audienceSchema,
  language: languageSchema,
});
export type User = z.infer<typeof userSchema>;

/** `profiles/{userId}`: readable according to the user's `profileVisibility`. */
export const profileSchema = z.object({
  id: idSchema,
  faculty: z.string(),
  headline: z.string(),
  links: z.array(z.string()),
  cover: mediaReferenceSchema.nullable(),
  /** Written only by the server. */
  tokenBalance: z.int(),
  /** Written only by the server. */
  friendCount: z.int(),
});
export type Profile = z.infer<typeof profileSchema>;
