import type { Firestore } from "firebase/firestore";
import { getFailureReason } from "@/services/firebase/failureReason";
import { connectAs } from "./clients";
import type { TestUser } from "./factories";

/** Sends one request as each of `requesters`, and returns the names of those that the rules allow. */
export async function listAllowedRequesters(
  requesters: Record<string, TestUser | null>,
  sendRequest: (database: Firestore, requester: TestUser | null) => Promise<unknown>,
): Promise<string[]> {
  const allowedNames: string[] = [];
  for (const [name, requester] of Object.entries(requesters)) {
    try {
      await sendRequest(connectAs(requester), requester);
      allowedNames.push(name);
    } catch (error) {
      if (getFailureReason(error) !== "forbidden") throw error;
    }
  }
  return allowedNames;
}
