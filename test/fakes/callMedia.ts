import type { CallKind } from "@domain/calls/call";
import { Failure } from "@domain/failure";
import type { CallMedia, PeerLink, PeerOptions } from "@/services/calls/CallTransport";

export interface FakeCallOptions {
  /** `microphone` or `camera`. */
  refusedPermission?: string | null;
}

/** What a phone's hardware would be doing. */
export interface FakeCallHardware {
  isMicrophoneOpen: boolean;
  isMuted: boolean;
  isCameraOn: boolean;
  isFrontCamera: boolean;
  isSpeakerOn: boolean;
  isRingbackOn: boolean;
  isRinging: boolean;
}

/** Connects once an offer and an answer have crossed the real signalling path. */
function connectFakePeer(options: PeerOptions): PeerLink {
  const { isOfferer, sendSignal, onConnectionChange, onVideoSource } = options;
  const sdp = `v=0 ${Math.random()}`;
  if (isOfferer) sendSignal({ type: "offer", sdp });
  return {
    receiveSignal(signal) {
      if (signal.type !== "offer" && signal.type !== "answer") return;
      if (signal.type === "offer") sendSignal({ type: "answer", sdp });
      onVideoSource("remote");
      onConnectionChange(true);
    },
    restartIce() {},
    close() {},
  };
}

/** The part of the fake transport that also runs in plain Node. It carries no sound or picture. */
export function createFakeCallMedia({ refusedPermission }: FakeCallOptions = {}) {
  const hardware: FakeCallHardware = {
    isMicrophoneOpen: false,
    isMuted: false,
    isCameraOn: false,
    isFrontCamera: true,
    isSpeakerOn: false,
    isRingbackOn: false,
    isRinging: false,
  };

  function updateHardware(changes: Partial<FakeCallHardware>): void {
    Object.assign(hardware, changes);
  }

  function assertPermission(name: "microphone" | "camera"): void {
    if (name === refusedPermission) throw new Failure(`${name}Denied`, `${name} was denied`);
  }

  async function openMedia(kind: CallKind): Promise<CallMedia> {
    assertPermission("microphone");
    updateHardware({ isMicrophoneOpen: true, isMuted: false, isSpeakerOn: kind === "video" });
    return {
      connectPeer: connectFakePeer,
      setMuted: (isMuted) => updateHardware({ isMuted }),
      async startCamera() {
        assertPermission("camera");
        updateHardware({ isCameraOn: true });
        return "local";
      },
      stopCamera: () => updateHardware({ isCameraOn: false }),
      setFrontCamera: async (isFrontCamera) => updateHardware({ isFrontCamera }),
      setSpeakerOn: (isSpeakerOn) => updateHardware({ isSpeakerOn }),
      setRingbackOn: (isRingbackOn) => updateHardware({ isRingbackOn }),
      close: () =>
        updateHardware({ isMicrophoneOpen: false, isCameraOn: false, isRingbackOn: false }),
    };
  }

  function startRingtone(): () => void {
    updateHardware({ isRinging: true });
    return () => updateHardware({ isRinging: false });
  }

  return { hardware, openMedia, startRingtone };
}
