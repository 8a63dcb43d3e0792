import type { z } from "zod";

/** The part of a document snapshot that the client SDK and the Admin SDK share. */
interface Snapshot {
  id: string;
  data(): object | undefined;
}

/** Parses an existing document, with its id as the `id` field. */
export function parseDocument<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: Snapshot,
): z.output<Schema> {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Like `parseDocument`, and returns null when the document does not exist. */
export function parseOptionalDocument<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: Snapshot,
): z.output<Schema> | null {
  const data = snapshot.data();
  return data ? schema.parse({ ...data, id: snapshot.id }) : null;
}
