import { applyTimeouts } from "@domain/calls/transitions";
import { calls, listActiveCalls, updateCall } from "./callDocuments";

/** Ends the calls whose phones are no longer there to do so. */
export async function closeTimedOutCalls(universityId: string, now: number): Promise<void> {
  const activeCalls = await listActiveCalls(calls.where("universityId", "==", universityId));
  const timedOutCalls = activeCalls.filter((call) => applyTimeouts(call, now) !== call);
  await Promise.all(timedOutCalls.map((call) => updateCall(call.id, now)));
}
