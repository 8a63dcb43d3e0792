import { z } from "zod";
import { MINUTE_MS } from "../time";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_WRONG_CODE_COUNT = 5;
export const LOCK_DURATION_MS = 15 * MINUTE_MS;

const MAX_EMAIL_LENGTH = 254;

/** Yields the canonical address: trimmed, in lower case and without a `+tag`. */
export const emailSchema = z
  .string()
  .trim()
  .min(1, "required")
  .max(MAX_EMAIL_LENGTH, "invalidEmail")
  .toLowerCase()
  .overwrite((email) => email.replace(/\+[^@]*@/, "@"))
  .pipe(z.email("invalidEmail"));

export function getEmailDomain(email: string): string {
  return email.slice(email.indexOf("@") + 1);
}

/** The first digits of typed or pasted text, such as `123 456`. */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, "").slice(0, CODE_LENGTH);
}

export const codeSchema = z
  .string()
  .max(CODE_LENGTH * 3)
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .length(CODE_LENGTH)
  .regex(/^\d+$/);
