import { z } from "zod";
import { isLoopbackUrl, parseSettings, requiredTextSchema, tlsUrlSchema } from "@domain/config";

const MIN_SECRET_LENGTH = 32;
const SMTP_URL_MESSAGE = "must be an smtps:// address, or smtp:// with ?requireTLS=true";

function isTlsSmtpUrl(text: string): boolean {
  const url = new URL(text);
  if (url.protocol === "smtps:") return true;
  return (
    url.protocol === "smtp:" &&
    (url.searchParams.get("requireTLS") === "true" || isLoopbackUrl(url))
  );
}

const requiredSchema = z.object({
  SIGN_IN_SECRET: requiredTextSchema.min(
    MIN_SECRET_LENGTH,
    `must have at least ${MIN_SECRET_LENGTH} characters`,
  ),
  SMTP_URL: requiredTextSchema.pipe(
    z.url({ error: SMTP_URL_MESSAGE, abort: true }).refine(isTlsSmtpUrl, SMTP_URL_MESSAGE),
  ),
  MAIL_FROM: requiredTextSchema,
});

const mediaSchema = z.object({
  S3_ENDPOINT: tlsUrlSchema,
  S3_REGION: requiredTextSchema,
  S3_BUCKET: requiredTextSchema,
  S3_ACCESS_KEY_ID: requiredTextSchema,
  S3_SECRET_ACCESS_KEY: requiredTextSchema,
});

const modelSchema = z.object({
  MODEL_BASE_URL: tlsUrlSchema,
  MODEL_API_KEY: requiredTextSchema,
  MODEL_CHAT_NAME: requiredTextSchema,
  MODEL_TRANSCRIPTION_NAME: z.string().optional(),
});

const pushSchema = z.object({
  PUSH_GATEWAY_URL: tlsUrlSchema,
  PUSH_GATEWAY_TOKEN: requiredTextSchema,
});

const turnSchema = z.object({
  TURN_URLS: requiredTextSchema
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(
      z.array(z.string().regex(/^(turns?|stun):\S/, "must be turn:, turns: or stun: addresses")),
    ),
  TURN_SHARED_SECRET: requiredTextSchema,
});

/** Validates every setting of the Functions. An optional service needs all of its settings or none. */
export function parseFunctionsConfig(settings: Record<string, string | undefined>) {
  function parseOptionalService<Schema extends z.ZodObject>(schema: Schema) {
    const isConfigured = Object.keys(schema.shape).some((name) => settings[name]?.trim());
    return isConfigured ? parseSettings(schema, settings) : null;
  }

  return {
    ...parseSettings(requiredSchema, settings),
    media: parseOptionalService(mediaSchema),
    model: parseOptionalService(modelSchema),
    push: parseOptionalService(pushSchema),
    turn: parseOptionalService(turnSchema),
  };
}

export type FunctionsConfig = ReturnType<typeof parseFunctionsConfig>;
