import { countGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";

/** A Firestore document id that is safe to join into a path or a compound id. */
export const idSchema = z.string().regex(/^[\w-]{1,128}$/);

/** Reads a Firestore `Timestamp` of either SDK, or its cached form, as epoch milliseconds. */
export const timestampSchema = z.union([
  z.number(),
  z
    .custom<{ toMillis(): number }>(
      (value) => typeof value === "object" && value !== null && "toMillis" in value,
    )
    .transform((timestamp) => timestamp.toMillis()),
]);

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const audienceSchema = z.enum(["university", "friends"]);
export type Audience = z.infer<typeof audienceSchema>;

/**
 * Rules cannot count graphemes, so they allow this many UTF-16 code units for each one
 * (`isTextWithin` in firestore.rules). The longest emoji sequence has 15.
 */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return (
    text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME && countGraphemes(text) <= maxLength
  );
}

/** Trimmed text of at most `maxLength` graphemes. Issue messages are keys of `common:validation`. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => isWithinLength(text, maxLength), "tooLong");
}

/** Like `createTextSchema`, and refuses line breaks and other control characters. */
export function createLineSchema(maxLength: number) {
  return createTextSchema(maxLength).regex(/^[^\p{Cc}\u2028\u2029]*$/u, "singleLine");
}
