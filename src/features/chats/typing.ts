import { doc, serverTimestamp, setDoc } from "firebase/firestore";
import { z } from "zod";
import { timestampSchema } from "@domain/schemas";
import { SECOND_MS } from "@domain/time";
import { listenToDocument } from "@/services/firebase/listeners";
import type { Session } from "@/services/session/session";

const REPORT_INTERVAL_MS = 4 * SECOND_MS;
const TYPING_TIMEOUT_MS = 6 * SECOND_MS;

const typingSchema = z.object({ typedAt: timestampSchema });

function getTypingReference(session: Session, conversationId: string, userId: string) {
  return doc(session.firestore, "conversations", conversationId, "typing", userId);
}

/** Returns a function to call on every keystroke. It writes at most once in `REPORT_INTERVAL_MS`. */
export function createTypingReporter(session: Session, conversationId: string): () => void {
  let lastReportTime = -Infinity;
  let isWriting = false;
  return () => {
    const isDue = performance.now() - lastReportTime >= REPORT_INTERVAL_MS;
    if (!isDue || isWriting || !session.network.getState().isOnline) return;
    lastReportTime = performance.now();
    isWriting = true;
    const reference = getTypingReference(session, conversationId, session.userId);
    // A refusal is not shown: sending the message reports the same cause.
    void Promise.allSettled([setDoc(reference, { typedAt: serverTimestamp() })]).then(() => {
      isWriting = false;
    });
  };
}

/**
 * Calls `onChange` with the server time of each report by `userId`, and with null when they pause.
 * Only a change counts as typing, so no phone's clock is compared with the server's.
 */
export function listenToTyping(
  session: Session,
  conversationId: string,
  userId: string,
  onChange: (typedAt: number | null) => void,
): () => void {
  let lastTypedAt: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const reference = getTypingReference(session, conversationId, userId);
  const unsubscribe = listenToDocument(reference, typingSchema, {
    onValue(typing) {
      const typedAt = typing?.typedAt ?? 0;
      const isNewReport = lastTypedAt !== undefined && typedAt > lastTypedAt;
      lastTypedAt = typedAt;
      if (!isNewReport) return;
      onChange(typedAt);
      clearTimeout(timer);
      timer = setTimeout(() => onChange(null), TYPING_TIMEOUT_MS);
    },
    onFailure: () => onChange(null),
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
