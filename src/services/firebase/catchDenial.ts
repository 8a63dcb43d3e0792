import { getFailureReason } from "./failureReason";

/** Resolves to null when the rules deny `request`, which they also do for a missing document. */
export async function catchDenial<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (getFailureReason(error) === "forbidden") return null;
    throw error;
  }
}
