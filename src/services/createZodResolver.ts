import { toNestErrors } from "@hookform/resolvers";
import type { FieldValues, Resolver } from "react-hook-form";
import type { z } from "zod";

/**
 * Validates a form with `schema`. Metro resolves `@hookform/resolvers/zod` to CommonJS, which would
 * put a second copy of react-hook-form in the bundle.
 */
export function createZodResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    // Reversed, so that the first issue of each field is the one that remains.
    const errors = [...result.error.issues]
      .reverse()
      .map(({ path, code, message }) => [path.join("."), { type: code, message }]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}
