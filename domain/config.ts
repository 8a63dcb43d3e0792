import { z } from "zod";

const TLS_URL_MESSAGE = "must be an https:// address";
const LOOPBACK_HOST_NAMES = ["localhost", "127.0.0.1", "[::1]"];

export function isLoopbackUrl(url: URL): boolean {
  return LOOPBACK_HOST_NAMES.includes(url.hostname);
}

export const requiredTextSchema = z.string({ error: "is required" });

export const tlsUrlSchema = z
  .url({
    error: ({ input }) => (input === undefined ? "is required" : TLS_URL_MESSAGE),
    abort: true,
  })
  .refine((text) => {
    const url = new URL(text);
    return url.protocol === "https:" || (url.protocol === "http:" && isLoopbackUrl(url));
  }, TLS_URL_MESSAGE);

type Settings = Record<string, string | undefined>;

/** Parses `settings`, in which an empty value counts as missing. The error names each bad setting. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  settings: Settings,
): z.output<Schema> {
  const trimmedEntries = Object.entries(settings).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(trimmedEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error(`Invalid configuration: ${problems.join("; ")}`);
}
