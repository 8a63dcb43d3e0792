import { z } from "zod";
import { idSchema, timestampSchema } from "../schemas";

/** `accounts/{userId}`: written only by the server, read only by its owner. */
export const accountSchema = z.object({
  id: idSchema,
  universityId: idSchema,
  role: z.enum(["member", "moderator"]),
  status: z.enum(["active", "suspended", "deleted"]),
  /** With `status: "suspended"`, null means a permanent suspension. */
  suspendedUntil: timestampSchema.nullable(),
  suspensionReason: z.string().nullable(),
  tokenBalance: z.int(),
  activeDeviceIds: z.array(idSchema),
  createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

export function isSuspended(account: Account, now: number): boolean {
  return (
    account.status === "suspended" &&
    (account.suspendedUntil === null || account.suspendedUntil > now)
  );
}
