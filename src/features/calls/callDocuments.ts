import { collection, doc, query, where } from "firebase/firestore";
import { callSchema, RING_TIMEOUT_MS, type Call } from "@domain/calls/call";
import { refreshCallContract } from "@domain/calls/callables";
import { listenToDocument, listenToQuery } from "@/services/firebase/listeners";
import type { Session } from "@/services/session/session";

// Calls are never cached: a stale one would ring, or offer to join a call that is over.

type CallsListener = (calls: Call[]) => void;

/** `onCall` gets null when the call is missing or can no longer be read. */
export function listenToCall(
  { firestore }: Session,
  callId: string,
  onCall: (call: Call | null) => void,
): () => void {
  return listenToDocument(doc(firestore, "calls", callId), callSchema, {
    onValue: onCall,
    onFailure: () => onCall(null),
  });
}

export function listenToRingingCalls({ firestore, userId }: Session, onCalls: CallsListener) {
  const ringingCalls = query(
    collection(firestore, "calls"),
    where("ringingIds", "array-contains", userId),
  );
  return listenToQuery(ringingCalls, callSchema, {
    onValue: onCalls,
    onFailure: () => onCalls([]),
  });
}

export function listenToLiveCalls(
  { firestore, userId }: Session,
  conversationId: string,
  onCalls: CallsListener,
) {
  const liveCalls = query(
    collection(firestore, "calls"),
    where("memberIds", "array-contains", userId),
    where("conversationId", "==", conversationId),
    where("state", "==", "live"),
  );
  return listenToQuery(liveCalls, callSchema, { onValue: onCalls, onFailure: () => onCalls([]) });
}

/**
 * Has the server apply the ring deadline when it passes, and then calls `onPassed`, also when the
 * server is unreachable. The server's clock decides: a phone that is ahead waits for the remainder.
 * Returns the function that cancels it.
 */
export function watchRingDeadline(
  session: Session,
  { id: callId, ringDeadline }: Pick<Call, "id" | "ringDeadline">,
  onPassed?: () => void,
): () => void {
  let isCancelled = false;
  let timer = setTimeout(
    checkDeadline,
    Math.min(Math.max(0, ringDeadline - Date.now()), RING_TIMEOUT_MS),
  );

  async function checkDeadline(): Promise<void> {
    const { ringRemainingMs } = await session
      .call(refreshCallContract, { callId })
      .catch(() => ({ ringRemainingMs: 0 }));
    if (isCancelled) return;
    if (ringRemainingMs > 0) timer = setTimeout(checkDeadline, ringRemainingMs);
    else onPassed?.();
  }

  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}
