import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";

const ERROR_CODES: Record<string, FunctionsErrorCode> = {
  invalidInput: "invalid-argument",
  signedOut: "unauthenticated",
  forbidden: "permission-denied",
  suspended: "permission-denied",
  notFound: "not-found",
  rateLimited: "resource-exhausted",
  unavailable: "unavailable",
};

/**
 * The error that a callable throws to refuse a request. The app reads `reason` with
 * `getFailureReason`; `message` is for developers.
 */
export function createRefusal(reason: string, message: string, details: object = {}): HttpsError {
  return new HttpsError(ERROR_CODES[reason] ?? "failed-precondition", message, {
    ...details,
    reason,
  });
}
