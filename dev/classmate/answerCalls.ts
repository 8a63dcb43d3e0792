import { enterCall } from "@/features/calls/activeCall";
import { listenToRingingCalls } from "@/features/calls/callDocuments";
import type { Session } from "@/services/session/session";
import { createFakeCallMedia } from "../../test/fakes/callMedia";

const ANSWER_DELAY_MS = 3000;

/** Answers each of the session's incoming calls after a few rings. */
export function answerCalls(session: Session): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = listenToRingingCalls(session, ([call]) => {
    clearTimeout(timer);
    if (!call) return;
    const { id: callId, conversationId, kind, title } = call;
    const target = { callId, conversationId, kind, title, partnerId: null };
    timer = setTimeout(() => enterCall(session, createFakeCallMedia(), target), ANSWER_DELAY_MS);
  });
  session.onClose(unsubscribe);
}
