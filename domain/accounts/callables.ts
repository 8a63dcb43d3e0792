import { z } from "zod";
import { defineCallable } from "../callable";
import { handleSchema } from "./handle";
import { displayNameSchema, facultySchema, languageSchema } from "./user";

export const checkHandleContract = defineCallable({
  name: "checkHandle",
  input: z.object({ handle: handleSchema }),
  output: z.object({ isAvailable: z.boolean() }),
});

export const onboardingDetailsSchema = z.object({
  displayName: displayNameSchema,
  handle: handleSchema,
  faculty: facultySchema,
});
export type OnboardingDetails = z.infer<typeof onboardingDetailsSchema>;

/** Creates the caller's user and profile, unless they exist. Refusal: `handleTaken`. */
export const claimHandleContract = defineCallable({
  name: "claimHandle",
  input: onboardingDetailsSchema.extend({ language: languageSchema }),
  output: z.null(),
});

export const deleteAccountContract = defineCallable({
  name: "deleteAccount",
  input: z.object({ isConfirmed: z.literal(true) }),
  output: z.null(),
});
