import type { NegotiationSignal } from "@domain/calls/signal";
import type { PeerLink, PeerOptions } from "./CallTransport";

/** A `disconnected` path often recovers by itself. A restart is tried, and repeated, after this. */
const ICE_RESTART_DELAY_MS = 4000;

export interface LocalTracks {
  audio: MediaStreamTrack;
  video: MediaStreamTrack | null;
}

interface NegotiationOptions extends Omit<PeerOptions, "iceServers" | "onVideoSource"> {
  /** Read again by `updateTracks`. */
  localTracks: LocalTracks;
  onVideoTrack(track: MediaStreamTrack): void;
}

export interface Negotiation extends PeerLink {
  /** Sends the current `localTracks`. */
  updateTracks(): void;
}

/**
 * Connects `connection` to another peer, using only the standard WebRTC API. Audio and video are
 * both negotiated from the start, so turning a camera on needs no new offer.
 */
export function startNegotiation(
  connection: RTCPeerConnection,
  { isOfferer, localTracks, sendSignal, onConnectionChange, onVideoTrack }: NegotiationOptions,
): Negotiation {
  let lastOperation = Promise.resolve();
  let isRestartPending = false;
  let isClosed = false;
  let restartTimer: ReturnType<typeof setInterval> | undefined;

  /** Runs operations one at a time. One that fails, such as a stale candidate, stops no other. */
  function enqueueOperation(runOperation: () => Promise<void>): void {
    lastOperation = lastOperation
      .then(() => (isClosed ? undefined : runOperation()))
      .catch((error: unknown) => {
        if (!isClosed) console.warn("WebRTC negotiation step failed", error);
      });
  }

  async function attachTracks(): Promise<void> {
    for (const transceiver of connection.getTransceivers()) {
      const isAudio = transceiver.receiver.track.kind === "audio";
      transceiver.direction = "sendrecv";
      await transceiver.sender.replaceTrack(isAudio ? localTracks.audio : localTracks.video);
    }
  }

  async function sendDescription(type: "offer" | "answer", { sdp = "" }: { sdp?: string }) {
    // Sent first, so that it precedes the candidates that setLocalDescription starts to gather.
    sendSignal({ type, sdp });
    await connection.setLocalDescription({ type, sdp });
  }

  async function restartIce(): Promise<void> {
    if (!isOfferer) return sendSignal({ type: "restartRequest" });
    // A second offer would be paired with the answer to the first.
    isRestartPending = connection.signalingState !== "stable";
    if (isRestartPending) return;
    await sendDescription("offer", await connection.createOffer({ iceRestart: true }));
  }

  async function applySignal(signal: NegotiationSignal): Promise<void> {
    switch (signal.type) {
      case "offer":
        await connection.setRemoteDescription(signal);
        await attachTracks();
        return sendDescription("answer", await connection.createAnswer());
      case "answer":
        await connection.setRemoteDescription(signal);
        return isRestartPending ? restartIce() : undefined;
      case "candidate":
        return connection.addIceCandidate(signal);
      case "restartRequest":
        return isOfferer ? restartIce() : undefined;
    }
  }

  connection.addEventListener("icecandidate", (event) => {
    if (!event.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
    sendSignal({ type: "candidate", candidate, sdpMid, sdpMLineIndex });
  });
  connection.addEventListener("track", ({ track }) => {
    if (track.kind === "video") onVideoTrack(track);
  });
  connection.addEventListener("connectionstatechange", () => {
    if (isClosed) return;
    const state = connection.connectionState;
    clearInterval(restartTimer);
    if (state === "disconnected" || state === "failed") {
      restartTimer = setInterval(() => enqueueOperation(restartIce), ICE_RESTART_DELAY_MS);
    }
    onConnectionChange(state === "connected");
  });

  if (isOfferer) {
    enqueueOperation(async () => {
      connection.addTransceiver("audio", { direction: "sendrecv" });
      connection.addTransceiver("video", { direction: "sendrecv" });
      await attachTracks();
      await sendDescription("offer", await connection.createOffer());
    });
  }

  return {
    receiveSignal: (signal) => enqueueOperation(() => applySignal(signal)),
    restartIce: () => enqueueOperation(restartIce),
    updateTracks: () => enqueueOperation(attachTracks),
    close() {
      isClosed = true;
      clearInterval(restartTimer);
      connection.close();
    },
  };
}
