import { z } from "zod";

export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;

/** Yields the handle in lower case and without a leading `@`. */
export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((handle) => handle.replace(/^@/, ""))
  .min(1, "required")
  .regex(/^[a-z0-9_]*$/, "handleCharacters")
  .min(MIN_HANDLE_LENGTH, "handleLength")
  .max(MAX_HANDLE_LENGTH, "handleLength");
