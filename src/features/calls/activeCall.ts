import { createStore, type StoreApi } from "zustand/vanilla";
import type { Call } from "@domain/calls/call";
import {
  answerCallContract,
  declineCallContract,
  leaveCallContract,
  startCallContract,
  type Admission,
} from "@domain/calls/callables";
import type { CallMedia, CallTransport } from "@/services/calls/CallTransport";
import { getFailureReason } from "@/services/firebase/failureReason";
import { defineSessionSingleton, type Session } from "@/services/session/session";
import { createCallControls, type CallControls } from "./callControls";
import { listenToCall, watchRingDeadline } from "./callDocuments";
import { INITIAL_CALL_VIEW, type CallTarget, type CallView } from "./callView";
import { startHeartbeat, watchConnectTimeout } from "./callWatchers";
import { createPeerMesh } from "./peerMesh";

type MediaOpener = Pick<CallTransport, "openMedia">;

/** This device's part in one call. It outlives the call screen, which can be minimised. */
export interface ActiveCall {
  target: CallTarget;
  /** `controls` is null until the microphone is open, and again after the end. */
  store: StoreApi<CallView & { controls: CallControls | null }>;
  hangUp(): void;
}

function createActiveCall(session: Session, transport: MediaOpener, target: CallTarget) {
  const store: ActiveCall["store"] = createStore(() => ({ ...INITIAL_CALL_VIEW, controls: null }));
  const cleanups: (() => void)[] = [];
  const hasEnded = () => store.getState().end !== null;

  /** Runs `cleanup` at the end of the call, or at once if it has ended. */
  function addCleanup(cleanup: () => void): void {
    if (hasEnded()) cleanup();
    else cleanups.push(cleanup);
  }

  function endLocally(reason: string): void {
    if (hasEnded()) return;
    for (const cleanup of cleanups.splice(0).reverse()) cleanup();
    store.setState({ end: { reason, at: Date.now() }, controls: null, selfVideoSource: null });
  }

  function followCall(media: CallMedia, admission: Admission): void {
    const mesh = createPeerMesh(session, media, admission, store);
    let cancelDeadline: (() => void) | undefined;

    function handleCall(call: Call | null): void {
      cancelDeadline?.();
      if (call?.conversationId !== target.conversationId) return endLocally("connectionLost");
      store.setState({ callState: call.state });
      if (call.outcome) return endLocally(call.outcome);
      if (!call.participants.some(({ joinId }) => joinId === admission.joinId)) {
        return endLocally("completed");
      }
      const isRinging = call.state === "ringing";
      media.setRingbackOn(isRinging);
      if (isRinging) cancelDeadline = watchRingDeadline(session, call);
      mesh.syncParticipants(call);
    }

    addCleanup(mesh.close);
    addCleanup(() => cancelDeadline?.());
    addCleanup(listenToCall(session, admission.callId, handleCall));
    addCleanup(startHeartbeat(session, admission.callId, endLocally));
    addCleanup(watchConnectTimeout(store, () => endLocally("connectionLost")));
  }

  /** If the request is lost, the heartbeat timeout or the ring deadline has the same effect. */
  function leaveOnServer({ callId, joinId }: Admission): void {
    const { callState } = store.getState();
    if (callState === "ended" || callState === "missed") return;
    session.call(leaveCallContract, { callId, joinId }).catch(() => {});
  }

  async function joinCall(): Promise<void> {
    const { callId, conversationId, kind } = target;
    const media = await transport.openMedia(kind);
    addCleanup(media.close);
    if (hasEnded()) return;
    const controls = createCallControls(media, store);
    store.setState({ controls, isSpeakerOn: kind === "video" });
    if (kind === "video") {
      await controls.toggleCamera();
      if (hasEnded()) return;
    }
    const admission = await (callId
      ? session.call(answerCallContract, { callId })
      : session.call(startCallContract, { conversationId, kind }));
    addCleanup(() => leaveOnServer(admission));
    if (!hasEnded()) followCall(media, admission);
  }

  function hangUp(): void {
    const { callId } = target;
    const isAnswerPending = !hasEnded() && callId && store.getState().callState === null;
    if (isAnswerPending) session.call(declineCallContract, { callId }).catch(() => {});
    endLocally("completed");
  }

  joinCall().catch((error: unknown) => endLocally(getFailureReason(error)));
  return { target, store, hangUp };
}

/** The session's latest call. It stays after its end, until another replaces it. */
export const getActiveCallStore = defineSessionSingleton((session) => {
  const store = createStore<{ activeCall: ActiveCall | null; isScreenOpen: boolean }>(() => ({
    activeCall: null,
    isScreenOpen: false,
  }));
  session.onClose(() => store.getState().activeCall?.hangUp());
  return store;
});

/** Starts or answers a call. While one is in progress, it changes nothing and returns that one. */
export function enterCall(
  session: Session,
  transport: MediaOpener,
  target: CallTarget,
): ActiveCall {
  const store = getActiveCallStore(session);
  const current = store.getState().activeCall;
  if (current && !current.store.getState().end) return current;
  const activeCall = createActiveCall(session, transport, target);
  store.setState({ activeCall });
  return activeCall;
}
