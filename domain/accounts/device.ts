import { z } from "zod";
import { createLineSchema, idSchema, timestampSchema } from "../schemas";

export const MAX_DEVICE_COUNT = 5;
const MAX_DEVICE_NAME_LENGTH = 60;

export const deviceNameSchema = createLineSchema(MAX_DEVICE_NAME_LENGTH).min(1);

/** A 32-byte Curve25519 public key in base64. */
export const publicKeySchema = z.string().regex(/^[A-Za-z0-9+/]{43}=$/);

/** `devices/{deviceId}`: written only by the server, read only by its owner. */
export const deviceSchema = z.object({
  id: idSchema,
  userId: idSchema,
  publicKey: publicKeySchema,
  name: z.string(),
  linkedAt: timestampSchema,
  lastSeen: timestampSchema,
  revoked: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;
