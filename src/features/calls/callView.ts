import type { Call, CallKind } from "@domain/calls/call";

/** What the call screen needs before the server has answered. */
export interface CallTarget {
  conversationId: string;
  kind: CallKind;
  /** The title of the group or plan. Null for a direct call. */
  title: string | null;
  /** The other person of a direct call. */
  partnerId: string | null;
  /** Set to answer that call. Without it, a call is started. */
  callId?: string;
}

export interface PeerView {
  userId: string;
  joinId: string;
  isConnected: boolean;
  isMuted: boolean;
  isCameraOn: boolean;
  videoSource: string | null;
}

interface ControlsView {
  isMuted: boolean;
  isSpeakerOn: boolean;
  isFrontCamera: boolean;
  /** Null while the camera is off. */
  selfVideoSource: string | null;
  /** Why the camera could not start or flip. */
  cameraFailureReason: string | null;
}

/** Everything that screens show of this device's call. */
export interface CallView extends ControlsView {
  callState: Call["state"] | null;
  peers: PeerView[];
  /** When media first flowed, by this phone's clock. */
  connectedAt: number | null;
  /** `reason` is a call outcome or a failure reason. */
  end: { reason: string; at: number } | null;
}

type CallPhase = "starting" | "ringing" | "connecting" | "live" | "reconnecting";

export const INITIAL_CALL_VIEW: CallView = {
  callState: null,
  peers: [],
  connectedAt: null,
  end: null,
  isMuted: false,
  isSpeakerOn: false,
  isFrontCamera: true,
  selfVideoSource: null,
  cameraFailureReason: null,
};

/** The phase of a call that has not ended. */
export function getCallPhase(target: CallTarget, view: CallView): CallPhase {
  if (view.callState === null) return target.callId ? "connecting" : "starting";
  if (view.callState === "ringing") return "ringing";
  if (view.peers.some((peer) => peer.isConnected)) return "live";
  return view.connectedAt === null ? "connecting" : "reconnecting";
}
