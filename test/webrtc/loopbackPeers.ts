import type { NegotiationSignal } from "@domain/calls/signal";
import { startNegotiation, type LocalTracks } from "@/services/calls/negotiation";

// This runs in Chromium, whose fake devices give a tone and a moving picture.

const LOOPBACK_CANDIDATE_PATTERN = / udp \d+ 127\.0\.0\.1 /i;

function isLoopbackSignal(signal: NegotiationSignal): boolean {
  return signal.type !== "candidate" || LOOPBACK_CANDIDATE_PATTERN.test(signal.candidate);
}

/** A description repeats the candidates that were gathered before it. */
function removeCandidates(signal: NegotiationSignal): NegotiationSignal {
  return "sdp" in signal
    ? { ...signal, sdp: signal.sdp.replace(/^a=candidate.*\r\n/gm, "") }
    : signal;
}

async function openTrack(kind: "audio" | "video"): Promise<MediaStreamTrack> {
  const [track] = (await navigator.mediaDevices.getUserMedia({ [kind]: true })).getTracks();
  if (!track) throw new Error(`getUserMedia gave no ${kind} track`);
  return track;
}

function createPeer(
  isOfferer: boolean,
  audio: MediaStreamTrack,
  deliverSignal: (signal: NegotiationSignal) => void,
) {
  const connection = new RTCPeerConnection({ iceServers: [], bundlePolicy: "max-bundle" });
  const localTracks: LocalTracks = { audio, video: null };
  const player = Object.assign(document.createElement("video"), { autoplay: true });
  let isConnected = false;
  const negotiation = startNegotiation(connection, {
    isOfferer,
    localTracks,
    sendSignal(signal) {
      if (isLoopbackSignal(signal)) setTimeout(() => deliverSignal(removeCandidates(signal)));
    },
    onConnectionChange: (isNowConnected) => (isConnected = isNowConnected),
    onVideoTrack: (track) => (player.srcObject = new MediaStream([track])),
  });

  return {
    ...negotiation,
    async startCamera() {
      localTracks.video = await openTrack("video");
      negotiation.updateTracks();
    },
    async readStatus() {
      const reports: Record<string, unknown>[] = [];
      (await connection.getStats()).forEach((report) => reports.push(report));
      const audioReport = reports.find(
        ({ type, kind }) => type === "inbound-rtp" && kind === "audio",
      );
      return {
        isConnected,
        isStable: connection.signalingState === "stable",
        audioPacketCount: audioReport?.packetsReceived ?? 0,
        videoWidth: player.videoWidth,
        remoteIceUsername: connection.remoteDescription?.sdp.match(/a=ice-ufrag:(\S+)/)?.[1],
      };
    },
  };
}

type Peer = ReturnType<typeof createPeer>;

/** Connects two peers through this machine's loopback interface, with no STUN or TURN server. */
async function connectPeers(): Promise<void> {
  const audio = await openTrack("audio");
  const offerer: Peer = createPeer(true, audio, (signal) => answerer.receiveSignal(signal));
  const answerer: Peer = createPeer(false, audio, (signal) => offerer.receiveSignal(signal));
  Object.assign(window, { offerer, answerer });
}

Object.assign(window, { connectPeers });
