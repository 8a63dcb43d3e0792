import { z } from "zod";
import { displayNameSchema, facultySchema } from "../accounts/user";
import { createLineSchema } from "../schemas";
import { linkFieldSchema } from "./links";

export const MAX_HEADLINE_LENGTH = 80;
export const MAX_LINK_COUNT = 5;

export const profileFormSchema = z.object({
  displayName: displayNameSchema,
  faculty: facultySchema,
  headline: createLineSchema(MAX_HEADLINE_LENGTH),
  links: z
    .array(z.object({ url: linkFieldSchema }))
    .max(MAX_LINK_COUNT)
    .transform((rows) => [...new Set(rows.map((row) => row.url))].filter((url) => url !== "")),
});
export type ProfileFormInput = z.input<typeof profileFormSchema>;
export type ProfileFormOutput = z.output<typeof profileFormSchema>;
