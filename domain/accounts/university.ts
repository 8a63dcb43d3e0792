import { z } from "zod";
import { coordinatesSchema, idSchema } from "../schemas";

/** `universities/{universityId}`: written only by the operator's commands. */
export const universitySchema = z.object({
  id: idSchema,
  name: z.string(),
  emailDomains: z.array(z.string()),
  campusCenter: coordinatesSchema,
  timeZone: z.string(),
});
export type University = z.infer<typeof universitySchema>;
