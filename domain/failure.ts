/** Failure reasons that any operation can have. Features add their own, such as `planFull`. */
export const COMMON_FAILURE_REASONS = [
  "offline",
  "rateLimited",
  "suspended",
  "invalidInput",
  "signedOut",
  "notFound",
  "forbidden",
  "friendsOnly",
  "unavailable",
  "unknown",
] as const;

export type CommonFailureReason = (typeof COMMON_FAILURE_REASONS)[number];

/** An error with a machine-readable `reason`, which screens word in the user's language. */
export class Failure extends Error {
  constructor(
    readonly reason: string,
    message: string,
  ) {
    super(message);
    this.name = "Failure";
  }
}
