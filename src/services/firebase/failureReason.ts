import { z } from "zod";
import { Failure, type CommonFailureReason } from "@domain/failure";

const refusalSchema = z.object({ details: z.object({ reason: z.string() }) });
const codedErrorSchema = z.object({ code: z.string() });

const REASONS_BY_CODE: Record<string, CommonFailureReason> = {
  "permission-denied": "forbidden",
  "not-found": "notFound",
  "resource-exhausted": "rateLimited",
  unauthenticated: "signedOut",
  unavailable: "offline",
  "auth/network-request-failed": "offline",
  "functions/deadline-exceeded": "offline",
  // The SDK gives one code to an unreachable server and to a crash in the Function.
  "functions/internal": "offline",
};

/** The `reason` of a `Failure` or of a callable's refusal, or the nearest common reason. */
export function getFailureReason(error: unknown): string {
  if (error instanceof Failure) return error.reason;
  const refusal = refusalSchema.safeParse(error);
  if (refusal.success) return refusal.data.details.reason;
  const code = codedErrorSchema.safeParse(error).data?.code;
  return (code && REASONS_BY_CODE[code]) || "unknown";
}
