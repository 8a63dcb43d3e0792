import { z } from "zod";
import { idSchema, timestampSchema } from "../schemas";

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
